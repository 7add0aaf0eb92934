/**
 * @file `HH:mm` times and the Ethiopian clock.
 */

import {
    convertToEthiopianTime,
    joinTime,
    splitTime,
} from '../../../almanac-layer/calendar/ethiopianClock';

test('splitTime returns the hours and minutes as numbers', () => {
    expect(splitTime('07:05')).toEqual({hours: 7, minutes: 5});
});

test('joinTime pads the hours and minutes to two digits', () => {
    expect(joinTime({hours: 7, minutes: 5})).toBe('07:05');
});

test.each([
    ['00:00', '6:00', 'night'],
    ['05:59', '11:59', 'night'],
    ['06:00', '12:00', 'morning'],
    ['07:00', '1:00', 'morning'],
    ['11:59', '5:59', 'morning'],
    ['12:00', '6:00', 'afternoon'],
    ['17:59', '11:59', 'afternoon'],
    ['18:00', '12:00', 'evening'],
    ['19:05', '1:05', 'evening'],
    ['23:59', '5:59', 'evening'],
])('convertToEthiopianTime(%s) is %s, %s', (civilTime, time, period) => {
    expect(convertToEthiopianTime(civilTime)).toEqual({period, time});
});
