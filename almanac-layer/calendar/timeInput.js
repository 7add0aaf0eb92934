/**
 * @file Parses a 24-hour time as typed, `{hour, minute}`.
 */

import {catchInputError, InputError} from '../InputError';
import {joinTime} from './ethiopianClock';
import {parseNumberField} from './numberInput';

const parseTimePart = (text, field, max) => {
    const {value, error} = catchInputError(() => parseNumberField(text, field));

    if (error || value > max) {
        throw new InputError(`${field}OutOfRange`);
    }
    return value;
};

export const createTimeInput = time => {
    const [hour, minute] = time.split(':');

    return {hour, minute};
};

/** Returns the `HH:mm` time of `input`. Throws an InputError that names the invalid part. */
export const parseTimeInput = ({hour, minute}) =>
    joinTime({
        hours: parseTimePart(hour, 'hour', 23),
        minutes: parseTimePart(minute, 'minute', 59),
    });
