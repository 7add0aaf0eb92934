/**
 * @file A Jest environment that exposes `setTimeZone`, because a test only sees a copy of
 * process.env.
 */

const {TestEnvironment} = require('jest-environment-node');

module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.global.setTimeZone = timeZone => {
            process.env.TZ = timeZone;
        };
    }
};
