/**
 * @file Config plugin: removes the push setup of expo-notifications, so that no push token exists.
 */

const {AndroidConfig, withAndroidManifest, withEntitlementsPlist} = require('expo/config-plugins');

const removePushEntitlement = modConfig => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
};

const disableFirebaseAutoInit = modConfig => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
        AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
        'firebase_messaging_auto_init_enabled',
        'false',
    );
    return modConfig;
};

const withLocalNotificationsOnly = config =>
    withAndroidManifest(
        withEntitlementsPlist(config, removePushEntitlement),
        disableFirebaseAutoInit,
    );

module.exports = withLocalNotificationsOnly;
