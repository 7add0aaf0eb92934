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

/** Android lets the user turn the channel off while the app's permission stays granted. */
const canShowReminders = async ({granted}) => {
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);

    return granted && channel?.importance !== Notifications.AndroidImportance.NONE;
};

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

    hasPermission: async () => canShowReminders(await Notifications.getPermissionsAsync()),

    requestPermission: async channelName => {
        // Android 13 and later show the permission prompt only after a channel exists.
        await saveChannel(channelName);
        const permission = await Notifications.requestPermissionsAsync({
            ios: {allowAlert: true, allowSound: true},
        });

        return canShowReminders(permission);
    },

    scheduleAll: async (reminders, channelName) => {
        enableForegroundDisplay();
        await saveChannel(channelName);
        const requests = reminders.map(scheduleReminder);

        // Every request settles before a failure is reported, so a later cancelAll misses none.
        await Promise.allSettled(requests);
        await Promise.all(requests);
    },

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    subscribeToOpen: listener => {
        const subscription = Notifications.addNotificationResponseReceivedListener(listener);

        return () => subscription.remove();
    },
};
