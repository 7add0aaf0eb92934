/**
 * @file Apparent geocentric longitudes of the Sun, the Moon and the planets.
 */

import {getRotationDegrees, normalizeDegrees, toDegrees, toRadians} from './angles';
import {getMoonLongitudeDegrees} from './moonLongitude';
import {getHeliocentricState} from './orbits';
import {getDaysSince} from './timeScales';

// Meeus, Astronomical Algorithms, formula 33.3.
const LIGHT_TIME_DAYS_PER_AU = 0.0057755183;

// The main term of the nutation in longitude, whose argument is the Moon's node: Meeus, chapter 22.
const NUTATION = {
    amplitudeDegrees: -17.2 / 3600,
    epochJulianDay: 2451545,
    nodeDegreesAtEpoch: 125.04452,
    nodeDegreesPerDay: -1934.136261 / 36525,
};

const SUN_STATE = {xAu: 0, yAu: 0, xAuPerDay: 0, yAuPerDay: 0};

const getNutationDegrees = epochMinute => {
    const days = getDaysSince(NUTATION.epochJulianDay, epochMinute);
    const nodeDegrees = NUTATION.nodeDegreesAtEpoch + NUTATION.nodeDegreesPerDay * days;
    return NUTATION.amplitudeDegrees * Math.sin(toRadians(nodeDegrees));
};

const getGeocentricLongitudeDegrees = (planet, {earth, epochMinute}) => {
    if (planet === 'moon') {
        return getMoonLongitudeDegrees(epochMinute);
    }
    const target = planet === 'sun' ? SUN_STATE : getHeliocentricState(planet, epochMinute);
    const xAu = target.xAu - earth.xAu;
    const yAu = target.yAu - earth.yAu;
    const lightTimeDays = LIGHT_TIME_DAYS_PER_AU * Math.sqrt(xAu * xAu + yAu * yAu);
    // The relative position one light time earlier corrects for both light time and aberration.
    const apparentXAu = xAu - (target.xAuPerDay - earth.xAuPerDay) * lightTimeDays;
    const apparentYAu = yAu - (target.yAuPerDay - earth.yAuPerDay) * lightTimeDays;
    return toDegrees(Math.atan2(apparentYAu, apparentXAu));
};

/** Returns the values that every body's longitude at `epochMinute` shares. */
export const createObserver = epochMinute => ({
    epochMinute,
    earth: getHeliocentricState('earth', epochMinute),
    nutationDegrees: getNutationDegrees(epochMinute),
});

/** Returns the apparent longitude of `planet` for the true equinox of date, in [0, 360). */
export const getLongitudeDegrees = (planet, observer) =>
    normalizeDegrees(getGeocentricLongitudeDegrees(planet, observer) + observer.nutationDegrees);

/**
 * Returns the speed of `planet`, negative while it is retrograde. `nextObserver` must be one minute
 * later than the observer of `longitudeDegrees`.
 */
export const getSpeedDegreesPerMinute = (planet, longitudeDegrees, nextObserver) =>
    getRotationDegrees(longitudeDegrees, getLongitudeDegrees(planet, nextObserver));

export const hasStations = planet => planet !== 'sun' && planet !== 'moon';
