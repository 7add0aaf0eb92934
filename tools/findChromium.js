/**
 * @file Locates the Chromium executable for the browser tests, the benchmark and the icon
 * renderer.
 */

const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
    const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
    const executablePath = candidates.map(name => which.sync(name, {nothrow: true})).find(Boolean);

    if (!executablePath) {
        throw new Error(
            `Chromium was not found (tried: ${candidates.join(', ')}). ` +
                'Install it, or set CHROMIUM_PATH to its executable.',
        );
    }
    return executablePath;
};

module.exports = {findChromium};
