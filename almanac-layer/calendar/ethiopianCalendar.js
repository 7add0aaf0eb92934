/**
 * @file The Ethiopian calendar: conversion through the Julian Day Number, month lengths and
 * evangelists.
 */

import {assertDayExists, convertDateToJdn, convertJdnToDate} from './civilDate';

export const ETHIOPIAN_MONTH_COUNT = 13;

/** The JDN of 1 Meskerem of year 0, Amete Mihret. */
const ETHIOPIAN_EPOCH_JDN = 1723856;
const DAYS_PER_LEAP_CYCLE = 1461;
const PAGUME = 13;
const EVANGELISTS = ['john', 'matthew', 'mark', 'luke'];

/** Returns the number of days in `month`, or undefined if `month` is not 1 to 13. */
export const getEthiopianMonthLength = (year, month) => {
    if (month === PAGUME) {
        return year % 4 === 3 ? 6 : 5;
    }
    return Number.isInteger(month) && month >= 1 && month < PAGUME ? 30 : undefined;
};

export const getEvangelist = year => EVANGELISTS[year % 4];

/** Returns the Ethiopian `{year, month, day}` of a Gregorian `date`. */
export const toEthiopian = date => {
    const dayCount = convertDateToJdn(date) - ETHIOPIAN_EPOCH_JDN;
    const dayOfCycle = dayCount % DAYS_PER_LEAP_CYCLE;
    const yearOfCycle = Math.min(Math.floor(dayOfCycle / 365), 3);
    const dayOfYear = dayOfCycle - 365 * yearOfCycle;

    return {
        year: 4 * Math.floor(dayCount / DAYS_PER_LEAP_CYCLE) + yearOfCycle,
        month: Math.floor(dayOfYear / 30) + 1,
        day: (dayOfYear % 30) + 1,
    };
};

/** Returns the Gregorian date of Ethiopian `parts`. Throws InputError if impossible. */
export const toGregorian = parts => {
    const {year, month, day} = parts;

    assertDayExists('ethiopian', parts, getEthiopianMonthLength(year, month));
    return convertJdnToDate(
        ETHIOPIAN_EPOCH_JDN + 365 * year + Math.floor(year / 4) + 30 * (month - 1) + day - 1,
    );
};
