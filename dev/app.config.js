/**
 * @file The development app's configuration: the root's display settings, without native plugins.
 */

const {
    name,
    slug,
    version,
    orientation,
    userInterfaceStyle,
    backgroundColor,
} = require('../app.config');

module.exports = {
    name,
    slug,
    version,
    orientation,
    userInterfaceStyle,
    backgroundColor,
    platforms: ['ios', 'android', 'web'],
};
