/**
 * @file The longitude, sign and direction of the seven classical planets at an instant.
 */

import {
    createObserver,
    getLongitudeDegrees,
    getSpeedDegreesPerMinute,
    hasStations,
} from './ephemeris';
import {getLongitudeSign} from './signSectors';
import {toEpochMinute} from './timeScales';

export const PLANET_IDS = ['sun', 'moon', 'mercury', 'venus', 'mars', 'jupiter', 'saturn'];

/**
 * Returns `{longitude, sign, retrograde}` by planet id, for the minute that contains the Date
 * `instant`. `longitude` is the apparent geocentric ecliptic longitude of date, in degrees.
 */
export const planetsAt = instant => {
    const epochMinute = toEpochMinute(instant);
    const observer = createObserver(epochMinute);
    const nextObserver = createObserver(epochMinute + 1);
    const positions = {};
    for (const planet of PLANET_IDS) {
        const longitude = getLongitudeDegrees(planet, observer);
        const retrograde =
            hasStations(planet) && getSpeedDegreesPerMinute(planet, longitude, nextObserver) < 0;
        positions[planet] = {longitude, sign: getLongitudeSign(longitude), retrograde};
    }
    return positions;
};

/** Returns `planetsAt(instant)[planet].sign` without computing the other planets. */
export const getPlanetSign = (planet, instant) => {
    const observer = createObserver(toEpochMinute(instant));
    return getLongitudeSign(getLongitudeDegrees(planet, observer));
};
