/**
 * @file The sky at the current minute. It renders at once, and the hosted moon phase follows.
 */

import {useEffect, useMemo, useState} from 'react';
import {getMoonIllumination} from '../../almanac-layer/sky/moonPhase';
import {planetsAt} from '../../almanac-layer/sky/planets';
import {createLocalInstant, getLocalDate} from '../../service-layer/localTime';
import {getMoonState, getUtcDate} from '../../service-layer/skyService';
import {useAppData} from '../providers/AppDataProvider';
import {useForegroundCount, useNow} from '../providers/ClockProvider';

/** Returns `{now, planets, moon}`. */
const useSky = () => {
    const {skyService} = useAppData();
    const now = useNow();
    const foregroundCount = useForegroundCount();
    const [snapshot, setSnapshot] = useState(null);
    const utcDate = getUtcDate(now);

    useEffect(() => {
        const updateSnapshot = async () => {
            setSnapshot(await skyService.loadSnapshot());
            setSnapshot(await skyService.refreshSnapshot());
        };

        updateSnapshot();
    }, [skyService, utcDate, foregroundCount]);

    return useMemo(() => {
        const moonState = getMoonState(snapshot, now);
        const midnightState = getMoonState(
            snapshot,
            createLocalInstant(getLocalDate(now), '00:00'),
        );
        const hasPhaseStartedToday = midnightState.moonPhase !== moonState.moonPhase;

        return {
            now,
            planets: planetsAt(now),
            moon: {...moonState, ...getMoonIllumination(now), hasPhaseStartedToday},
        };
    }, [now, snapshot]);
};

export default useSky;
