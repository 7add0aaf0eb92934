/**
 * @file Playwright configuration: exports and serves both entry points, and drives them in
 * Chromium.
 */

const {defineConfig} = require('@playwright/test');
const {DEVELOPMENT_PORT, PRODUCTION_PORT} = require('./test/browser/support/ports.json');
const {findChromium} = require('./tools/findChromium');

const createWebServer = (buildScript, outputDirectory, port) => ({
    command: `npm run ${buildScript} && npx sirv ${outputDirectory} --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
    env: {EXPO_OFFLINE: '1'},
    timeout: 600000,
});

module.exports = defineConfig({
    testDir: 'test/browser',
    fullyParallel: true,
    forbidOnly: true,
    timeout: 60000,
    reporter: 'dot',
    use: {
        baseURL: `http://127.0.0.1:${PRODUCTION_PORT}`,
        viewport: {width: 390, height: 844},
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'Africa/Addis_Ababa',
        contextOptions: {reducedMotion: 'reduce'},
        launchOptions: {executablePath: findChromium()},
    },
    webServer: [
        createWebServer('build:web', 'dist/web', PRODUCTION_PORT),
        createWebServer('build:dev', 'dev/dist', DEVELOPMENT_PORT),
    ],
});
