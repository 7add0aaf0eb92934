/**
 * @file Jest projects: platform-independent tests on Node, and the app on the iOS and Android
 * presets.
 */

const TRANSFORMED_PACKAGE_PREFIXES = [
    '@?react-native',
    '@react-navigation',
    '@?expo',
    'standard-navigation',
    'react-error-boundary',
    'color',
    'p-limit',
    'yocto-queue',
];

const sharedConfig = {
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupCommon.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`],
};

const createPlatformProject = platform => ({
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironmentOptions: {customExportConditions: ['require', 'react-native']},
    setupFilesAfterEnv: [
        ...sharedConfig.setupFilesAfterEnv,
        '<rootDir>/test/support/setupNative.js',
    ],
    testMatch: ['<rootDir>/test/{acceptance,interface-layer}/**/*.test.js'],
});

module.exports = {
    testTimeout: 60000,
    projects: [
        {
            ...sharedConfig,
            displayName: 'node',
            testMatch: [
                '<rootDir>/test/{almanac-layer,service-layer,locales,release}/**/*.test.js',
            ],
        },
        createPlatformProject('ios'),
        createPlatformProject('android'),
    ],
};
