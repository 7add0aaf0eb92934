/**
 * @file Converts between instants and civil dates and times in the device's time zone.
 */

import {joinDate, splitDate} from '../almanac-layer/calendar/civilDate';
import {joinTime, splitTime} from '../almanac-layer/calendar/ethiopianClock';

export const getLocalDate = instant =>
    joinDate({year: instant.getFullYear(), month: instant.getMonth() + 1, day: instant.getDate()});

export const getLocalTime = instant =>
    joinTime({hours: instant.getHours(), minutes: instant.getMinutes()});

/** A `time` that a clock change skips resolves to the same offset after the change. */
export const createLocalInstant = (date, time) => {
    const {year, month, day} = splitDate(date);
    const {hours, minutes} = splitTime(time);

    return new Date(year, month - 1, day, hours, minutes);
};
