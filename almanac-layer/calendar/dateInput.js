/**
 * @file Parses a date as typed, `{calendar, day, month, year}`, in either calendar.
 */

import {catchInputError, InputError} from '../InputError';
import {isSupportedDate, joinDate, MAX_DATE, MIN_DATE, splitDate} from './civilDate';
import {ETHIOPIAN_MONTH_COUNT, toEthiopian, toGregorian} from './ethiopianCalendar';
import {parseNumberField} from './numberInput';

export const CALENDARS = {
    gregorian: {monthCount: 12, getParts: splitDate, getDate: joinDate, other: 'ethiopian'},
    ethiopian: {
        monthCount: ETHIOPIAN_MONTH_COUNT,
        getParts: toEthiopian,
        getDate: toGregorian,
        other: 'gregorian',
    },
};

/** Returns the input that shows `date` in `calendar`, or an empty input without a `date`. */
export const createDateInput = (calendar, date) => {
    if (!date) {
        return {calendar, day: '', month: null, year: ''};
    }
    const {year, month, day} = CALENDARS[calendar].getParts(date);

    return {calendar, day: String(day), month, year: String(year)};
};

/** Returns the Gregorian date of `input`. Throws an InputError that names the cause. */
export const parseDateInput = input => {
    const {calendar, month} = input;
    const {getParts, getDate} = CALENDARS[calendar];

    if (input.day === '' && month === null && input.year === '') {
        throw new InputError('dateMissing');
    }
    const day = parseNumberField(input.day, 'day');
    const year = parseNumberField(input.year, 'year');

    if (year < 1000) {
        throw new InputError('yearIncomplete');
    }
    if (year > getParts(MAX_DATE).year) {
        throw new InputError('dateTooLate', {calendar, limitDate: MAX_DATE});
    }
    const date = getDate({year, month, day});

    if (!isSupportedDate(date)) {
        throw date < MIN_DATE
            ? new InputError('dateTooEarly', {calendar, limitDate: MIN_DATE})
            : new InputError('dateTooLate', {calendar, limitDate: MAX_DATE});
    }
    return date;
};

/** Like parseDateInput, and also throws for any date after `today`. */
export const parseBirthDateInput = (input, today) => {
    const {value: date, error} = catchInputError(() => parseDateInput(input));

    if (error?.code === 'dateTooLate' || date > today) {
        throw new InputError('dateInFuture');
    }
    if (error) {
        throw error;
    }
    return date;
};

/** Returns the date of `input`, else the first day of its typed month or year, else undefined. */
export const estimateDate = input =>
    [input, {...input, day: '1', month: input.month ?? 1}]
        .map(candidate => catchInputError(() => parseDateInput(candidate)).value)
        .find(Boolean);

/** Returns the Ethiopian year in `text`. Throws InputError outside MIN_DATE to `maxDate`. */
export const parseEthiopianYear = (text, maxDate) => {
    const year = parseNumberField(text, 'year');
    const range = {min: toEthiopian(MIN_DATE).year, max: toEthiopian(maxDate).year};

    if (year < range.min || year > range.max) {
        throw new InputError('yearOutOfRange', range);
    }
    return year;
};

/**
 * Returns `input` in the other calendar. A valid date is converted. Otherwise the typed day and
 * year are kept and the month is cleared, because month numbers differ between the calendars.
 */
export const swapCalendar = input => {
    const calendar = CALENDARS[input.calendar].other;
    const {value: date} = catchInputError(() => parseDateInput(input));

    return date ? createDateInput(calendar, date) : {...input, calendar, month: null};
};
