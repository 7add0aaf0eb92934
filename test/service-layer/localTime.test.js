/**
 * @file Conversion between instants and local dates and times, in zones from UTC-8 to UTC+14.
 */

import {createLocalInstant, getLocalDate, getLocalTime} from '../../service-layer/localTime';

describe.each([
    ['America/Los_Angeles', '2024-05-08T03:22Z', '2024-05-07', '20:22'],
    ['America/Los_Angeles', '2027-01-01T07:59Z', '2026-12-31', '23:59'],
    ['Africa/Addis_Ababa', '2024-05-08T03:22Z', '2024-05-08', '06:22'],
    ['Africa/Addis_Ababa', '2024-02-28T21:00Z', '2024-02-29', '00:00'],
    ['Pacific/Kiritimati', '2024-05-08T03:22Z', '2024-05-08', '17:22'],
    ['Pacific/Kiritimati', '2026-12-31T10:05Z', '2027-01-01', '00:05'],
])('in %s, %s', (timeZone, instant, date, time) => {
    beforeEach(() => setTimeZone(timeZone));

    test(`has the local date ${date}`, () => {
        expect(getLocalDate(new Date(instant))).toBe(date);
    });

    test(`has the local time ${time}`, () => {
        expect(getLocalTime(new Date(instant))).toBe(time);
    });

    test('is created from its local date and time', () => {
        expect(createLocalInstant(date, time)).toEqual(new Date(instant));
    });
});

describe('createLocalInstant at a daylight saving transition', () => {
    beforeEach(() => setTimeZone('America/Los_Angeles'));

    test('moves a skipped time one hour later', () => {
        expect(createLocalInstant('2027-03-14', '02:30')).toEqual(
            new Date('2027-03-14T03:30-07:00'),
        );
    });

    test('returns the first occurrence of a repeated time', () => {
        expect(createLocalInstant('2027-11-07', '01:30')).toEqual(
            new Date('2027-11-07T01:30-07:00'),
        );
    });
});
