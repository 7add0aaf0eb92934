/**
 * @file The moon phase: from the hosted source, else from the cache, else calculated locally.
 */

import {millisecondsInDay} from 'date-fns/constants';
import pLimit from 'p-limit';
import {assert} from 'superstruct';
import {addDays} from '../almanac-layer/calendar/civilDate';
import {listUpcomingPhases, moonPhaseAt} from '../almanac-layer/sky/moonPhase';
import {getPlanetSign, PLANET_IDS} from '../almanac-layer/sky/planets';
import {SkySnapshotSchema} from './storage/recordSchemas';

const KEY_PREFIX = 'sky:';
const MAX_CACHE_AGE_DAYS = 30;

export const getUtcDate = instant => instant.toISOString().slice(0, 10);

const isSnapshotUsable = (snapshot, now) =>
    Boolean(snapshot) &&
    snapshot.date <= getUtcDate(now) &&
    now - new Date(snapshot.fetchedAt) < MAX_CACHE_AGE_DAYS * millisecondsInDay &&
    now < new Date(snapshot.upcomingPhases.at(-1).at);

/** Returns `{moonPhase, upcomingPhases, source}` at `now`. `snapshot` may be null. */
export const getMoonState = (snapshot, now) => {
    if (!isSnapshotUsable(snapshot, now)) {
        const {moonPhase} = moonPhaseAt(now);

        return {moonPhase, upcomingPhases: listUpcomingPhases(now, 1), source: 'local'};
    }
    const nextIndex = snapshot.upcomingPhases.findIndex(({at}) => new Date(at) > now);

    return {
        moonPhase: snapshot.upcomingPhases[nextIndex - 1]?.phase ?? snapshot.moonPhase,
        upcomingPhases: snapshot.upcomingPhases.slice(nextIndex),
        source: 'remote',
    };
};

/** Returns the phases before `endInstant`, continuing `moonState` with local calculation. */
export const listPhasesUntil = (moonState, endInstant) => {
    const phases = [...moonState.upcomingPhases];

    while (new Date(phases.at(-1).at) < endInstant) {
        // The one-day margin skips the local estimate of the phase that is already listed.
        const searchStart = new Date(Date.parse(phases.at(-1).at) + millisecondsInDay);

        phases.push(...listUpcomingPhases(searchStart, 1));
    }
    return phases.filter(({at}) => new Date(at) < endInstant);
};

/** No method rejects: the cache and the source are optional, and getMoonState covers for both. */
export const createSkyService = (store, clock, moonPhaseSource) => {
    const enqueue = pLimit(1);
    let latestSnapshot = null;

    const readCache = now =>
        store.runExclusive(async ({listKeys, readRecord, removeRecord}) => {
            const oldestKey = KEY_PREFIX + addDays(getUtcDate(now), -MAX_CACHE_AGE_DAYS);
            const keys = (await listKeys(KEY_PREFIX)).sort().reverse();

            await Promise.allSettled(keys.filter(key => key < oldestKey).map(removeRecord));
            for (const key of keys) {
                const {data} = await readRecord(key, SkySnapshotSchema);

                if (isSnapshotUsable(data, now)) {
                    return data;
                }
            }
            return null;
        });

    const fetchSnapshot = async now => {
        const date = getUtcDate(now);
        const snapshot = {
            ...(await moonPhaseSource.getPhase(date)),
            date,
            planetSigns: Object.fromEntries(
                PLANET_IDS.map(planet => [planet, getPlanetSign(planet, now)]),
            ),
            fetchedAt: now.toISOString(),
            source: 'remote',
        };

        assert(snapshot, SkySnapshotSchema);
        latestSnapshot = snapshot;
        await store.runExclusive(({writeRecord}) => writeRecord(KEY_PREFIX + date, snapshot));
    };

    /** Resolves to the newest usable snapshot without any request, or to null. */
    const loadSnapshot = async () => {
        const now = clock.now();
        const cachedSnapshot = await readCache(now).catch(() => null);

        return isSnapshotUsable(latestSnapshot, now) ? latestSnapshot : cachedSnapshot;
    };

    /** Like loadSnapshot, after one request if there is no snapshot for the current UTC date. */
    const refreshSnapshot = () =>
        enqueue(async () => {
            const now = clock.now();
            const snapshot = await loadSnapshot();

            if (snapshot?.date === getUtcDate(now)) {
                return snapshot;
            }
            return fetchSnapshot(now).then(loadSnapshot, loadSnapshot);
        });

    return {loadSnapshot, refreshSnapshot};
};
