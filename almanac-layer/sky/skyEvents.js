/**
 * @file Searches for the planets' sign changes and stations.
 */

import {getRotationDegrees} from './angles';
import {
    createObserver,
    getLongitudeDegrees,
    getSpeedDegreesPerMinute,
    hasStations,
} from './ephemeris';
import {PLANET_IDS} from './planets';
import searchSteps from './searchSteps.json';
import {getCuspDegrees, getLongitudeSign} from './signSectors';
import {MINUTES_PER_DAY, toEpochMinute, toIsoString} from './timeScales';
import {findZeroCrossing} from './zeroCrossing';

const getLongitudeAtMinute = (planet, minute) =>
    getLongitudeDegrees(planet, createObserver(minute));

const getSpeedAtMinute = (planet, minute) =>
    getSpeedDegreesPerMinute(
        planet,
        getLongitudeAtMinute(planet, minute),
        createObserver(minute + 1),
    );

const getStepMinutes = planet => searchSteps.stepDays[planet] * MINUTES_PER_DAY;

const formatEvent = ({epochMinute, ...event}) => ({...event, at: toIsoString(epochMinute)});

/** Returns the station within one search step, or null. */
const findStation = (planet, startMinute, endMinute) => {
    const getSpeed = minute => getSpeedAtMinute(planet, minute);
    const epochMinute = findZeroCrossing(getSpeed, startMinute, endMinute);
    if (epochMinute === null) {
        return null;
    }
    return {type: 'station', planet, retrograde: getSpeed(epochMinute) < 0, epochMinute};
};

/** Returns the sign change within a part of a search step that contains no station, or null. */
const findSignChange = (planet, startMinute, endMinute) => {
    const startDegrees = getLongitudeAtMinute(planet, startMinute);
    const endDegrees = getLongitudeAtMinute(planet, endMinute);
    const startSign = getLongitudeSign(startDegrees);
    const endSign = getLongitudeSign(endDegrees);
    if (startSign === endSign) {
        return null;
    }
    const isRetrograde = getRotationDegrees(startDegrees, endDegrees) < 0;
    const cuspDegrees = getCuspDegrees(isRetrograde ? startSign : endSign);
    const epochMinute = findZeroCrossing(
        minute => getRotationDegrees(cuspDegrees, getLongitudeAtMinute(planet, minute)),
        startMinute,
        endMinute,
    );
    return {type: 'signChange', planet, sign: endSign, epochMinute};
};

/**
 * Returns the events of one search step in time order. Splitting the step at its station makes the
 * longitude monotonic in each part, so a cusp that is crossed and recrossed yields both changes.
 */
const listStepEvents = (planet, startMinute, endMinute) => {
    const station = hasStations(planet) ? findStation(planet, startMinute, endMinute) : null;
    const events = station
        ? [
              findSignChange(planet, startMinute, station.epochMinute),
              station,
              findSignChange(planet, station.epochMinute, endMinute),
          ]
        : [findSignChange(planet, startMinute, endMinute)];
    return events.filter(event => event !== null);
};

const listWindowEvents = (planet, startMinute, endMinute) => {
    const stepMinutes = getStepMinutes(planet);
    const events = [];
    for (let minute = startMinute; minute < endMinute; minute += stepMinutes) {
        events.push(...listStepEvents(planet, minute, Math.min(minute + stepMinutes, endMinute)));
    }
    return events;
};

const findFirstSignChange = (planet, startMinute, endMinute) =>
    listStepEvents(planet, startMinute, endMinute).find(event => event.type === 'signChange');

/** Calls `findInStep` on successive search steps after `instant` until it returns an event. */
const findNextEvent = (planet, instant, findInStep) => {
    const stepMinutes = getStepMinutes(planet);
    let minute = toEpochMinute(instant);
    let event = null;
    while (!event) {
        event = findInStep(planet, minute, minute + stepMinutes);
        minute += stepMinutes;
    }
    return formatEvent(event);
};

/**
 * Returns the first `{type: 'signChange', planet, sign, at}` strictly after the Date `instant`.
 * `sign` is the sign entered, in either direction.
 */
export const findNextSignChange = (planet, instant) =>
    findNextEvent(planet, instant, findFirstSignChange);

/**
 * Returns the first `{type: 'station', planet, retrograde, at}` strictly after the Date `instant`,
 * or null for the Sun and the Moon. `retrograde` is the direction after the station.
 */
export const findNextStation = (planet, instant) =>
    hasStations(planet) ? findNextEvent(planet, instant, findStation) : null;

/** Returns every sign change and station in (`instant`, `instant` + `dayCount`], in time order. */
export const listPlanetEvents = (instant, dayCount) => {
    const startMinute = toEpochMinute(instant);
    const endMinute = startMinute + Math.round(dayCount * MINUTES_PER_DAY);
    return PLANET_IDS.flatMap(planet => listWindowEvents(planet, startMinute, endMinute))
        .sort((first, second) => first.epochMinute - second.epochMinute)
        .map(formatEvent);
};
