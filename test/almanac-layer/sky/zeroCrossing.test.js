/**
 * @file Root finding on whole minutes.
 */

import {findZeroCrossing} from '../../../almanac-layer/sky/zeroCrossing';

describe('findZeroCrossing', () => {
    test('returns the first minute after a rising crossing', () => {
        expect(findZeroCrossing(minute => minute - 41.2, 0, 100)).toBe(42);
    });

    test('returns the first minute after a falling crossing', () => {
        expect(findZeroCrossing(minute => 41.2 - minute, 0, 100)).toBe(42);
    });

    test('returns null without a crossing', () => {
        expect(findZeroCrossing(minute => minute + 1, 0, 100)).toBeNull();
    });

    test('assigns a crossing on a shared end to the earlier interval only', () => {
        const getValue = minute => minute - 100;

        expect(findZeroCrossing(getValue, 0, 100)).toBe(100);
        expect(findZeroCrossing(getValue, 100, 200)).toBeNull();
    });

    test('converges within 25 evaluations near the vertex of a parabola', () => {
        const getValue = jest.fn(minute => minute ** 2 - 1000.5 ** 2);

        expect(findZeroCrossing(getValue, 0, 100000)).toBe(1001);
        expect(getValue.mock.calls.length).toBeLessThanOrEqual(25);
    });
});
