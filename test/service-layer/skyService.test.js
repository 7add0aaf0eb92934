/**
 * @file The sky service's requests, cache and local fallback, against Astronomy Engine.
 */

import {MoonPhase, NextMoonQuarter, SearchMoonQuarter} from 'astronomy-engine';
import {addDays} from '../../almanac-layer/calendar/civilDate';
import {PRINCIPAL_PHASES} from '../../almanac-layer/sky/moonPhase';
import {createSkyService, getMoonState, listPhasesUntil} from '../../service-layer/skyService';
import {createRecordStore} from '../../service-layer/storage/recordStore';
import {DAY_MS, expectErrorsWithin, MINUTE_MS, offsetInstant} from '../almanac-layer/sky/sampling';
import {
    createServices,
    DAMAGED_TEXT,
    encodeRecord,
    flushPromises,
    NEWER_FORMAT_TEXT,
    START_INSTANT,
    suspendNextCall,
} from './testServices';

const START_DATE = '2027-01-08';
const START_KEY = `sky:${START_DATE}`;

/** Steps of 1.3 days cover every part of the lunar month and of the day. */
const FETCH_INSTANTS = Array.from({length: 50}, (_, index) =>
    offsetInstant(START_INSTANT, index * 1.3 * DAY_MS),
);

let storage;
let clock;
let moonPhaseSource;
let skyService;

const openSkyService = () => createSkyService(createRecordStore(storage), clock, moonPhaseSource);

const getReferencePhase = instant => PRINCIPAL_PHASES[Math.floor(MoonPhase(instant) / 90)];

const listReferenceQuarters = (start, end) => {
    const quarters = [];

    for (let next = SearchMoonQuarter(start); next.time.date < end; next = NextMoonQuarter(next)) {
        quarters.push({phase: PRINCIPAL_PHASES[next.quarter], instant: next.time.date});
    }
    return quarters;
};

/** Reopens the service with a failing source and resolves to the moon state that it gives. */
const loadOfflineState = async () => {
    moonPhaseSource.mode = 'fail';
    return getMoonState(await openSkyService().refreshSnapshot(), clock.now());
};

/** Resolves to `{now, state}` for each of FETCH_INSTANTS, offline and `ageDays` later. */
const loadAgedStates = async ageDays => {
    const rows = [];

    for (const fetchedAt of FETCH_INSTANTS) {
        storage.entries.clear();
        moonPhaseSource.mode = 'ok';
        clock.setInstant(fetchedAt.toISOString());
        await openSkyService().refreshSnapshot();
        clock.advanceBy(ageDays * DAY_MS);
        rows.push({now: clock.now(), state: await loadOfflineState()});
    }
    return rows;
};

beforeEach(() => {
    ({storage, clock, moonPhaseSource} = createServices());
    skyService = openSkyService();
});

afterEach(() => jest.useRealTimers());

describe('source modes', () => {
    test('ok: stores a remote snapshot under its date', async () => {
        const snapshot = await skyService.refreshSnapshot();

        expect(snapshot).toEqual({
            ...(await moonPhaseSource.getPhase(START_DATE)),
            date: START_DATE,
            fetchedAt: START_INSTANT,
            source: 'remote',
            planetSigns: {
                sun: 'capricorn',
                moon: 'capricorn',
                mercury: 'capricorn',
                venus: 'sagittarius',
                mars: 'virgo',
                jupiter: 'leo',
                saturn: 'aries',
            },
        });
        expect([...storage.entries]).toEqual([[START_KEY, encodeRecord(snapshot)]]);
    });

    test('slow: serves the cache until the response arrives', async () => {
        const cachedSnapshot = await skyService.refreshSnapshot();
        jest.useFakeTimers();
        moonPhaseSource.mode = 'slow';
        clock.advanceBy(DAY_MS);

        const refresh = skyService.refreshSnapshot();
        await jest.advanceTimersByTimeAsync(1);
        expect(await skyService.loadSnapshot()).toEqual(cachedSnapshot);

        await jest.runAllTimersAsync();
        expect(await refresh).toMatchObject({date: '2027-01-09'});
    });

    describe.each(['fail', 'badBody'])('%s', mode => {
        test('resolves to null and stores nothing', async () => {
            moonPhaseSource.mode = mode;

            expect(await skyService.refreshSnapshot()).toBeNull();
            expect(storage.entries.size).toBe(0);
        });

        test('falls back to the cache', async () => {
            const cachedSnapshot = await skyService.refreshSnapshot();
            moonPhaseSource.mode = mode;
            clock.advanceBy(DAY_MS);

            expect(await skyService.refreshSnapshot()).toEqual(cachedSnapshot);
        });

        test('is retried by the next refresh', async () => {
            moonPhaseSource.mode = mode;
            await skyService.refreshSnapshot();
            moonPhaseSource.mode = 'ok';

            expect(await skyService.refreshSnapshot()).toMatchObject({date: START_DATE});
        });
    });
});

