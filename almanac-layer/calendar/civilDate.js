/**
 * @file Gregorian `YYYY-MM-DD` dates and their arithmetic, on the Julian Day Number (JDN).
 */

import {InputError} from '../InputError';

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2100-12-31';

/** The JDN of 1 March of year 0. Years counted from March end with their leap day. */
const MARCH_EPOCH_JDN = 1721120;
const DAYS_PER_400_YEARS = 146097;
const DAYS_PER_4_YEARS = 1461;
const DAYS_PER_5_MONTHS = 153;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);

const isLeapYear = year => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

export const getGregorianMonthLength = (year, month) =>
    month === 2 && isLeapYear(year) ? 29 : MONTH_LENGTHS[month - 1];

export const padNumber = (number, length = 2) => String(number).padStart(length, '0');

/** Throws InputError unless `day` exists. `monthLength` is undefined for an unknown month. */
export const assertDayExists = (calendar, {year, month, day}, monthLength) => {
    if (!Number.isInteger(year)) {
        throw new InputError('yearInvalid');
    }
    if (monthLength === undefined) {
        throw new InputError('monthMissing');
    }
    if (!Number.isInteger(day) || day < 1 || day > monthLength) {
        throw new InputError('dayOutOfRange', {calendar, year, month, monthLength});
    }
};

/** Returns the two digits of `text` at `index` as a number, without allocating a substring. */
const parseTwoDigits = (text, index) =>
    10 * (text.charCodeAt(index) - ZERO_CHAR_CODE) + (text.charCodeAt(index + 1) - ZERO_CHAR_CODE);

/** Returns `{year, month, day}` of `date`. Throws InputError if it is malformed or impossible. */
export const splitDate = date => {
    if (!DATE_PATTERN.test(date)) {
        throw new InputError('dateMissing');
    }
    const parts = {
        year: 100 * parseTwoDigits(date, 0) + parseTwoDigits(date, 2),
        month: parseTwoDigits(date, 5),
        day: parseTwoDigits(date, 8),
    };

    assertDayExists('gregorian', parts, getGregorianMonthLength(parts.year, parts.month));
    return parts;
};

/** Returns the `YYYY-MM-DD` string of Gregorian `parts`. Throws InputError if impossible. */
export const joinDate = parts => {
    assertDayExists('gregorian', parts, getGregorianMonthLength(parts.year, parts.month));
    return `${padNumber(parts.year, 4)}-${padNumber(parts.month)}-${padNumber(parts.day)}`;
};

const countDaysFromMarch = monthIndex => Math.floor((DAYS_PER_5_MONTHS * monthIndex + 2) / 5);

export const convertDateToJdn = date => {
    const {year, month, day} = splitDate(date);
    const marchYear = month < 3 ? year - 1 : year;
    const leapDayCount =
        Math.floor(marchYear / 4) - Math.floor(marchYear / 100) + Math.floor(marchYear / 400);
    const dayOfYear = countDaysFromMarch((month + 9) % 12) + day - 1;

    return MARCH_EPOCH_JDN + 365 * marchYear + leapDayCount + dayOfYear;
};

export const convertJdnToDate = jdn => {
    const dayCount = jdn - MARCH_EPOCH_JDN;
    const century = Math.floor((4 * dayCount + 3) / DAYS_PER_400_YEARS);
    const dayOfCentury = dayCount - Math.floor((DAYS_PER_400_YEARS * century) / 4);
    const yearOfCentury = Math.floor((4 * dayOfCentury + 3) / DAYS_PER_4_YEARS);
    const dayOfYear = dayOfCentury - Math.floor((DAYS_PER_4_YEARS * yearOfCentury) / 4);
    const monthIndex = Math.floor((5 * dayOfYear + 2) / DAYS_PER_5_MONTHS);
    const month = ((monthIndex + 2) % 12) + 1;

    return joinDate({
        year: 100 * century + yearOfCentury + (month < 3 ? 1 : 0),
        month,
        day: dayOfYear - countDaysFromMarch(monthIndex) + 1,
    });
};

export const addDays = (date, dayCount) => convertJdnToDate(convertDateToJdn(date) + dayCount);

export const countDaysBetween = (startDate, endDate) =>
    convertDateToJdn(endDate) - convertDateToJdn(startDate);

/** Returns 0 for Monday through 6 for Sunday. */
export const getWeekdayIndex = date => convertDateToJdn(date) % 7;

export const isSupportedDate = date => date >= MIN_DATE && date <= MAX_DATE;
