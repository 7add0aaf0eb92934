/**
 * @file Heliocentric positions of Earth and the planets, from their orbital elements of date.
 */

import {toRadians} from './angles';
import orbitalElements from './orbitalElements.json';
import perturbations from './perturbations.json';
import {getDaysSince} from './timeScales';

const {bodies, epochJulianDay} = orbitalElements;

const evaluateElement = ({atEpoch, perDay}, days) => atEpoch + perDay * days;

const evaluateAngleRadians = (elementDegrees, days) =>
    toRadians(evaluateElement(elementDegrees, days));

const rotateVector = (x, y, angleRadians) => {
    const cosine = Math.cos(angleRadians);
    const sine = Math.sin(angleRadians);
    return {x: x * cosine - y * sine, y: x * sine + y * cosine};
};

/**
 * Returns the eccentric anomaly in radians. One Newton step from the second-order estimate leaves
 * an error under 0.0002 degrees at the largest eccentricity, Mercury's.
 */
const solveKeplerEquation = (meanAnomalyRadians, eccentricity) => {
    const estimateRadians =
        meanAnomalyRadians +
        eccentricity *
            Math.sin(meanAnomalyRadians) *
            (1 + eccentricity * Math.cos(meanAnomalyRadians));
    const residualRadians =
        estimateRadians - eccentricity * Math.sin(estimateRadians) - meanAnomalyRadians;
    return estimateRadians - residualRadians / (1 - eccentricity * Math.cos(estimateRadians));
};

const getPerturbationDegrees = (body, days) => {
    const terms = perturbations.longitudeTerms[body];
    if (!terms) {
        return 0;
    }
    const jupiterAnomalyDegrees = evaluateElement(bodies.jupiter.meanAnomalyDegrees, days);
    const saturnAnomalyDegrees = evaluateElement(bodies.saturn.meanAnomalyDegrees, days);
    return terms.reduce((sumDegrees, term) => {
        const argumentDegrees =
            term.jupiter * jupiterAnomalyDegrees +
            term.saturn * saturnAnomalyDegrees +
            term.phaseDegrees;
        return sumDegrees + term.amplitudeDegrees * Math.sin(toRadians(argumentDegrees));
    }, 0);
};

/** Returns `{x, y}` in AU in the orbital plane, with x towards the ascending node. */
const getOrbitalPlanePosition = (elements, days) => {
    const eccentricity = evaluateElement(elements.eccentricity, days);
    const meanAnomalyRadians = evaluateAngleRadians(elements.meanAnomalyDegrees, days);
    const eccentricAnomalyRadians = solveKeplerEquation(meanAnomalyRadians, eccentricity);
    const semiMinorAxisAu = elements.semiMajorAxisAu * Math.sqrt(1 - eccentricity * eccentricity);
    return rotateVector(
        elements.semiMajorAxisAu * (Math.cos(eccentricAnomalyRadians) - eccentricity),
        semiMinorAxisAu * Math.sin(eccentricAnomalyRadians),
        evaluateAngleRadians(elements.perihelionArgumentDegrees, days),
    );
};

/**
 * Returns the position and velocity of `body`, projected on the ecliptic, with x towards the mean
 * equinox of date. The velocity is that of a circular orbit, which is sufficient for light time.
 */
export const getHeliocentricState = (body, epochMinute) => {
    const elements = bodies[body];
    const days = getDaysSince(epochJulianDay, epochMinute);
    const orbitalPosition = getOrbitalPlanePosition(elements, days);
    const inclinationRadians = evaluateAngleRadians(elements.inclinationDegrees, days);
    const nodeRadians = evaluateAngleRadians(elements.ascendingNodeDegrees, days);
    const {x, y} = rotateVector(
        orbitalPosition.x,
        orbitalPosition.y * Math.cos(inclinationRadians),
        nodeRadians + toRadians(getPerturbationDegrees(body, days)),
    );
    const radiansPerDay = toRadians(elements.meanAnomalyDegrees.perDay);
    return {xAu: x, yAu: y, xAuPerDay: -y * radiansPerDay, yAuPerDay: x * radiansPerDay};
};
