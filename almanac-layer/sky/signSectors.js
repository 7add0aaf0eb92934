/**
 * @file The tropical zodiac: twelve equal sectors of the ecliptic, starting at the March equinox.
 */

import {SIGN_IDS} from '../zodiac/signs';

const DEGREES_PER_SIGN = 360 / SIGN_IDS.length;

/** Returns the sign that contains `longitudeDegrees`, which must be in [0, 360). */
export const getLongitudeSign = longitudeDegrees =>
    SIGN_IDS[Math.floor(longitudeDegrees / DEGREES_PER_SIGN)];

/** Returns the longitude at which `sign` starts. */
export const getCuspDegrees = sign => SIGN_IDS.indexOf(sign) * DEGREES_PER_SIGN;
