/**
 * @file Ethiopian date conversion against the Intl Ethiopic calendar, from 1900 to 2100.
 */

import {isDeepStrictEqual} from 'node:util';

import {
    getEthiopianMonthLength,
    getEvangelist,
    toEthiopian,
    toGregorian,
} from '../../../almanac-layer/calendar/ethiopianCalendar';
import {expectEveryRow, expectInputError} from '../assertions';
import {
    createIntlConverter,
    listIntegers,
    listSupportedDates,
    SUPPORTED_DATE_COUNT,
    TIME_ZONES,
} from '../referenceDates';

const EXAMPLES = [
    ['1900-01-01', {year: 1892, month: 4, day: 23}],
    ['1990-04-05', {year: 1982, month: 7, day: 27}],
    ['2023-09-11', {year: 2015, month: 13, day: 6}],
    ['2023-09-12', {year: 2016, month: 1, day: 1}],
    ['2099-09-12', {year: 2092, month: 1, day: 1}],
    ['2100-12-31', {year: 2093, month: 4, day: 21}],
];

const getReferenceParts = createIntlConverter('ethiopic');
const rows = listSupportedDates().map(date => ({date, parts: getReferenceParts(date)}));

describe('toEthiopian', () => {
    test.each(EXAMPLES)('converts %s to %j', (date, parts) => {
        expect(toEthiopian(date)).toEqual(parts);
    });

    test.each(TIME_ZONES)('agrees with Intl on every supported date in %s', timeZone => {
        setTimeZone(timeZone);

        expectEveryRow(rows, {rowCount: SUPPORTED_DATE_COUNT}, ({date, parts}) =>
            isDeepStrictEqual(toEthiopian(date), parts),
        );
    });

    test('rejects an impossible Gregorian date', () => {
        expectInputError(() => toEthiopian('1990-02-31'), 'dayOutOfRange');
    });
});

describe('toGregorian', () => {
    test.each(EXAMPLES)('returns %s for %j', (date, parts) => {
        expect(toGregorian(parts)).toBe(date);
    });

    test.each(TIME_ZONES)('agrees with Intl on every supported date in %s', timeZone => {
        setTimeZone(timeZone);

        expectEveryRow(
            rows,
            {rowCount: SUPPORTED_DATE_COUNT},
            ({date, parts}) => toGregorian(parts) === date,
        );
    });

    test.each([2013, 2014, 2016])('rejects 6 Pagume in the common year %d', year => {
        expectInputError(() => toGregorian({year, month: 13, day: 6}), 'dayOutOfRange', {
            calendar: 'ethiopian',
            year,
            month: 13,
            monthLength: 5,
        });
    });

    test.each(listIntegers(7, 30))('rejects %d Pagume in a leap year', day => {
        expectInputError(() => toGregorian({year: 2015, month: 13, day}), 'dayOutOfRange');
    });

    test.each([0, 31, -1, 1.5, NaN])('rejects day %d of a 30-day month', day => {
        expectInputError(() => toGregorian({year: 2016, month: 1, day}), 'dayOutOfRange');
    });

    test.each([0, 14, 1.5, null])('rejects month %p', month => {
        expectInputError(() => toGregorian({year: 2016, month, day: 1}), 'monthMissing');
    });

    test.each([2016.5, NaN, '2016', undefined])('rejects year %p', year => {
        expectInputError(() => toGregorian({year, month: 1, day: 1}), 'yearInvalid');
    });
});

describe('getEthiopianMonthLength', () => {
    test('agrees with Intl for every month that ends in the supported range', () => {
        const monthEndRows = rows.filter((row, index) => rows[index + 1]?.parts.day === 1);

        expectEveryRow(
            monthEndRows,
            {rowCount: 201 * 13},
            ({parts}) => getEthiopianMonthLength(parts.year, parts.month) === parts.day,
        );
    });

    test.each([0, 14])('is undefined for month %d', month => {
        expect(getEthiopianMonthLength(2016, month)).toBeUndefined();
    });
});

test.each([
    [2013, 'matthew'],
    [2014, 'mark'],
    [2015, 'luke'],
    [2016, 'john'],
])('getEvangelist(%d) is %s', (year, expected) => {
    expect(getEvangelist(year)).toBe(expected);
});
