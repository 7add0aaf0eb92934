/**
 * @file Planet positions against Astronomy Engine, from 1900 to 2100.
 */

import {getRotationDegrees} from '../../../almanac-layer/sky/angles';
import {getPlanetSign, PLANET_IDS, planetsAt} from '../../../almanac-layer/sky/planets';
import {SIGN_IDS} from '../../../almanac-layer/zodiac/signs';
import {getReferenceLongitude, isReferenceRetrograde} from './referenceEphemeris';
import {
    assertInstantProperty,
    expectErrorsWithin,
    HOUR_MS,
    offsetInstant,
    sampleInstants,
} from './sampling';

const ROW_COUNT = 2000;
const STATION_TOLERANCE_MS = 6 * HOUR_MS;

const rows = sampleInstants(ROW_COUNT).map(instant => ({instant, positions: planetsAt(instant)}));

const isNearStation = (planet, instant) =>
    isReferenceRetrograde(planet, offsetInstant(instant, -STATION_TOLERANCE_MS)) !==
    isReferenceRetrograde(planet, offsetInstant(instant, STATION_TOLERANCE_MS));

describe('planetsAt', () => {
    test.each([
        ['sun', 0.1],
        ['moon', 0.15],
        ['mercury', 0.1],
        ['venus', 0.1],
        ['mars', 0.1],
        ['jupiter', 0.1],
        ['saturn', 0.1],
    ])('returns the longitude of %s within %d degrees', (planet, tolerance) => {
        const errorsDegrees = rows.map(({instant, positions}) =>
            getRotationDegrees(getReferenceLongitude(planet, instant), positions[planet].longitude),
        );

        expectErrorsWithin(errorsDegrees, {rowCount: ROW_COUNT, tolerance});
    });

    test.each(PLANET_IDS)('returns the direction of %s beyond 6 hours from a station', planet => {
        const mismatchInstants = rows
            .filter(
                ({instant, positions}) =>
                    positions[planet].retrograde !== isReferenceRetrograde(planet, instant),
            )
            .map(({instant}) => instant);

        expect(rows).toHaveLength(ROW_COUNT);
        expect(mismatchInstants.filter(instant => !isNearStation(planet, instant))).toEqual([]);
    });

    test.each(PLANET_IDS)('returns the sign that contains the longitude of %s', planet => {
        assertInstantProperty(instant => {
            const {longitude, sign} = planetsAt(instant)[planet];
            const cuspDegrees = SIGN_IDS.indexOf(sign) * 30;

            expect(SIGN_IDS).toContain(sign);
            expect(longitude).toBeGreaterThanOrEqual(cuspDegrees);
            expect(longitude).toBeLessThan(cuspDegrees + 30);
        });
    });

    test('rejects an invalid Date', () => {
        expect(() => planetsAt(new Date(NaN))).toThrow('instant must be a valid Date');
    });
});

describe('getPlanetSign', () => {
    test.each(PLANET_IDS)('agrees with planetsAt for %s', planet => {
        assertInstantProperty(instant => {
            expect(getPlanetSign(planet, instant)).toBe(planetsAt(instant)[planet].sign);
        });
    });
});
