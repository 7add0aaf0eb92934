/**
 * @file An in-memory reminder scheduler, whose `permission` is 'granted' or 'denied'.
 */

export const createFakeReminderScheduler = ({permission = 'granted'} = {}) => {
    const openListeners = new Set();

    return {
        isSupported: true,
        permission,
        pendingReminders: [],

        async hasPermission() {
            return this.permission === 'granted';
        },

        requestPermission() {
            return this.hasPermission();
        },

        async scheduleAll(reminders) {
            this.pendingReminders.push(...reminders);
        },

        async cancelAll() {
            this.pendingReminders = [];
        },

        subscribeToOpen(listener) {
            openListeners.add(listener);
            return () => openListeners.delete(listener);
        },

        /** Simulates a tap on a delivered reminder. */
        emitOpen() {
            openListeners.forEach(listener => listener());
        },
    };
};
