/**
 * @file Range reduction of angles.
 */

import {getRotationDegrees, normalizeDegrees} from '../../../almanac-layer/sky/angles';

test.each([
    [0, 0],
    [360, 0],
    [-30, 330],
    [725, 5],
])('normalizeDegrees(%d) is %d', (degrees, expected) => {
    expect(normalizeDegrees(degrees)).toBe(expected);
});

test.each([
    [10, 40, 30],
    [350, 10, 20],
    [10, 350, -20],
    [0, 180, -180],
])('getRotationDegrees(%d, %d) is %d', (startDegrees, endDegrees, expected) => {
    expect(getRotationDegrees(startDegrees, endDegrees)).toBe(expected);
});
