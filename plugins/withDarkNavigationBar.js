/**
 * @file Config plugin: keeps the navigation bar dark on Android 10 and later in light mode.
 */

const {AndroidConfig, withAndroidStyles} = require('expo/config-plugins');

// React Native styles the bar before expo-system-ui applies userInterfaceStyle. While contrast is
// enforced, it gives the bar a light scrim if the system is in light mode.
const THEME_ITEMS = [
    {name: 'android:enforceNavigationBarContrast', value: 'false', targetApi: '29'},
    {name: 'android:windowLightNavigationBar', value: 'false', targetApi: '27'},
];

const withDarkNavigationBar = config =>
    withAndroidStyles(config, modConfig => {
        for (const item of THEME_ITEMS) {
            modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
                ...item,
                add: true,
                parent: AndroidConfig.Styles.getAppThemeGroup(),
            });
        }
        return modConfig;
    });

module.exports = withDarkNavigationBar;
