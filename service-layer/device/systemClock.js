/**
 * @file The device's clock.
 */

export const systemClock = {now: () => new Date()};
