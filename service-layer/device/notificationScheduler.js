/**
 * @file The reminder scheduler for phones: local notifications through expo-notifications.
 */

import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'morning-reminder';

/** Creates or renames the Android channel. expo-notifications makes this a no-op on iOS. */
const saveChannel = name =>
    Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
        showBadge: false,
    });

const scheduleReminder = ({date, fireAt, title, body}) =>
    Notifications.scheduleNotificationAsync({
        identifier: `reminder-${date}`,
        content: {title, body, sound: true},
        trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: fireAt,
            channelId: CHANNEL_ID,
        },
    });

/** Without a handler, a notification that fires while the app is open is discarded. */
const enableForegroundDisplay = () =>
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

export const notificationScheduler = {
    isSupported: true,

    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    requestPermission: async channelName => {
        // Android 13 and later show the permission prompt only after a channel exists.
        await saveChannel(channelName);
        const {granted} = await Notifications.requestPermissionsAsync({
            ios: {allowAlert: true, allowSound: true},
        });

        return granted;
    },

    scheduleAll: async (reminders, channelName) => {
        enableForegroundDisplay();
        await saveChannel(channelName);
        await Promise.all(reminders.map(scheduleReminder));
    },

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    subscribeToOpen: listener => {
        const subscription = Notifications.addNotificationResponseReceivedListener(listener);

        return () => subscription.remove();
    },
};
