/**
 * @file Formatting and parsing of Ge'ez numerals.
 */

import {formatGeezNumeral, parseGeezNumeral} from '../../../almanac-layer/calendar/geezNumerals';
import {expectEveryRow} from '../assertions';
import {listIntegers} from '../referenceDates';

describe('formatGeezNumeral', () => {
    test('formats the units', () => {
        expect(listIntegers(1, 9).map(formatGeezNumeral)).toEqual([...'፩፪፫፬፭፮፯፰፱']);
    });

    test('formats the tens without a zero', () => {
        const tens = listIntegers(1, 9).map(digit => 10 * digit);

        expect(tens.map(formatGeezNumeral)).toEqual([...'፲፳፴፵፶፷፸፹፺']);
    });

    test.each([
        [11, '፲፩'],
        [100, '፻'],
        [101, '፻፩'],
        [200, '፪፻'],
        [1100, '፲፩፻'],
        [1892, '፲፰፻፺፪'],
        [2000, '፳፻'],
        [2016, '፳፻፲፮'],
        [9999, '፺፱፻፺፱'],
    ])('formats %d as %s', (number, expected) => {
        expect(formatGeezNumeral(number)).toBe(expected);
    });
});

describe('parseGeezNumeral', () => {
    test('inverts formatGeezNumeral from 1 to 9999', () => {
        expectEveryRow(
            listIntegers(1, 9999),
            {rowCount: 9999},
            number => parseGeezNumeral(formatGeezNumeral(number)) === number,
        );
    });

    test.each(['', '12', '፲2', '፩፩', '፩፲', '፲፲', '፻፻', '፼', 'ሀ'])('returns NaN for %j', text => {
        expect(parseGeezNumeral(text)).toBeNaN();
    });
});
