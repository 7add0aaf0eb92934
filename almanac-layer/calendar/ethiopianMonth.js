/**
 * @file Ethiopian `{year, month}` values: their days, and stepping inside the supported range.
 */

import {MAX_DATE, MIN_DATE} from './civilDate';
import {
    ETHIOPIAN_MONTH_COUNT,
    getEthiopianMonthLength,
    toEthiopian,
    toGregorian,
} from './ethiopianCalendar';

const getMonthOrdinal = ({year, month}) => year * ETHIOPIAN_MONTH_COUNT + month - 1;

/** Returns the month `offset` months from `yearMonth`, clamped to MIN_DATE and `maxDate`. */
export const shiftMonth = (yearMonth, offset, maxDate = MAX_DATE) => {
    const ordinal = Math.min(
        Math.max(getMonthOrdinal(yearMonth) + offset, getMonthOrdinal(toEthiopian(MIN_DATE))),
        getMonthOrdinal(toEthiopian(maxDate)),
    );

    return {
        year: Math.floor(ordinal / ETHIOPIAN_MONTH_COUNT),
        month: (ordinal % ETHIOPIAN_MONTH_COUNT) + 1,
    };
};

export const isSameMonth = (first, second) => getMonthOrdinal(first) === getMonthOrdinal(second);

/** Returns the Gregorian date of every day in an Ethiopian month. */
export const listMonthDates = ({year, month}) =>
    Array.from({length: getEthiopianMonthLength(year, month)}, (_, index) =>
        toGregorian({year, month, day: index + 1}),
    );
