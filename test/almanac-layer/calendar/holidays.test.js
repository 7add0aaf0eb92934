/**
 * @file Holidays against date-easter and the Intl Ethiopic and Islamic calendars, 1900 to 2100.
 */

import {isDeepStrictEqual} from 'node:util';
import {orthodoxEaster} from 'date-easter';

import {isSupportedDate} from '../../../almanac-layer/calendar/civilDate';
import {
    getHolidayCategory,
    holidaysOf,
    isHolidayEstimated,
    listHolidaysOn,
    listUpcomingHolidays,
} from '../../../almanac-layer/calendar/holidays';
import {expectEveryRow} from '../assertions';
import {createIntlConverter, listIntegers, listSupportedDates, offsetDate} from '../referenceDates';

const getEthiopianParts = createIntlConverter('ethiopic');
const getIslamicParts = createIntlConverter('islamic-civil');

const ethiopianYears = listIntegers(1892, 2093);
const holidays = ethiopianYears
    .flatMap(year => holidaysOf(year).map(holiday => ({...holiday, year})))
    .filter(({date}) => isSupportedDate(date));
const holidayIds = [...new Set(holidays.map(({id}) => id))].sort();

const listOccurrences = id => holidays.filter(holiday => holiday.id === id);

const listOccurrenceDates = id => listOccurrences(id).map(({date}) => date);

describe('holidaysOf', () => {
    test('returns the holidays in date order', () => {
        expectEveryRow(ethiopianYears, {rowCount: 202}, year => {
            const dates = holidaysOf(year).map(({date}) => date);

            return isDeepStrictEqual(dates, dates.toSorted());
        });
    });

    test('returns only dates in the requested year', () => {
        expectEveryRow(ethiopianYears, {rowCount: 202}, year =>
            holidaysOf(year).every(({date}) => getEthiopianParts(date).year === year),
        );
    });

    test.each([
        ['genna', '2024-01-07', 2016],
        ['genna', '2028-01-07', 2020],
        ['fasika', '2018-04-08', 2010],
        ['fasika', '2033-04-24', 2025],
    ])('returns %s on %s for %d', (id, date, year) => {
        expect(holidaysOf(year)).toContainEqual({id, date});
    });
});

describe('fixed holidays', () => {
    test.each([
        ['enkutatash', 1, 1],
        ['demera', 16, 1],
        ['meskel', 17, 1],
        ['prophetsFast', 15, 3],
        ['ketera', 10, 5],
        ['timket', 11, 5],
        ['adwa', 23, 6],
        ['labourDay', 23, 8],
        ['patriotsDay', 27, 8],
        ['filsetaFast', 1, 12],
        ['buhe', 13, 12],
    ])('%s is day %d of month %d in all 201 years', (id, day, month) => {
        expectEveryRow(listOccurrences(id), {rowCount: 201}, ({date, year}) =>
            isDeepStrictEqual(getEthiopianParts(date), {year, month, day}),
        );
    });

    test('genna is 29 Tahsas, or 28 Tahsas in a year divisible by 4', () => {
        expectEveryRow(listOccurrences('genna'), {rowCount: 201}, ({date, year}) =>
            isDeepStrictEqual(getEthiopianParts(date), {
                year,
                month: 4,
                day: year % 4 === 0 ? 28 : 29,
            }),
        );
    });

    test('genna is Julian 25 December: 6 January in 1900, then 7 January until 2100', () => {
        expect(listOccurrenceDates('genna')).toEqual([
            '1900-01-06',
            ...listIntegers(1901, 2100).map(year => `${year}-01-07`),
        ]);
    });
});

describe('movable holidays', () => {
    const easterDates = listIntegers(1900, 2100).map(year => orthodoxEaster(year).toString());

    test.each([
        ['nineveh', -69],
        ['greatLent', -55],
        ['debreZeit', -28],
        ['hosanna', -7],
        ['siklet', -2],
        ['fasika', 0],
        ['ascension', 39],
        ['pentecost', 49],
        ['apostlesFast', 50],
    ])('%s is %d days from Orthodox Easter in all 201 years', (id, dayOffset) => {
        const dates = listOccurrenceDates(id);

        expect(dates).toHaveLength(201);
        expect(dates).toEqual(easterDates.map(date => offsetDate(date, dayOffset)));
    });
});

describe('Muslim holidays', () => {
    const islamicDates = listSupportedDates().map(date => ({date, parts: getIslamicParts(date)}));

    test.each([
        ['mawlid', 12, 3, 207],
        ['ramadan', 1, 9, 208],
        ['eidAlFitr', 1, 10, 208],
        ['eidAlAdha', 10, 12, 207],
    ])('%s is day %d of Islamic month %d on all %d occurrences', (id, day, month, rowCount) => {
        const expected = islamicDates
            .filter(({parts}) => parts.month === month && parts.day === day)
            .map(({date}) => date);

        expect(expected).toHaveLength(rowCount);
        expect(listOccurrenceDates(id)).toEqual(expected);
    });

    test('can occur twice in one Ethiopian year', () => {
        expect(holidaysOf(2002).filter(({id}) => id === 'eidAlFitr')).toEqual([
            {id: 'eidAlFitr', date: '2009-09-21'},
            {id: 'eidAlFitr', date: '2010-09-10'},
        ]);
    });

    test('are the only estimated holidays', () => {
        expect(holidayIds.filter(isHolidayEstimated)).toEqual([
            'eidAlAdha',
            'eidAlFitr',
            'mawlid',
            'ramadan',
        ]);
    });
});

test.each([
    [
        'public',
        [
            'adwa',
            'eidAlAdha',
            'eidAlFitr',
            'enkutatash',
            'fasika',
            'genna',
            'labourDay',
            'mawlid',
            'meskel',
            'patriotsDay',
            'siklet',
            'timket',
        ],
    ],
    ['feast', ['ascension', 'buhe', 'debreZeit', 'demera', 'hosanna', 'ketera', 'pentecost']],
    ['fast', ['apostlesFast', 'filsetaFast', 'greatLent', 'nineveh', 'prophetsFast', 'ramadan']],
])('getHolidayCategory returns %s for %j', (category, expected) => {
    expect(holidayIds.filter(id => getHolidayCategory(id) === category)).toEqual(expected);
});

describe('listHolidaysOn', () => {
    test.each([
        ['2023-09-12', ['enkutatash']],
        ['2023-09-13', []],
        ['2024-05-05', ['patriotsDay', 'fasika']],
    ])('returns for %s the holidays %j', (date, ids) => {
        expect(listHolidaysOn(date)).toEqual(ids.map(id => ({id, date})));
    });
});

describe('listUpcomingHolidays', () => {
    test('returns count holidays, starting with one on startDate', () => {
        expect(listUpcomingHolidays('2024-01-07', 3)).toEqual([
            {id: 'genna', date: '2024-01-07'},
            {id: 'ketera', date: '2024-01-19'},
            {id: 'timket', date: '2024-01-20'},
        ]);
    });

    test('continues into the next Ethiopian year', () => {
        expect(listUpcomingHolidays('2023-09-06', 1)).toEqual([
            {id: 'enkutatash', date: '2023-09-12'},
        ]);
    });

    test('returns no holiday after the supported range', () => {
        expect(listUpcomingHolidays('2100-12-31', 3)).toEqual([]);
    });
});
