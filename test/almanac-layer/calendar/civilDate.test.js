/**
 * @file Gregorian date strings and their arithmetic against JavaScript's Date and date-fns.
 */

import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import fc from 'fast-check';

import {
    addDays,
    convertDateToJdn,
    convertJdnToDate,
    countDaysBetween,
    getGregorianMonthLength,
    getWeekdayIndex,
    isSupportedDate,
    joinDate,
    splitDate,
} from '../../../almanac-layer/calendar/civilDate';
import {assertProperty, expectEveryRow, expectInputError} from '../assertions';
import {
    dateArbitrary,
    getReferenceWeekdayIndex,
    listIntegers,
    listSupportedDates,
    offsetDate,
    SUPPORTED_DATE_COUNT,
} from '../referenceDates';

const JDN_OF_1900_01_01 = 2415021;

const dates = listSupportedDates();

describe('splitDate', () => {
    test.each([
        ['1990-04-05', {year: 1990, month: 4, day: 5}],
        ['2000-02-29', {year: 2000, month: 2, day: 29}],
        ['2100-12-31', {year: 2100, month: 12, day: 31}],
    ])('returns the parts of %s', (date, expected) => {
        expect(splitDate(date)).toEqual(expected);
    });

    test.each([
        '',
        '1990-4-5',
        '05/04/1990',
        '199O-04-05',
        ' 1990-04-05',
        '1990-04-05\n',
        '1990-04-05T00:00',
        null,
        undefined,
    ])('rejects the malformed date %j', date => {
        expectInputError(() => splitDate(date), 'dateMissing');
    });

    test.each(['1990-02-31', '1990-04-31', '1990-04-00', '1900-02-29', '2100-02-29'])(
        'rejects the impossible day in %s',
        date => {
            expectInputError(() => splitDate(date), 'dayOutOfRange');
        },
    );

    test.each(['1990-00-05', '1990-13-05'])('rejects the impossible month in %s', date => {
        expectInputError(() => splitDate(date), 'monthMissing');
    });
});

describe('joinDate', () => {
    test('inverts splitDate', () => {
        assertProperty(dateArbitrary, date => {
            expect(joinDate(splitDate(date))).toBe(date);
        });
    });

    test.each([
        [{year: 1990, month: 2, day: 31}, 'dayOutOfRange'],
        [{year: 1990, month: 4, day: 1.5}, 'dayOutOfRange'],
        [{year: 1990, month: null, day: 5}, 'monthMissing'],
        [{year: 1990.5, month: 4, day: 5}, 'yearInvalid'],
    ])('rejects %j with %s', (parts, code) => {
        expectInputError(() => joinDate(parts), code);
    });
});

test('getGregorianMonthLength agrees with date-fns for every month from 1900 to 2100', () => {
    const months = listIntegers(1900, 2100).flatMap(year =>
        listIntegers(1, 12).map(month => ({year, month})),
    );

    expectEveryRow(
        months,
        {rowCount: 201 * 12},
        ({year, month}) =>
            getGregorianMonthLength(year, month) === getDaysInMonth(new Date(year, month - 1)),
    );
});

describe('Julian Day Number', () => {
    test.each([
        ['1970-01-01', 2440588],
        ['2000-01-01', 2451545],
    ])('of %s is %d', (date, expected) => {
        expect(convertDateToJdn(date)).toBe(expected);
    });

    test('increases by one on every supported date', () => {
        expectEveryRow(
            dates,
            {rowCount: SUPPORTED_DATE_COUNT},
            (date, index) => convertDateToJdn(date) === JDN_OF_1900_01_01 + index,
        );
    });

    test('converts back to every supported date', () => {
        expectEveryRow(
            dates,
            {rowCount: SUPPORTED_DATE_COUNT},
            (date, index) => convertJdnToDate(JDN_OF_1900_01_01 + index) === date,
        );
    });
});

test('addDays agrees with Date in both directions', () => {
    assertProperty(dateArbitrary, fc.integer({min: -40000, max: 40000}), (date, dayCount) => {
        expect(addDays(date, dayCount)).toBe(offsetDate(date, dayCount));
    });
});

test('countDaysBetween agrees with date-fns', () => {
    assertProperty(dateArbitrary, dateArbitrary, (startDate, endDate) => {
        expect(countDaysBetween(startDate, endDate)).toBe(
            differenceInCalendarDays(endDate, startDate),
        );
    });
});

test('getWeekdayIndex agrees with Date, counting from Monday', () => {
    assertProperty(dateArbitrary, date => {
        expect(getWeekdayIndex(date)).toBe(getReferenceWeekdayIndex(date));
    });
});

test.each([
    ['1899-12-31', false],
    ['1900-01-01', true],
    ['2100-12-31', true],
    ['2101-01-01', false],
])('isSupportedDate(%s) is %s', (date, expected) => {
    expect(isSupportedDate(date)).toBe(expected);
});
