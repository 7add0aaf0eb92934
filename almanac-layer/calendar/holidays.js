/**
 * @file Ethiopia's public holidays, feasts and first days of fasts.
 */

import {addDays, isSupportedDate} from './civilDate';
import {toEthiopian, toGregorian} from './ethiopianCalendar';
import HOLIDAY_RULES from './holidayRules.json';
import {listIslamicOccurrences} from './islamicCalendar';

/** Orthodox Easter by the Julian computus. 26 Megabit is 22 March in the Julian calendar. */
const getFasikaDate = ethiopianYear => {
    const julianYear = ethiopianYear + 8;
    const daysToFullMoon = (19 * (julianYear % 19) + 15) % 30;
    const daysToSunday = (2 * (julianYear % 4) + 4 * (julianYear % 7) - daysToFullMoon + 34) % 7;
    const earliestDate = toGregorian({year: ethiopianYear, month: 7, day: 26});

    return addDays(earliestDate, daysToFullMoon + daysToSunday);
};

const getNewYearDate = year => toGregorian({year, month: 1, day: 1});

const listRuleDates = ({rule, month, day, dayOffset}, year) => {
    switch (rule) {
        case 'fasika':
            return [addDays(getFasikaDate(year), dayOffset)];
        case 'islamic':
            return listIslamicOccurrences(
                {month, day},
                getNewYearDate(year),
                addDays(getNewYearDate(year + 1), -1),
            );
        case 'genna':
            // Genna moves one day earlier in the year after a six-day Pagume.
            return [toGregorian({year, month, day: year % 4 === 0 ? day - 1 : day})];
        default:
            return [toGregorian({year, month, day})];
    }
};

/** Returns `[{id, date}]` in date order. An Islamic holiday can occur twice in one year. */
export const holidaysOf = ethiopianYear =>
    Object.entries(HOLIDAY_RULES)
        .flatMap(([id, rule]) => listRuleDates(rule, ethiopianYear).map(date => ({id, date})))
        .sort(
            (first, second) => Number(first.date > second.date) - Number(first.date < second.date),
        );

export const listHolidaysOn = date =>
    holidaysOf(toEthiopian(date).year).filter(holiday => holiday.date === date);

/** Returns the first `count` holidays on or after `startDate`, within the supported range. */
export const listUpcomingHolidays = (startDate, count) => {
    const {year} = toEthiopian(startDate);

    return [...holidaysOf(year), ...holidaysOf(year + 1)]
        .filter(({date}) => date >= startDate && isSupportedDate(date))
        .slice(0, count);
};

/** Returns 'public', 'feast' or 'fast'. */
export const getHolidayCategory = id => HOLIDAY_RULES[id].category;

/** Returns true if the observed date depends on a moon sighting. */
export const isHolidayEstimated = id => HOLIDAY_RULES[id].rule === 'islamic';
