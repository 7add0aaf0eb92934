/**
 * @file The keys, ranges and ordinals of days, ISO weeks, months and years.
 */

import {getPeriod, SPANS} from '../../../almanac-layer/forecast/periods';
import {assertProperty, expectEveryRow, expectInputError} from '../assertions';
import {
    dateArbitrary,
    getReferenceWeekdayIndex,
    listIntegers,
    offsetDate,
    TIME_ZONES,
} from '../referenceDates';
import {DAY_MS} from '../sky/sampling';

/** ISO 8601: a week belongs to the year of its Thursday, and is numbered by that Thursday. */
const getReferenceWeekKey = thursday => {
    const year = thursday.slice(0, 4);
    const dayIndex = (new Date(thursday) - new Date(`${year}-01-01`)) / DAY_MS;

    return `${year}-W${String(Math.floor(dayIndex / 7) + 1).padStart(2, '0')}`;
};

test('SPANS lists the spans from shortest to longest', () => {
    expect(SPANS).toEqual(['day', 'week', 'month', 'year']);
});

test.each([
    ['day', '2027-01-01', '2027-01-01', '2027-01-01', '2027-01-01'],
    ['week', '2025-04-06', '2025-W14', '2025-03-31', '2025-04-06'],
    ['week', '2027-01-01', '2026-W53', '2026-12-28', '2027-01-03'],
    ['week', '2024-12-30', '2025-W01', '2024-12-30', '2025-01-05'],
    ['month', '2024-02-10', '2024-02', '2024-02-01', '2024-02-29'],
    ['month', '2100-02-10', '2100-02', '2100-02-01', '2100-02-28'],
    ['year', '2027-06-15', '2027', '2027-01-01', '2027-12-31'],
])('the %s of %s is %s, from %s to %s', (span, date, key, startDate, endDate) => {
    expect(getPeriod(span, date)).toMatchObject({key, startDate, endDate});
});

describe.each(SPANS)('a %s', span => {
    test('contains its date', () => {
        assertProperty(dateArbitrary, date => {
            const {startDate, endDate} = getPeriod(span, date);

            expect(startDate <= date && date <= endDate).toBe(true);
        });
    });

    test('is the same period on its first and last day', () => {
        assertProperty(dateArbitrary, date => {
            const period = getPeriod(span, date);

            expect(getPeriod(span, period.startDate)).toEqual(period);
            expect(getPeriod(span, period.endDate)).toEqual(period);
        });
    });

    test('has an integer ordinal', () => {
        assertProperty(dateArbitrary, date => {
            expect(Number.isInteger(getPeriod(span, date).ordinal)).toBe(true);
        });
    });

    test('is followed without a gap by the period with the next ordinal', () => {
        assertProperty(dateArbitrary, date => {
            const {endDate, ordinal} = getPeriod(span, date);
            const startDate = offsetDate(endDate, 1);

            expect(getPeriod(span, startDate)).toMatchObject({startDate, ordinal: ordinal + 1});
        });
    });

    test('does not exist for an impossible date', () => {
        expectInputError(() => getPeriod(span, '2027-02-31'), 'dayOutOfRange');
    });
});

describe('an ISO week', () => {
    const WEEK_COUNT = 10488;
    const thursdays = listIntegers(0, WEEK_COUNT - 1).map(index =>
        offsetDate('1900-01-04', 7 * index),
    );

    test('starts on Monday', () => {
        assertProperty(dateArbitrary, date => {
            expect(getReferenceWeekdayIndex(getPeriod('week', date).startDate)).toBe(0);
        });
    });

    test.each(TIME_ZONES)('has its ISO 8601 key from 1900 to 2100 in %s', timeZone => {
        setTimeZone(timeZone);

        expectEveryRow(
            thursdays,
            {rowCount: WEEK_COUNT},
            thursday => getPeriod('week', thursday).key === getReferenceWeekKey(thursday),
        );
    });
});
