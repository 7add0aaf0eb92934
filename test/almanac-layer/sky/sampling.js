/**
 * @file Seeded instants from 1900 to 2100, time arithmetic and the tolerance assertion.
 */

import fc from 'fast-check';

export const MINUTE_MS = 60000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const SEED = 1900;

// Without noBias, fast-check concentrates values near the ends of the range and near 1970.
const instantArbitrary = fc.noBias(
    fc.date({
        min: new Date('1900-01-01T00:00Z'),
        max: new Date('2100-12-31T23:59Z'),
        noInvalidDate: true,
    }),
);

export const sampleInstants = count => fc.sample(instantArbitrary, {seed: SEED, numRuns: count});

/** Runs `assertProperty(instant)` on 100 seeded instants. */
export const assertInstantProperty = assertProperty =>
    fc.assert(fc.property(instantArbitrary, assertProperty), {seed: SEED, numRuns: 100});

/** Returns the Date `offsetMs` after `instant`, which is a Date or an ISO string. */
export const offsetInstant = (instant, offsetMs) =>
    new Date(new Date(instant).getTime() + offsetMs);

/** Asserts that there are `rowCount` errors, each finite and of magnitude at most `tolerance`. */
export const expectErrorsWithin = (errors, {rowCount, tolerance}) => {
    expect(errors).toHaveLength(rowCount);
    expect(errors.filter(error => !Number.isFinite(error))).toEqual([]);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(tolerance);
};