describe('requests', () => {
    test('loadSnapshot sends none', async () => {
        expect(await skyService.loadSnapshot()).toBeNull();
        expect(moonPhaseSource.requestedDates).toEqual([]);
    });

    test.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
        'one serves each UTC date in %s',
        async timeZone => {
            setTimeZone(timeZone);

            for (const instant of ['2027-01-08T00:00Z', '2027-01-08T23:59Z', '2027-01-09T00:00Z']) {
                clock.setInstant(instant);
                await skyService.refreshSnapshot();
            }

            expect(moonPhaseSource.requestedDates).toEqual(['2027-01-08', '2027-01-09']);
        },
    );

    test('one serves the date across reopening', async () => {
        const snapshot = await skyService.refreshSnapshot();

        expect(await openSkyService().refreshSnapshot()).toEqual(snapshot);
        expect(moonPhaseSource.requestedDates).toEqual([START_DATE]);
    });

    test('one serves concurrent refreshes', async () => {
        const resumeRequest = suspendNextCall(moonPhaseSource, 'getPhase');
        const refreshes = Promise.all([skyService.refreshSnapshot(), skyService.refreshSnapshot()]);
        await flushPromises();

        resumeRequest();

        expect(await refreshes).toMatchObject([{date: START_DATE}, {date: START_DATE}]);
        expect(moonPhaseSource.requestedDates).toEqual([START_DATE]);
    });

    test.each(['setItem', 'getItem', 'getAllKeys'])(
        'one serves the date if %s fails',
        async methodName => {
            storage.failingMethods.add(methodName);

            await skyService.refreshSnapshot();

            expect(await skyService.refreshSnapshot()).toMatchObject({date: START_DATE});
            expect(moonPhaseSource.requestedDates).toEqual([START_DATE]);
        },
    );

    test('one replaces a damaged snapshot of the current date', async () => {
        storage.entries.set(START_KEY, DAMAGED_TEXT);

        const snapshot = await skyService.refreshSnapshot();

        expect(storage.entries.get(START_KEY)).toBe(encodeRecord(snapshot));
    });
});

