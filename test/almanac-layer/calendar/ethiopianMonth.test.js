/**
 * @file The days of an Ethiopian month, and stepping between months.
 */

import fc from 'fast-check';

import {
    isSameMonth,
    listMonthDates,
    shiftMonth,
} from '../../../almanac-layer/calendar/ethiopianMonth';
import {assertProperty} from '../assertions';
import {listDates} from '../referenceDates';

const FIRST_MONTH = {year: 1892, month: 4};
const LAST_MONTH = {year: 2093, month: 4};

describe('shiftMonth', () => {
    test.each([
        [{year: 2016, month: 12}, 1, {year: 2016, month: 13}],
        [{year: 2016, month: 13}, 1, {year: 2017, month: 1}],
        [{year: 2016, month: 1}, -1, {year: 2015, month: 13}],
        [{year: 2016, month: 5}, 13, {year: 2017, month: 5}],
        [{year: 2016, month: 5}, 0, {year: 2016, month: 5}],
    ])('shifts %j by %d to %j', (yearMonth, offset, expected) => {
        expect(shiftMonth(yearMonth, offset)).toEqual(expected);
    });

    test('is inverted by the opposite offset inside the supported range', () => {
        const monthArbitrary = fc.record({
            year: fc.integer({min: 1910, max: 2080}),
            month: fc.integer({min: 1, max: 13}),
        });

        assertProperty(monthArbitrary, fc.integer({min: -130, max: 130}), (yearMonth, offset) => {
            expect(shiftMonth(shiftMonth(yearMonth, offset), -offset)).toEqual(yearMonth);
        });
    });

    test('clamps to the first supported month', () => {
        expect(shiftMonth(FIRST_MONTH, -1)).toEqual(FIRST_MONTH);
    });

    test('clamps to the last supported month', () => {
        expect(shiftMonth(LAST_MONTH, 1)).toEqual(LAST_MONTH);
    });

    test('clamps an unsupported month with offset 0', () => {
        expect(shiftMonth({year: 2093, month: 13}, 0)).toEqual(LAST_MONTH);
    });

    test('clamps to the month of maxDate', () => {
        expect(shiftMonth({year: 2015, month: 13}, 5, '2023-09-12')).toEqual({
            year: 2016,
            month: 1,
        });
    });
});

test.each([
    [{year: 2016, month: 1, day: 17}, true],
    [{year: 2016, month: 2}, false],
    [{year: 2015, month: 1}, false],
    [{year: 2015, month: 13}, false],
])('isSameMonth of Meskerem 2016 and %j is %s', (yearMonth, expected) => {
    expect(isSameMonth({year: 2016, month: 1}, yearMonth)).toBe(expected);
});

describe('listMonthDates', () => {
    test.each([
        ['30 days of Meskerem 2016', {year: 2016, month: 1}, '2023-09-12', '2023-10-11'],
        ['6 days of Pagume 2015', {year: 2015, month: 13}, '2023-09-06', '2023-09-11'],
        ['5 days of Pagume 2016', {year: 2016, month: 13}, '2024-09-06', '2024-09-10'],
        ['whole first supported month', FIRST_MONTH, '1899-12-10', '1900-01-08'],
        ['whole last supported month', LAST_MONTH, '2100-12-11', '2101-01-09'],
    ])('returns the %s', (description, yearMonth, startDate, endDate) => {
        expect(listMonthDates(yearMonth)).toEqual(listDates(startDate, endDate));
    });
});
