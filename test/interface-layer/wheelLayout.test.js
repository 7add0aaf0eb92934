/**
 * @file The spacing of planet markers on the zodiac wheel.
 */

import {array, assert, double, integer, property} from 'fast-check';
import {getRotationDegrees} from '../../almanac-layer/sky/angles';
import {spreadAngles} from '../../interface-layer/utils/wheelLayout';

const MIN_GAP_DEGREES = 20;

const getSmallestGap = angles =>
    Math.min(
        ...angles.flatMap((first, index) =>
            angles.slice(index + 1).map(second => Math.abs(getRotationDegrees(first, second))),
        ),
    );

test('leaves separated angles unchanged', () => {
    expect(spreadAngles([200, 10, 90], MIN_GAP_DEGREES)).toEqual([200, 10, 90]);
});

test('centres a cluster that spans 0 degrees', () => {
    expect(spreadAngles([1, 359], MIN_GAP_DEGREES)).toEqual([10, 350]);
});

test('separates any seven angles by the minimum gap', () => {
    const fractions = array(integer({min: 0, max: 1000}), {minLength: 7, maxLength: 7});
    const degrees = double({min: 0, max: 360, noNaN: true});

    assert(
        property(fractions, degrees, integer({min: 0, max: 360}), (thousandths, start, width) => {
            const angles = thousandths.map(value => (start + (width * value) / 1000) % 360);

            expect(getSmallestGap(spreadAngles(angles, MIN_GAP_DEGREES))).toBeGreaterThan(
                MIN_GAP_DEGREES - 1e-9,
            );
        }),
        {seed: 1, numRuns: 3000},
    );
});
