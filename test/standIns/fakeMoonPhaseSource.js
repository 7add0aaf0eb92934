/**
 * @file A MoonPhaseSource without a network, whose `mode` is 'ok', 'slow', 'fail' or 'badBody'.
 */

import {NextMoonQuarter, SearchMoonQuarter} from 'astronomy-engine';
import {PRINCIPAL_PHASES} from '../../almanac-layer/sky/moonPhase';

const PHASE_COUNT = 6;

/** Returns the real phases for `date`, from astronomy-engine. */
const buildResponse = date => {
    const quarters = [SearchMoonQuarter(new Date(`${date}T00:00:00Z`))];

    while (quarters.length < PHASE_COUNT) {
        quarters.push(NextMoonQuarter(quarters.at(-1)));
    }
    const upcomingPhases = quarters.map(({quarter, time}) => ({
        phase: PRINCIPAL_PHASES[quarter],
        at: time.date.toISOString(),
    }));

    return {
        moonPhase: PRINCIPAL_PHASES[(quarters[0].quarter + 3) % 4],
        nextPhaseAt: upcomingPhases[0].at,
        upcomingPhases,
    };
};

export const createFakeMoonPhaseSource = ({mode = 'ok', slowDelayMs = 7000} = {}) => ({
    mode,
    requestedDates: [],

    async getPhase(date) {
        this.requestedDates.push(date);
        if (this.mode === 'fail') {
            throw new Error(`Simulated network failure for date=${date}`);
        }
        if (this.mode === 'badBody') {
            return {error: 'Simulated service error'};
        }
        if (this.mode === 'slow') {
            await new Promise(resolve => setTimeout(resolve, slowDelayMs));
        }
        return buildResponse(date);
    },
});
