/**
 * @file Reference positions and events from Astronomy Engine, independent of the code under test.
 */

import {Body, Ecliptic, GeoVector} from 'astronomy-engine';

import {SIGN_IDS} from '../../../almanac-layer/zodiac/signs';
import {HOUR_MS, MINUTE_MS, offsetInstant} from './sampling';

const BODIES = {
    sun: Body.Sun,
    moon: Body.Moon,
    mercury: Body.Mercury,
    venus: Body.Venus,
    mars: Body.Mars,
    jupiter: Body.Jupiter,
    saturn: Body.Saturn,
};
const CORRECT_FOR_ABERRATION = true;
const SCAN_STEP_MS = 12 * HOUR_MS;

export const getReferenceLongitude = (planet, instant) =>
    Ecliptic(GeoVector(BODIES[planet], instant, CORRECT_FOR_ABERRATION)).elon;

const getReferenceSign = (planet, instant) =>
    SIGN_IDS[Math.floor(getReferenceLongitude(planet, instant) / 30)];

export const isReferenceRetrograde = (planet, instant) => {
    const startDegrees = getReferenceLongitude(planet, offsetInstant(instant, -HOUR_MS));
    const endDegrees = getReferenceLongitude(planet, offsetInstant(instant, HOUR_MS));
    return (endDegrees - startDegrees + 360) % 360 > 180;
};

const bisectTransition = (getState, start, end) => {
    if (end - start <= MINUTE_MS) {
        return end;
    }
    const midpoint = offsetInstant(start, (end - start) / 2);
    return getState(midpoint) === getState(start)
        ? bisectTransition(getState, midpoint, end)
        : bisectTransition(getState, start, midpoint);
};

const listTransitions = (getState, start, end) => {
    const transitions = [];
    let previousState = getState(start);
    for (
        let stepStart = start;
        stepStart < end;
        stepStart = offsetInstant(stepStart, SCAN_STEP_MS)
    ) {
        const stepEnd = offsetInstant(stepStart, SCAN_STEP_MS);
        const state = getState(stepEnd);
        if (state !== previousState) {
            transitions.push({state, instant: bisectTransition(getState, stepStart, stepEnd)});
        }
        previousState = state;
    }
    return transitions;
};

/** Returns `[{state, instant}]`, where `state` is the sign entered. */
export const listReferenceSignChanges = (planet, start, end) =>
    listTransitions(instant => getReferenceSign(planet, instant), start, end);

/** Returns `[{state, instant}]`, where `state` is the retrograde flag after the station. */
export const listReferenceStations = (planet, start, end) =>
    listTransitions(instant => isReferenceRetrograde(planet, instant), start, end);
