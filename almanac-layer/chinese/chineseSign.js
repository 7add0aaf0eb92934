/**
 * @file The Chinese zodiac: lunar year, animal, element, polarity, lucky values and hour animal.
 */

import {addDays, isSupportedDate, splitDate} from '../calendar/civilDate';
import {splitTime} from '../calendar/ethiopianClock';
import luckTable from './luck.json';
import newYearTable from './lunarNewYears.json';

export const ANIMALS = [
    'rat',
    'ox',
    'tiger',
    'rabbit',
    'dragon',
    'snake',
    'horse',
    'goat',
    'monkey',
    'rooster',
    'dog',
    'pig',
];

const ELEMENTS = ['wood', 'fire', 'earth', 'metal', 'water'];

/** The year 4 CE was a Wood Rat year, the first of a 60-year cycle. */
const CYCLE_START_YEAR = 4;

/** Returns `{year, startDate, endDate}` of the lunar year that contains `date`. */
export const getLunarYear = date => {
    const gregorianYear = splitDate(date).year;

    if (!isSupportedDate(date)) {
        throw new RangeError(`date ${date} is outside the lunar new year table (1900-2100)`);
    }
    const year = date < newYearTable.dates[gregorianYear] ? gregorianYear - 1 : gregorianYear;

    return {
        year,
        startDate: newYearTable.dates[year],
        endDate: addDays(newYearTable.dates[year + 1], -1),
    };
};

export const chineseSignOf = date => {
    const {year} = getLunarYear(date);
    const animal = ANIMALS[(year - CYCLE_START_YEAR) % 12];
    const {colors, numbers, directions} = luckTable.animals[animal];

    return {
        animal,
        element: ELEMENTS[Math.floor(((year - CYCLE_START_YEAR) % 10) / 2)],
        polarity: year % 2 === 0 ? 'yang' : 'yin',
        luckyColors: colors,
        luckyNumbers: numbers,
        direction: directions[0],
    };
};

/** Returns the animal of the two-hour period that contains `time`. The Rat starts at 23:00. */
export const getHourAnimal = time => ANIMALS[Math.floor(((splitTime(time).hours + 1) % 24) / 2)];
