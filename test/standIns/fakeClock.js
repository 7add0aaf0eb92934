/**
 * @file A clock that changes only when a test sets it.
 */

export const createFakeClock = (initialInstant = '2027-01-08T09:00:00Z') => {
    let timestamp = Date.parse(initialInstant);

    return {
        now: () => new Date(timestamp),
        setInstant: instant => {
            timestamp = Date.parse(instant);
        },
        advanceBy: durationMs => {
            timestamp += durationMs;
        },
    };
};
