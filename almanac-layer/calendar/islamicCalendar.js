/**
 * @file The tabular (civil) Islamic calendar, used to estimate the Muslim holidays.
 */

import {convertDateToJdn, convertJdnToDate} from './civilDate';

/** The JDN of 1 Muharram of year 1, Friday 16 July 622 (Julian). */
const ISLAMIC_EPOCH_JDN = 1948440;
const MEAN_YEAR_DAYS = 354 + 11 / 30;

const convertIslamicToJdn = ({year, month, day}) => {
    const leapDayCount = Math.floor((11 * year + 3) / 30);
    const dayOfYear = Math.ceil(29.5 * (month - 1)) + day - 1;

    return ISLAMIC_EPOCH_JDN + 354 * (year - 1) + leapDayCount + dayOfYear;
};

/** Returns every date from `startDate` to `endDate` that falls on the Islamic `month` and `day`. */
export const listIslamicOccurrences = ({month, day}, startDate, endDate) => {
    const startJdn = convertDateToJdn(startDate);
    const endJdn = convertDateToJdn(endDate);
    const firstYear = Math.floor((startJdn - ISLAMIC_EPOCH_JDN) / MEAN_YEAR_DAYS);
    const lastYear = Math.ceil((endJdn - ISLAMIC_EPOCH_JDN) / MEAN_YEAR_DAYS) + 1;

    return Array.from({length: lastYear - firstYear + 1}, (_, index) => firstYear + index)
        .map(year => convertIslamicToJdn({year, month, day}))
        .filter(jdn => jdn >= startJdn && jdn <= endJdn)
        .map(convertJdnToDate);
};
