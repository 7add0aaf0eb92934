/**
 * @file The range and mixing of the forecast seed's hash.
 */

import fc from 'fast-check';

import {hashString} from '../../../almanac-layer/forecast/hashString';
import {assertProperty} from '../assertions';
import {listDates, listIntegers} from '../referenceDates';
import {expectErrorsWithin} from '../sky/sampling';

const BIT_COUNT = 32;

const hashes = listDates('2026-01-01', '2045-12-31').map(date => hashString(`ariesday${date}love`));

/** Returns, for each bit, the fraction of `values` in which it is set, minus one half. */
const listBitBiases = values =>
    listIntegers(0, BIT_COUNT - 1).map(
        bit => values.filter(value => (value >>> bit) & 1).length / values.length - 0.5,
    );

describe('hashString', () => {
    test('returns an unsigned 32-bit integer', () => {
        assertProperty(fc.string({unit: 'binary'}), text => {
            const hash = hashString(text);

            expect(hash >>> 0).toBe(hash);
        });
    });

    test('has no collision among 20 years of day keys', () => {
        expect(new Set(hashes).size).toBe(7305);
    });

    test('sets each bit for 47% to 53% of day keys', () => {
        expectErrorsWithin(listBitBiases(hashes), {rowCount: BIT_COUNT, tolerance: 0.03});
    });

    test('flips each bit for 47% to 53% of consecutive day keys', () => {
        const flippedBits = hashes.slice(1).map((hash, index) => hash ^ hashes[index]);

        expectErrorsWithin(listBitBiases(flippedBits), {rowCount: BIT_COUNT, tolerance: 0.03});
    });
});
