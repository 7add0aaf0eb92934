/**
 * @file The Moon's geocentric longitude, from its mean longitude and largest periodic terms.
 */

import {toRadians} from './angles';
import moonTerms from './moonTerms.json';
import {getDaysSince} from './timeScales';

const DAYS_PER_JULIAN_CENTURY = 36525;

const {epochJulianDay, longitudeTerms, meanArgumentsDegrees, meanLongitudeDegrees} = moonTerms;

const evaluateArgument = ({atEpoch, perCentury}, centuries) => atEpoch + perCentury * centuries;

/** Returns the longitude for the mean equinox of date, light time included, not normalized. */
export const getMoonLongitudeDegrees = epochMinute => {
    const centuries = getDaysSince(epochJulianDay, epochMinute) / DAYS_PER_JULIAN_CENTURY;
    const elongationDegrees = evaluateArgument(meanArgumentsDegrees.elongation, centuries);
    const sunAnomalyDegrees = evaluateArgument(meanArgumentsDegrees.sunAnomaly, centuries);
    const moonAnomalyDegrees = evaluateArgument(meanArgumentsDegrees.moonAnomaly, centuries);
    const latitudeArgumentDegrees = evaluateArgument(
        meanArgumentsDegrees.latitudeArgument,
        centuries,
    );

    const periodicDegrees = longitudeTerms.reduce((sumDegrees, term) => {
        const argumentDegrees =
            term.elongation * elongationDegrees +
            term.sunAnomaly * sunAnomalyDegrees +
            term.moonAnomaly * moonAnomalyDegrees +
            term.latitudeArgument * latitudeArgumentDegrees;
        return sumDegrees + term.amplitudeDegrees * Math.sin(toRadians(argumentDegrees));
    }, 0);
    return evaluateArgument(meanLongitudeDegrees, centuries) + periodicDegrees;
};
