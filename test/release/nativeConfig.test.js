/**
 * @file The Android manifest and the iOS property lists that Expo derives from app.config.js.
 */

import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {version} from '../../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

let config;
let android;
let ios;
let manifest;
let application;

/** Converts parsed XML resource elements to an object of each element's text by its name. */
const indexResources = elements =>
    Object.fromEntries(elements.map(({$: attributes, _: text}) => [attributes.name, text]));

const listPermissions = ({isBlocked}) =>
    manifest['uses-permission']
        .filter(({$: attributes}) => (attributes['tools:node'] === 'remove') === isBlocked)
        .map(({$: attributes}) => attributes['android:name']);

beforeAll(() => {
    const output = execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        {cwd: PROJECT_DIRECTORY, env: {...process.env, EXPO_OFFLINE: '1'}, encoding: 'utf8'},
    );

    config = JSON.parse(output);
    ({android, ios} = config._internal.modResults);
    ({manifest} = android.manifest);
    [application] = manifest.application;
});

describe('identity', () => {
    test('both platforms have the same identifier', () => {
        expect(config.android.package).toBe('app.kokebe.mobile');
        expect(config.ios.bundleIdentifier).toBe('app.kokebe.mobile');
    });

    test('the version is that of package.json', () => {
        expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
    });

    test('the default name is Kokebe', () => {
        expect(ios.infoPlist.CFBundleDisplayName).toBe('Kokebe');
        expect(indexResources(android.strings.resources.string).app_name).toBe('Kokebe');
    });

    test.each([
        ['en', 'Kokebe'],
        ['am', 'ኮከቤ'],
    ])('the name in the locale %s is %s', (locale, name) => {
        expect(ios.infoPlist.CFBundleLocalizations).toContain(locale);
        expect(config.locales[locale]).toEqual({
            ios: {CFBundleDisplayName: name},
            android: {app_name: name},
        });
    });
});

describe('Android', () => {
    test('cloud backup is off', () => {
        expect(application.$['android:allowBackup']).toBe('false');
    });

    test("the app's own manifest requests only INTERNET", () => {
        expect(listPermissions({isBlocked: false})).toEqual(['android.permission.INTERNET']);
    });

    test.each([
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
        'android.permission.READ_APP_BADGE',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ])('%s is blocked', permission => {
        expect(listPermissions({isBlocked: true})).toContain(permission);
    });

    test.each([
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
    ])('%s, which the reminder needs, is not blocked', permission => {
        expect(listPermissions({isBlocked: true})).not.toContain(permission);
    });

    test('Firebase Messaging does not initialise itself', () => {
        expect(application['meta-data']).toContainEqual({
            $: {'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false'},
        });
    });

    test('AsyncStorage holds 64 MB', () => {
        expect(android.gradleProperties).toContainEqual({
            type: 'property',
            key: 'AsyncStorage_db_size_in_MB',
            value: '64',
        });
    });

    test('the interface style is dark', () => {
        expect(indexResources(android.strings.resources.string)).toMatchObject({
            expo_system_ui_user_interface_style: 'dark',
        });
    });

    test("the navigation bar shows the app's background under light buttons", () => {
        const theme = android.styles.resources.style.find(style => style.$.name === 'AppTheme');

        expect(indexResources(theme.item)).toMatchObject({
            'android:navigationBarColor': '@android:color/transparent',
            'android:enforceNavigationBarContrast': 'false',
            'android:windowLightNavigationBar': 'false',
        });
    });
});

describe('iOS', () => {
    test('there is no entitlement, including aps-environment', () => {
        expect(ios.entitlements).toEqual({});
    });

    test('there is no background mode', () => {
        expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
    });

    test('no protected resource is requested', () => {
        expect(Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual(
            [],
        );
    });

    test("AsyncStorage's default exclusion from iCloud backup is not overridden", () => {
        expect(ios.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
    });

    test('the interface style is dark', () => {
        expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Dark');
    });
});
