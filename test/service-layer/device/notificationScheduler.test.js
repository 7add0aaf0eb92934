/**
 * @file The options that the phone's scheduler passes to expo-notifications, and its permission.
 */

import * as Notifications from 'expo-notifications';
import {notificationScheduler} from '../../../service-layer/device/notificationScheduler';
import {createFakeClock} from '../../standIns/fakeClock';
import {START_INSTANT} from '../testServices';
import {device, resetDevice} from './mockNotifications';

jest.mock('expo-notifications', () => require('./mockNotifications'));

const CHANNEL_ID = 'morning-reminder';
const CHANNEL_NAME = 'Morning reminder';
const REMINDER = {
    date: '2027-01-09',
    fireAt: new Date('2027-01-09T07:00Z'),
    title: 'Aries today',
    body: 'Headline',
};

beforeEach(() => resetDevice(createFakeClock(START_INSTANT)));

describe('permission', () => {
    test('hasPermission shows no prompt', async () => {
        expect(await notificationScheduler.hasPermission()).toBe(false);
        expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    });

    test.each([
        {promptResult: 'granted', hasChannelSupport: true, expected: true},
        {promptResult: 'granted', hasChannelSupport: false, expected: true},
        {promptResult: 'denied', hasChannelSupport: true, expected: false},
        {promptResult: 'denied', hasChannelSupport: false, expected: false},
    ])(
        'is $expected if the prompt is $promptResult and hasChannelSupport is $hasChannelSupport',
        async ({expected, ...deviceState}) => {
            Object.assign(device, deviceState);

            expect(await notificationScheduler.requestPermission(CHANNEL_NAME)).toBe(expected);
            expect(await notificationScheduler.hasPermission()).toBe(expected);
        },
    );

    test('is requested for alerts and sound only', async () => {
        await notificationScheduler.requestPermission(CHANNEL_NAME);

        expect(Notifications.requestPermissionsAsync.mock.calls).toEqual([
            [{ios: {allowAlert: true, allowSound: true}}],
        ]);
    });

    test('is requested after the channel is created', async () => {
        await notificationScheduler.requestPermission(CHANNEL_NAME);

        expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
            Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
        );
    });

    test('is false after the user revokes it', async () => {
        await notificationScheduler.requestPermission(CHANNEL_NAME);
        device.permission = 'denied';

        expect(await notificationScheduler.hasPermission()).toBe(false);
    });

    test('is false while the user has the Android channel turned off', async () => {
        await notificationScheduler.requestPermission(CHANNEL_NAME);
        device.channels.get(CHANNEL_ID).importance = Notifications.AndroidImportance.NONE;

        expect(await notificationScheduler.hasPermission()).toBe(false);
        expect(await notificationScheduler.requestPermission(CHANNEL_NAME)).toBe(false);
    });
});

describe('scheduleAll', () => {
    beforeEach(() => notificationScheduler.scheduleAll([REMINDER], CHANNEL_NAME));

    // The manifest blocks VIBRATE and the badge permissions, so neither option may appear here.
    test('passes a date trigger on the channel, without vibration or a badge', () => {
        expect([...device.pending.values()]).toEqual([
            {
                identifier: 'reminder-2027-01-09',
                content: {title: 'Aries today', body: 'Headline', sound: true},
                trigger: {type: 'date', date: REMINDER.fireAt, channelId: CHANNEL_ID},
            },
        ]);
    });

    test('creates one channel, without vibration or a badge', () => {
        expect(Object.fromEntries(device.channels)).toEqual({
            [CHANNEL_ID]: {
                name: CHANNEL_NAME,
                importance: Notifications.AndroidImportance.DEFAULT,
                showBadge: false,
            },
        });
    });

    test('renames the channel after a language change', async () => {
        await notificationScheduler.scheduleAll([REMINDER], 'የጠዋት ማስታወሻ');

        expect([...device.channels.values()]).toMatchObject([{name: 'የጠዋት ማስታወሻ'}]);
    });

    test('enables display while the app is in the foreground', async () => {
        const [{handleNotification}] = Notifications.setNotificationHandler.mock.lastCall;

        expect(await handleNotification()).toEqual({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        });
    });
});

test('subscribeToOpen reports taps until it is unsubscribed', () => {
    const emitTap = () => device.responseListeners.forEach(listener => listener());
    const onOpen = jest.fn();
    const unsubscribe = notificationScheduler.subscribeToOpen(onOpen);

    emitTap();
    unsubscribe();
    emitTap();

    expect(onOpen).toHaveBeenCalledTimes(1);
});
