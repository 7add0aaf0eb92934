/**
 * @file Typed 24-hour times.
 */

import {parseTimeInput} from '../../../almanac-layer/calendar/timeInput';

test.each([
    ['7', '5', '07:05'],
    [' 23 ', '59', '23:59'],
    ['00', '0', '00:00'],
    ['፯', '፴', '07:30'],
])('reads hour "%s" and minute "%s" as %s', (hour, minute, expected) => {
    expect(parseTimeInput({hour, minute})).toBe(expected);
});

test.each([
    ['24', '00', 'hourOutOfRange'],
    ['067', '00', 'hourOutOfRange'],
    ['', '00', 'hourOutOfRange'],
    ['7', '60', 'minuteOutOfRange'],
    ['7', '-1', 'minuteOutOfRange'],
])('refuses hour "%s" and minute "%s" with %s', (hour, minute, code) => {
    expect(() => parseTimeInput({hour, minute})).toThrow(`code=${code}`);
});
