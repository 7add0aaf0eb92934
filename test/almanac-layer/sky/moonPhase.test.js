/**
 * @file Moon phases and illumination against Astronomy Engine, from 1900 to 2100.
 */

import {Body, Illumination, MoonPhase, SearchMoonQuarter} from 'astronomy-engine';

import {
    getMoonIllumination,
    listUpcomingPhases,
    moonPhaseAt,
    PRINCIPAL_PHASES,
} from '../../../almanac-layer/sky/moonPhase';
import {
    assertInstantProperty,
    DAY_MS,
    expectErrorsWithin,
    MINUTE_MS,
    offsetInstant,
    sampleInstants,
} from './sampling';

const ROW_COUNT = 2000;

const instants = sampleInstants(ROW_COUNT);

describe('moonPhaseAt', () => {
    const rows = instants.map(instant => ({
        ...moonPhaseAt(instant),
        nextQuarter: SearchMoonQuarter(instant),
    }));

    test('returns the time of the next phase within 15 minutes', () => {
        const errorsMinutes = rows.map(
            ({nextPhaseAt, nextQuarter}) =>
                (new Date(nextPhaseAt) - nextQuarter.time.date) / MINUTE_MS,
        );

        expectErrorsWithin(errorsMinutes, {rowCount: ROW_COUNT, tolerance: 15});
    });

    test('returns the last principal phase passed', () => {
        const phaseBeforeQuarter = ['lastQuarter', 'new', 'firstQuarter', 'full'];

        expect(rows).toHaveLength(ROW_COUNT);
        expect(rows.map(row => row.moonPhase)).toEqual(
            rows.map(row => phaseBeforeQuarter[row.nextQuarter.quarter]),
        );
    });

    test('changes phase exactly at nextPhaseAt', () => {
        assertInstantProperty(instant => {
            const {moonPhase, nextPhaseAt} = moonPhaseAt(instant);
            const [upcoming] = listUpcomingPhases(instant, 1);

            expect(moonPhaseAt(offsetInstant(nextPhaseAt, -1))).toEqual({moonPhase, nextPhaseAt});
            expect(moonPhaseAt(new Date(nextPhaseAt)).moonPhase).toBe(upcoming.phase);
        });
    });
});

describe('listUpcomingPhases', () => {
    test('returns count phases in cyclic order', () => {
        const phases = listUpcomingPhases(new Date('2027-01-01T00:00Z'), 8);

        expect(phases.map(({phase}) => phase)).toEqual([...PRINCIPAL_PHASES, ...PRINCIPAL_PHASES]);
    });

    test('excludes a phase at the instant itself', () => {
        assertInstantProperty(instant => {
            const [first, ...remaining] = listUpcomingPhases(instant, 3);

            expect(listUpcomingPhases(new Date(first.at), 2)).toEqual(remaining);
        });
    });

    test('returns the same times from an earlier instant', () => {
        assertInstantProperty(instant => {
            const expected = listUpcomingPhases(offsetInstant(instant, -10 * DAY_MS), 6)
                .filter(({at}) => new Date(at) > instant)
                .slice(0, 4);

            expect(listUpcomingPhases(instant, 4)).toEqual(expected);
        });
    });
});

describe('getMoonIllumination', () => {
    test('returns the illuminated fraction within 0.01', () => {
        const errors = instants.map(
            instant =>
                getMoonIllumination(instant).fraction -
                Illumination(Body.Moon, instant).phase_fraction,
        );

        expectErrorsWithin(errors, {rowCount: ROW_COUNT, tolerance: 0.01});
    });

    test('is waxing from the new moon to the full moon', () => {
        const waxingFlags = instants.map(instant => getMoonIllumination(instant).isWaxing);

        expect(waxingFlags).toHaveLength(ROW_COUNT);
        expect(waxingFlags).toEqual(instants.map(instant => MoonPhase(instant) < 180));
    });
});
