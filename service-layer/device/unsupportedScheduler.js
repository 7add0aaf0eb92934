/**
 * @file The reminder scheduler for browsers, where expo-notifications cannot schedule or cancel.
 */

export const unsupportedScheduler = {
    isSupported: false,
    hasPermission: async () => false,
    cancelAll: async () => {},
    subscribeToOpen: () => () => {},
};
