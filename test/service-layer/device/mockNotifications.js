/**
 * @file A mock of expo-notifications, written from that package's JavaScript, Kotlin and Swift.
 */

import {flushPromises} from '../testServices';

/** The operating system's state. `pending` maps identifiers to requests. */
export const device = {};

export const resetDevice = clock => {
    jest.clearAllMocks();
    Object.assign(device, {
        clock,
        hasChannelSupport: true,
        permission: 'undetermined',
        promptResult: 'granted',
        channels: new Map(),
        pending: new Map(),
        delivered: [],
        responseListeners: new Set(),
    });
};

/** Sets the clock to `instant` and delivers the requests that are due. */
export const advanceDeviceTo = instant => {
    device.clock.setInstant(instant);
    for (const [identifier, request] of device.pending) {
        if (request.trigger.date <= device.clock.now()) {
            device.pending.delete(identifier);
            device.delivered.push(request);
        }
    }
};

export const AndroidImportance = {NONE: 2, DEFAULT: 5};

export const SchedulableTriggerInputTypes = {DATE: 'date'};

export const getPermissionsAsync = jest.fn(async () => ({
    status: device.permission,
    granted: device.permission === 'granted',
}));

export const requestPermissionsAsync = jest.fn(() => {
    if (device.permission === 'undetermined') {
        device.permission = device.promptResult;
    }
    return getPermissionsAsync();
});

export const getNotificationChannelAsync = jest.fn(async id => device.channels.get(id) ?? null);

/** Android renames an existing channel and keeps the user's settings. iOS has no channels. */
export const setNotificationChannelAsync = jest.fn((id, options) => {
    if (device.hasChannelSupport) {
        device.channels.set(id, {...options, ...device.channels.get(id), name: options.name});
    }
    return getNotificationChannelAsync(id);
});

/**
 * A trigger without a `type` fires at once, and an identifier replaces its earlier request. A past
 * date is rejected, as on iOS; Android discards it.
 */
export const scheduleNotificationAsync = jest.fn(async request => {
    await flushPromises();
    if (request.trigger?.type !== SchedulableTriggerInputTypes.DATE) {
        device.delivered.push(request);
    } else if (request.trigger.date > device.clock.now()) {
        device.pending.set(request.identifier, request);
    } else {
        throw new Error(`Trigger date is in the past: identifier=${request.identifier}`);
    }
    return request.identifier;
});

export const cancelAllScheduledNotificationsAsync = jest.fn(async () => device.pending.clear());

export const addNotificationResponseReceivedListener = jest.fn(listener => {
    device.responseListeners.add(listener);
    return {remove: () => device.responseListeners.delete(listener)};
});

export const setNotificationHandler = jest.fn();

export const getDevicePushTokenAsync = jest.fn();

export const getExpoPushTokenAsync = jest.fn();
