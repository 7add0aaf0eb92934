/**
 * @file Sign changes and stations, against Astronomy Engine and against the planets' positions.
 */

import {getPlanetSign, PLANET_IDS, planetsAt} from '../../../almanac-layer/sky/planets';
import {
    findNextSignChange,
    findNextStation,
    listPlanetEvents,
} from '../../../almanac-layer/sky/skyEvents';
import {listReferenceSignChanges, listReferenceStations} from './referenceEphemeris';
import {
    assertInstantProperty,
    DAY_MS,
    expectErrorsWithin,
    HOUR_MS,
    offsetInstant,
} from './sampling';

const PLANETS_WITH_STATIONS = ['mercury', 'venus', 'mars', 'jupiter', 'saturn'];

const filterEvents = (events, type, planet) =>
    events.filter(event => event.type === type && event.planet === planet);

const getErrorHours = (event, expectedInstant) => (new Date(event.at) - expectedInstant) / HOUR_MS;

const listErrorsHours = (events, transitions) =>
    events.map((event, index) => getErrorHours(event, transitions[index].instant));

describe('listPlanetEvents', () => {
    const yearStart = new Date('2027-01-01T00:00Z');
    const yearEnd = new Date('2028-01-01T00:00Z');
    const yearEvents = listPlanetEvents(yearStart, 365);

    test.each([
        ['sun', 12],
        ['moon', 160],
        ['mercury', 18],
        ['venus', 15],
        ['mars', 6],
        ['jupiter', 1],
        ['saturn', 0],
    ])('%s: returns the %d sign changes of 2027 within 2 hours', (planet, rowCount) => {
        const changes = filterEvents(yearEvents, 'signChange', planet);
        const expected = listReferenceSignChanges(planet, yearStart, yearEnd);

        expect(changes.map(({sign}) => sign)).toEqual(expected.map(({state}) => state));
        expectErrorsWithin(listErrorsHours(changes, expected), {rowCount, tolerance: 2});
    });

    test.each([
        ['sun', 0],
        ['moon', 0],
        ['mercury', 6],
        ['venus', 0],
        ['mars', 2],
        ['jupiter', 1],
        ['saturn', 2],
    ])('%s: returns the %d stations of 2027 within 6 hours', (planet, rowCount) => {
        const stations = filterEvents(yearEvents, 'station', planet);
        const expected = listReferenceStations(planet, yearStart, yearEnd);

        expect(stations.map(({retrograde}) => retrograde)).toEqual(
            expected.map(({state}) => state),
        );
        expectErrorsWithin(listErrorsHours(stations, expected), {rowCount, tolerance: 6});
    });

    test('sorts events by time', () => {
        const times = yearEvents.map(({at}) => at);

        expect(times).toEqual([...times].sort());
    });

    test('assigns an event on a window boundary to the earlier window only', () => {
        const [event] = yearEvents;

        expect(listPlanetEvents(offsetInstant(event.at, -DAY_MS), 1)).toContainEqual(event);
        expect(listPlanetEvents(new Date(event.at), 1)).not.toContainEqual(event);
    });

    test('returns the same events however a window is split', () => {
        assertInstantProperty(instant => {
            const earlierEvents = listPlanetEvents(instant, 100);
            const laterEvents = listPlanetEvents(offsetInstant(instant, 100 * DAY_MS), 200);

            expect([...earlierEvents, ...laterEvents]).toEqual(listPlanetEvents(instant, 300));
        });
    });
});

describe('findNextSignChange', () => {
    test.each(PLANET_IDS)('returns the instant at which the sign of %s changes', planet => {
        assertInstantProperty(instant => {
            const currentSign = getPlanetSign(planet, instant);
            const {sign, at} = findNextSignChange(planet, instant);

            expect(Date.parse(at)).toBeGreaterThan(instant.getTime());
            expect(sign).not.toBe(currentSign);
            expect(getPlanetSign(planet, offsetInstant(at, -1))).toBe(currentSign);
            expect(getPlanetSign(planet, new Date(at))).toBe(sign);
        });
    });

    test('finds both crossings of a cusp that Mercury passes for hours around a station', () => {
        const entry = findNextSignChange('mercury', new Date('1969-12-28T00:00Z'));
        const exit = findNextSignChange('mercury', new Date(entry.at));

        const expected = {
            type: 'signChange',
            planet: 'mercury',
            at: expect.stringMatching(/^1970-01-04T/),
        };
        expect(entry).toEqual({...expected, sign: 'aquarius'});
        expect(exit).toEqual({...expected, sign: 'capricorn'});
    });

    test('finds a change of Saturn that is over two years ahead within 24 hours', () => {
        const start = new Date('2017-12-25T00:00Z');
        const [expected] = listReferenceSignChanges('saturn', start, new Date('2021-01-01T00:00Z'));

        const change = findNextSignChange('saturn', start);

        expect(change.sign).toBe('aquarius');
        expect(Math.abs(getErrorHours(change, expected.instant))).toBeLessThanOrEqual(24);
    });
});

describe('findNextStation', () => {
    test('finds Mars turning retrograde within 6 hours of 2027-01-10 13:01 UTC', () => {
        const station = findNextStation('mars', new Date('2026-06-01T00:00Z'));

        expect(station).toEqual({
            type: 'station',
            planet: 'mars',
            retrograde: true,
            at: expect.any(String),
        });
        expect(Math.abs(getErrorHours(station, new Date('2027-01-10T13:01Z')))).toBeLessThanOrEqual(
            6,
        );
    });

    test.each(PLANETS_WITH_STATIONS)('returns the instant at which %s reverses', planet => {
        assertInstantProperty(instant => {
            const {retrograde, at} = findNextStation(planet, instant);

            expect(Date.parse(at)).toBeGreaterThan(instant.getTime());
            expect(planetsAt(instant)[planet].retrograde).toBe(!retrograde);
            expect(planetsAt(offsetInstant(at, -1))[planet].retrograde).toBe(!retrograde);
            expect(planetsAt(new Date(at))[planet].retrograde).toBe(retrograde);
        });
    });

    test.each(['sun', 'moon'])('returns null for the %s', planet => {
        expect(findNextStation(planet, new Date('2027-01-01T00:00Z'))).toBeNull();
    });
});
