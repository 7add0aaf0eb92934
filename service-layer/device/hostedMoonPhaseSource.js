/**
 * @file The MoonPhaseSource backed by the US Naval Observatory's moon phase service.
 */

import axios from 'axios';
import {millisecondsInDay} from 'date-fns/constants';
import {joinDate} from '../../almanac-layer/calendar/civilDate';
import {PRINCIPAL_PHASES} from '../../almanac-layer/sky/moonPhase';

export const USNO_ORIGIN = 'https://aa.usno.navy.mil';

const REQUEST_PATH = '/api/moon/phases/date?nump=6';
const TIMEOUT_MS = 8000;
const MAX_PHASE_GAP_MS = 9 * millisecondsInDay;

/** The service's names, in the order of PRINCIPAL_PHASES. */
const SERVICE_PHASE_NAMES = ['New Moon', 'First Quarter', 'Full Moon', 'Last Quarter'];

const parsePhase = ({phase, year, month, day, time}) => ({
    phaseIndex: SERVICE_PHASE_NAMES.indexOf(phase),
    instant: new Date(`${joinDate({year, month, day})}T${time}:00Z`),
});

const isSuccessor = (previous, current) => {
    const gapMs = current.instant - previous.instant;

    return (
        current.phaseIndex === (previous.phaseIndex + 1) % 4 &&
        gapMs >= 0 &&
        gapMs < MAX_PHASE_GAP_MS
    );
};

const parseBody = (body, date) => {
    if (!Array.isArray(body?.phasedata) || body.phasedata.length === 0) {
        throw new Error(`Moon service response for date=${date} has no phasedata`);
    }
    const phases = body.phasedata.map(parsePhase);
    const start = {
        phaseIndex: (phases[0].phaseIndex + 3) % 4,
        instant: new Date(`${date}T00:00:00Z`),
    };

    if (!phases.every((phase, index) => isSuccessor(phases[index - 1] ?? start, phase))) {
        throw new Error(`Moon service response for date=${date} is not a sequence of phases`);
    }
    const upcomingPhases = phases.map(({phaseIndex, instant}) => ({
        phase: PRINCIPAL_PHASES[phaseIndex],
        at: instant.toISOString(),
    }));

    return {
        moonPhase: PRINCIPAL_PHASES[start.phaseIndex],
        nextPhaseAt: upcomingPhases[0].at,
        upcomingPhases,
    };
};

/**
 * Returns a MoonPhaseSource: `getPhase(date)` resolves to `{moonPhase, nextPhaseAt,
 * upcomingPhases}` for the start of the UTC `date`, and rejects on any failure.
 *
 * The fixed headers replace the system's, which name the OS version and the user's languages.
 */
export const createHostedMoonPhaseSource = ({origin, userAgent}) => ({
    getPhase: async date => {
        const response = await axios.get(origin + REQUEST_PATH, {
            params: {date},
            timeout: TIMEOUT_MS,
            withCredentials: false,
            headers: {Accept: 'application/json', 'Accept-Language': 'en', 'User-Agent': userAgent},
        });

        return parseBody(response.data, date);
    },
});
