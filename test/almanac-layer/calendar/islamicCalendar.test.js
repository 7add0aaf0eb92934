/**
 * @file The tabular Islamic calendar against the Intl islamic-civil calendar.
 */

import {listIslamicOccurrences} from '../../../almanac-layer/calendar/islamicCalendar';
import {assertProperty} from '../assertions';
import {createIntlConverter, dateArbitrary, offsetDate} from '../referenceDates';

const COMMON_YEAR_DAYS = 354;

const getIslamicParts = createIntlConverter('islamic-civil');

describe('listIslamicOccurrences', () => {
    test('includes an occurrence on startDate and endDate', () => {
        assertProperty(dateArbitrary, date => {
            expect(listIslamicOccurrences(getIslamicParts(date), date, date)).toEqual([date]);
        });
    });

    test('returns no date for a range between two occurrences', () => {
        assertProperty(dateArbitrary, date => {
            const startDate = offsetDate(date, 1);
            const endDate = offsetDate(date, COMMON_YEAR_DAYS - 1);

            expect(listIslamicOccurrences(getIslamicParts(date), startDate, endDate)).toEqual([]);
        });
    });
});
