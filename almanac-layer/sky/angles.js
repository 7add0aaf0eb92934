/**
 * @file Angle conversion and range reduction.
 */

const RADIANS_PER_DEGREE = Math.PI / 180;

export const toRadians = degrees => degrees * RADIANS_PER_DEGREE;

export const toDegrees = radians => radians / RADIANS_PER_DEGREE;

/** Reduces `degrees` to [0, 360). */
export const normalizeDegrees = degrees => degrees - 360 * Math.floor(degrees / 360);

/** Returns the shortest signed rotation from `startDegrees` to `endDegrees`, in [-180, 180). */
export const getRotationDegrees = (startDegrees, endDegrees) =>
    normalizeDegrees(endDegrees - startDegrees + 180) - 180;