describe('offline', () => {
    test.each([
        {ageDays: 3, source: 'remote'},
        {ageDays: 15, source: 'remote'},
        {ageDays: 29, source: 'remote'},
        {ageDays: 30, source: 'local'},
        {ageDays: 31, source: 'local'},
        {ageDays: -1, source: 'local'},
        {ageDays: -10, source: 'local'},
    ])('$ageDays days from the fetch, the phase is correct and $source', async testCase => {
        const rows = await loadAgedStates(testCase.ageDays);

        expect(rows).toHaveLength(FETCH_INSTANTS.length);
        expect(rows.map(({state}) => state)).toMatchObject(
            rows.map(({now}) => ({moonPhase: getReferencePhase(now), source: testCase.source})),
        );
    });

    test.each([
        ['truncated JSON', () => DAMAGED_TEXT],
        ['a newer format', () => NEWER_FORMAT_TEXT],
        ['an unknown phase', snapshot => encodeRecord({...snapshot, moonPhase: 'blue'})],
        ['an invalid fetch time', snapshot => encodeRecord({...snapshot, fetchedAt: 'never'})],
        ['no upcoming phases', snapshot => encodeRecord({...snapshot, upcomingPhases: []})],
        [
            'only past phases',
            snapshot => encodeRecord({...snapshot, upcomingPhases: [snapshot.upcomingPhases[0]]}),
        ],
    ])('with %s in the cache, the phase is correct and local', async (_, damageSnapshot) => {
        storage.entries.set(START_KEY, damageSnapshot(await skyService.refreshSnapshot()));
        clock.advanceBy(15 * DAY_MS);

        expect(await loadOfflineState()).toMatchObject({
            moonPhase: getReferencePhase(clock.now()),
            source: 'local',
        });
    });

    test('a damaged snapshot does not hide an older one', async () => {
        const snapshot = await skyService.refreshSnapshot();
        storage.entries.set('sky:2027-01-09', DAMAGED_TEXT);
        clock.advanceBy(2 * DAY_MS);

        expect(await openSkyService().loadSnapshot()).toEqual(snapshot);
    });
});

describe('getMoonState', () => {
    test('changes phase exactly at the cached instant', async () => {
        const snapshot = await skyService.refreshSnapshot();

        expect(getMoonState(snapshot, offsetInstant(snapshot.nextPhaseAt, -1))).toMatchObject({
            moonPhase: 'new',
            upcomingPhases: snapshot.upcomingPhases,
        });
        expect(getMoonState(snapshot, new Date(snapshot.nextPhaseAt))).toMatchObject({
            moonPhase: 'firstQuarter',
            upcomingPhases: snapshot.upcomingPhases.slice(1),
        });
    });
});

describe('pruning', () => {
    test('keeps the snapshots of the current date and the 30 before it', async () => {
        for (let dayIndex = 0; dayIndex < 40; dayIndex += 1) {
            await skyService.refreshSnapshot();
            clock.advanceBy(DAY_MS);
        }

        expect([...storage.entries.keys()]).toEqual(
            Array.from({length: 31}, (_, index) => `sky:${addDays(START_DATE, 9 + index)}`),
        );
    });

    test('removes only sky snapshots', async () => {
        storage.entries.set('reading:2020-01-01', DAMAGED_TEXT).set('sky:2020-01-01', DAMAGED_TEXT);

        await skyService.loadSnapshot();

        expect([...storage.entries.keys()]).toEqual(['reading:2020-01-01']);
    });

    test('does not hide the cache if a removal fails', async () => {
        const snapshot = await skyService.refreshSnapshot();
        storage.entries.set('sky:2020-01-01', DAMAGED_TEXT);
        storage.failingMethods.add('removeItem');

        expect(await openSkyService().loadSnapshot()).toEqual(snapshot);
    });
});

describe('listPhasesUntil', () => {
    test.each([
        {origin: 'the cache', ageDays: 0},
        {origin: 'the cache, then calculation', ageDays: 15},
        {origin: 'the end of the cache, then calculation', ageDays: 29},
        {origin: 'calculation', ageDays: 31},
    ])('lists each phase of 30 days once, within 15 minutes, from $origin', async ({ageDays}) => {
        const rows = await loadAgedStates(ageDays);
        const getEnd = now => offsetInstant(now, 30 * DAY_MS);
        const expected = rows.flatMap(({now}) => listReferenceQuarters(now, getEnd(now)));

        const phases = rows.flatMap(({now, state}) => listPhasesUntil(state, getEnd(now)));

        expect(phases.map(({phase}) => phase)).toEqual(expected.map(({phase}) => phase));
        expectErrorsWithin(
            phases.map(({at}, index) => (new Date(at) - expected[index].instant) / MINUTE_MS),
            {rowCount: expected.length, tolerance: 15},
        );
    });
});
