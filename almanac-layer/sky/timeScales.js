/**
 * @file Conversions between instants, epoch minutes and the day counts that the tables use.
 */

export const MINUTES_PER_DAY = 1440;
const SECONDS_PER_DAY = 86400;
const MILLISECONDS_PER_MINUTE = 60000;

// 1970-01-01T00:00Z, by the definition of the Julian Day.
const UNIX_EPOCH_JULIAN_DAY = 2440587.5;

// Terrestrial Time minus UTC since 2017: 32.184 s by definition, plus TAI - UTC = 37 s (IERS
// Bulletin C). Espenak and Meeus's Delta T stays within 140 s of this value from 1900 to 2100.
const DELTA_T_SECONDS = 69.184;

/**
 * Returns the epoch minute of the Date `instant`: whole minutes since 1970-01-01T00:00Z. Positions
 * and events share this resolution, so a sign, direction or phase changes exactly at its event.
 */
export const toEpochMinute = instant => {
    const milliseconds = instant.getTime();
    if (Number.isNaN(milliseconds)) {
        throw new RangeError('instant must be a valid Date, received Invalid Date');
    }
    return Math.floor(milliseconds / MILLISECONDS_PER_MINUTE);
};

export const toIsoString = epochMinute =>
    new Date(epochMinute * MILLISECONDS_PER_MINUTE).toISOString();

/** Returns the days of Terrestrial Time from `epochJulianDay` to `epochMinute`. */
export const getDaysSince = (epochJulianDay, epochMinute) => {
    const unixDays = epochMinute / MINUTES_PER_DAY + DELTA_T_SECONDS / SECONDS_PER_DAY;
    return unixDays - (epochJulianDay - UNIX_EPOCH_JULIAN_DAY);
};
