/**
 * @file The day, ISO week, month or year that contains a date.
 */

import {getISOWeek} from 'date-fns/getISOWeek';
import {getISOWeekYear} from 'date-fns/getISOWeekYear';
import {
    addDays,
    convertDateToJdn,
    getGregorianMonthLength,
    getWeekdayIndex,
    joinDate,
    padNumber,
    splitDate,
} from '../calendar/civilDate';

const getDayPeriod = date => ({
    key: date,
    startDate: date,
    endDate: date,
    ordinal: convertDateToJdn(date),
});

const getWeekPeriod = date => {
    const startDate = addDays(date, -getWeekdayIndex(date));
    const mondayNoon = new Date(`${startDate}T12:00:00`);

    return {
        key: `${getISOWeekYear(mondayNoon)}-W${padNumber(getISOWeek(mondayNoon))}`,
        startDate,
        endDate: addDays(startDate, 6),
        ordinal: convertDateToJdn(startDate) / 7,
    };
};

const getMonthPeriod = date => {
    const {year, month} = splitDate(date);

    return {
        key: `${year}-${padNumber(month)}`,
        startDate: joinDate({year, month, day: 1}),
        endDate: joinDate({year, month, day: getGregorianMonthLength(year, month)}),
        ordinal: 12 * year + month - 1,
    };
};

const getYearPeriod = date => {
    const {year} = splitDate(date);

    return {key: String(year), startDate: `${year}-01-01`, endDate: `${year}-12-31`, ordinal: year};
};

const PERIOD_GETTERS = {
    day: getDayPeriod,
    week: getWeekPeriod,
    month: getMonthPeriod,
    year: getYearPeriod,
};

export const SPANS = Object.keys(PERIOD_GETTERS);

/** Returns `{key, startDate, endDate, ordinal}`. Consecutive periods have consecutive ordinals. */
export const getPeriod = (span, date) => PERIOD_GETTERS[span](date);
