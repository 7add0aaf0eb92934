/**
 * @file The Expo app configuration: identity, icons, permissions and config plugins.
 */

const {COLORS} = require('./interface-layer/utils/constants');
const {version} = require('./package.json');

const IMAGE_DIRECTORY = './interface-layer/assets/images';
const APP_ID = 'app.kokebe.mobile';

/** Added by the app template, by Firebase Messaging and by expo-notifications' badge library. */
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
    name: 'Kokebe',
    slug: 'kokebe',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: COLORS.ink,
    primaryColor: COLORS.gold,
    icon: `${IMAGE_DIRECTORY}/icon.png`,
    locales: {
        en: {ios: {CFBundleDisplayName: 'Kokebe'}, android: {app_name: 'Kokebe'}},
        am: {ios: {CFBundleDisplayName: 'ኮከቤ'}, android: {app_name: 'ኮከቤ'}},
    },
    ios: {
        bundleIdentifier: APP_ID,
        buildNumber: '1',
        supportsTablet: true,
        config: {usesNonExemptEncryption: false},
        infoPlist: {CFBundleAllowMixedLocalizations: true},
    },
    android: {
        package: APP_ID,
        versionCode: 1,
        allowBackup: false,
        blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
        adaptiveIcon: {
            foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
            monochromeImage: `${IMAGE_DIRECTORY}/monochrome-icon.png`,
            backgroundColor: COLORS.groundTop,
        },
    },
    web: {favicon: `${IMAGE_DIRECTORY}/favicon.png`, themeColor: COLORS.card},
    plugins: [
        // Mods run in reverse order, so this entry must precede expo-notifications.
        './plugins/withLocalNotificationsOnly',
        './plugins/withStorageSize',
        './plugins/withDarkNavigationBar',
        ['expo-localization', {supportedLocales: ['en', 'am']}],
        [
            'expo-notifications',
            {icon: `${IMAGE_DIRECTORY}/notification-icon.png`, color: COLORS.gold},
        ],
        [
            'expo-splash-screen',
            {
                image: `${IMAGE_DIRECTORY}/splash-icon.png`,
                imageWidth: 180,
                backgroundColor: COLORS.groundTop,
            },
        ],
    ],
};
