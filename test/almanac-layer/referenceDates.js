/**
 * @file Reference dates from JavaScript's Date and Intl, independent of the code under test.
 */

import fc from 'fast-check';

import {DAY_MS, offsetInstant} from './sky/sampling';

/** The number of days from 1900-01-01 to 2100-12-31. */
export const SUPPORTED_DATE_COUNT = 73414;

/** Kiritimati is at UTC+14, and skipped 1994-12-31 to get there. */
export const TIME_ZONES = ['America/Los_Angeles', 'Africa/Addis_Ababa', 'Pacific/Kiritimati'];

export const offsetDate = (date, dayCount) =>
    offsetInstant(date, dayCount * DAY_MS)
        .toISOString()
        .slice(0, 10);

/** Returns the integers from `min` to `max` inclusive. */
export const listIntegers = (min, max) =>
    Array.from({length: max - min + 1}, (_, index) => min + index);

/** Returns the dates from `startDate` to `endDate` inclusive. */
export const listDates = (startDate, endDate) =>
    listIntegers(0, (new Date(endDate) - new Date(startDate)) / DAY_MS).map(dayCount =>
        offsetDate(startDate, dayCount),
    );

export const listSupportedDates = () => listDates('1900-01-01', '2100-12-31');

export const dateArbitrary = fc
    .nat(SUPPORTED_DATE_COUNT - 1)
    .map(dayCount => offsetDate('1900-01-01', dayCount));

/** Returns 0 for Monday through 6 for Sunday. */
export const getReferenceWeekdayIndex = date => (new Date(date).getUTCDay() + 6) % 7;

/** Returns a function from a Gregorian date to `{year, month, day}` in the Intl `calendar`. */
export const createIntlConverter = calendar => {
    const formatter = new Intl.DateTimeFormat('en', {calendar, timeZone: 'UTC'});

    return date => {
        const parts = formatter.formatToParts(new Date(date));
        const getPart = partType => Number(parts.find(({type}) => type === partType).value);

        return {year: getPart('year'), month: getPart('month'), day: getPart('day')};
    };
};
