/**
 * @file The Moon's principal phases and illumination, from its elongation from the Sun.
 */

import {getRotationDegrees, normalizeDegrees, toRadians} from './angles';
import {createObserver, getLongitudeDegrees} from './ephemeris';
import {MINUTES_PER_DAY, toEpochMinute, toIsoString} from './timeScales';
import {findZeroCrossing} from './zeroCrossing';

export const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'];

const DEGREES_PER_PHASE = 360 / PRINCIPAL_PHASES.length;

// Meeus, Astronomical Algorithms, formula 49.1.
const SYNODIC_MONTH_DAYS = 29.530588861;
const MEAN_MINUTES_PER_DEGREE = (SYNODIC_MONTH_DAYS * MINUTES_PER_DAY) / 360;

// Successive phases are 6.5 to 8.3 days apart (Astronomy Engine, 1900 to 2100), so an estimate at
// the mean rate, 7.4 days a phase, is in error by less than this.
const SEARCH_RADIUS_MINUTES = 1.5 * MINUTES_PER_DAY;

const getElongationDegrees = epochMinute => {
    const observer = createObserver(epochMinute);
    return normalizeDegrees(
        getLongitudeDegrees('moon', observer) - getLongitudeDegrees('sun', observer),
    );
};

const getPhaseIndex = elongationDegrees => Math.floor(elongationDegrees / DEGREES_PER_PHASE);

const findNextPhase = startMinute => {
    const elongationDegrees = getElongationDegrees(startMinute);
    const phaseIndex = (getPhaseIndex(elongationDegrees) + 1) % PRINCIPAL_PHASES.length;
    const phaseDegrees = phaseIndex * DEGREES_PER_PHASE;
    const remainingDegrees = getRotationDegrees(elongationDegrees, phaseDegrees);
    const estimateMinute = startMinute + Math.round(remainingDegrees * MEAN_MINUTES_PER_DEGREE);
    const epochMinute = findZeroCrossing(
        minute => getRotationDegrees(phaseDegrees, getElongationDegrees(minute)),
        estimateMinute - SEARCH_RADIUS_MINUTES,
        estimateMinute + SEARCH_RADIUS_MINUTES,
    );
    return {phase: PRINCIPAL_PHASES[phaseIndex], epochMinute};
};

/** Returns the last principal phase at or before the Date `instant`, and the time of the next. */
export const moonPhaseAt = instant => {
    const epochMinute = toEpochMinute(instant);
    return {
        moonPhase: PRINCIPAL_PHASES[getPhaseIndex(getElongationDegrees(epochMinute))],
        nextPhaseAt: toIsoString(findNextPhase(epochMinute).epochMinute),
    };
};

/** Returns the first `count` principal phases strictly after the Date `instant`. */
export const listUpcomingPhases = (instant, count) => {
    const phases = [];
    let startMinute = toEpochMinute(instant);
    while (phases.length < count) {
        const {phase, epochMinute} = findNextPhase(startMinute);
        phases.push({phase, at: toIsoString(epochMinute)});
        startMinute = epochMinute;
    }
    return phases;
};

/** Returns the illuminated `fraction` of the Moon's disc, 0 to 1, at the Date `instant`. */
export const getMoonIllumination = instant => {
    const elongationDegrees = getElongationDegrees(toEpochMinute(instant));
    return {
        fraction: (1 - Math.cos(toRadians(elongationDegrees))) / 2,
        isWaxing: elongationDegrees < 180,
    };
};
