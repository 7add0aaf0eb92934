/**
 * @file Config plugin: raises AsyncStorage's 6 MB limit on Android to fit 1,000 saved readings.
 */

const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

const STORAGE_SIZE_MB = 64;

const withStorageSize = config =>
    withGradleProperties(config, modConfig => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            modConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(STORAGE_SIZE_MB),
        );
        return modConfig;
    });

module.exports = withStorageSize;
