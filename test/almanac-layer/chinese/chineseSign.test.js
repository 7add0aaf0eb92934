/**
 * @file The Chinese sign, lunar year and hour animal against lunar-javascript, 1900 to 2100.
 */

import {isDeepStrictEqual} from 'node:util';
import {Lunar, Solar} from 'lunar-javascript';

import {
    chineseSignOf,
    getHourAnimal,
    getLunarYear,
} from '../../../almanac-layer/chinese/chineseSign';
import {expectEveryRow, expectInputError} from '../assertions';
import {listIntegers, offsetDate} from '../referenceDates';

const ANIMALS_BY_BRANCH = {
    子: 'rat',
    丑: 'ox',
    寅: 'tiger',
    卯: 'rabbit',
    辰: 'dragon',
    巳: 'snake',
    午: 'horse',
    未: 'goat',
    申: 'monkey',
    酉: 'rooster',
    戌: 'dog',
    亥: 'pig',
};
const HEAVENLY_STEMS = {
    甲: {element: 'wood', polarity: 'yang'},
    乙: {element: 'wood', polarity: 'yin'},
    丙: {element: 'fire', polarity: 'yang'},
    丁: {element: 'fire', polarity: 'yin'},
    戊: {element: 'earth', polarity: 'yang'},
    己: {element: 'earth', polarity: 'yin'},
    庚: {element: 'metal', polarity: 'yang'},
    辛: {element: 'metal', polarity: 'yin'},
    壬: {element: 'water', polarity: 'yang'},
    癸: {element: 'water', polarity: 'yin'},
};

const getReferenceNewYear = year => Lunar.fromYmd(year, 1, 1).getSolar().toYmd();

const getReferenceSign = date => {
    const lunarDate = Solar.fromYmd(...date.split('-').map(Number)).getLunar();

    return {
        animal: ANIMALS_BY_BRANCH[lunarDate.getYearZhi()],
        ...HEAVENLY_STEMS[lunarDate.getYearGan()],
    };
};

const years = listIntegers(1900, 2100);
const newYearDates = Object.fromEntries(
    listIntegers(1899, 2101).map(year => [year, getReferenceNewYear(year)]),
);

describe('chineseSignOf', () => {
    test('agrees with lunar-javascript on all 201 new years and the days before them', () => {
        const dates = years.flatMap(year => [
            offsetDate(newYearDates[year], -1),
            newYearDates[year],
        ]);

        expectEveryRow(dates, {rowCount: 2 * 201}, date => {
            const {animal, element, polarity} = chineseSignOf(date);

            return isDeepStrictEqual({animal, element, polarity}, getReferenceSign(date));
        });
    });

    test.each([
        ['1900-01-01', 'earth', 'pig', 'yin'],
        ['1900-01-15', 'earth', 'pig', 'yin'],
        ['1900-01-30', 'earth', 'pig', 'yin'],
        ['1900-01-31', 'metal', 'rat', 'yang'],
        ['2000-01-20', 'earth', 'rabbit', 'yin'],
        ['2027-02-05', 'fire', 'horse', 'yang'],
        ['2027-02-06', 'fire', 'goat', 'yin'],
        ['2100-12-31', 'metal', 'monkey', 'yang'],
    ])('of %s is the %s %s, %s', (date, element, animal, polarity) => {
        expect(chineseSignOf(date)).toMatchObject({animal, element, polarity});
    });

    test("returns the animal's lucky colours, lucky numbers and first direction", () => {
        expect(chineseSignOf('2000-01-20')).toMatchObject({
            luckyColors: ['red', 'pink', 'purple', 'blue'],
            luckyNumbers: [3, 4, 6],
            direction: 'east',
        });
    });

    test.each(listIntegers(2020, 2031))('returns lucky values for the animal of %d', year => {
        expect(chineseSignOf(`${year}-06-01`)).toMatchObject({
            luckyColors: expect.arrayContaining([expect.any(String)]),
            luckyNumbers: expect.arrayContaining([expect.any(Number)]),
            direction: expect.stringMatching(/^(north|south|(north|south)?(east|west))$/),
        });
    });

    test.each(['1899-12-31', '2101-01-01'])('rejects the unsupported date %s', date => {
        expect(() => chineseSignOf(date)).toThrow('outside the lunar new year table');
    });

    test('rejects an impossible date', () => {
        expectInputError(() => chineseSignOf('1990-02-31'), 'dayOutOfRange');
    });
});

describe('getLunarYear', () => {
    const getReferenceLunarYear = year => ({
        year,
        startDate: newYearDates[year],
        endDate: offsetDate(newYearDates[year + 1], -1),
    });

    test('returns the previous lunar year on every 1 January', () => {
        expectEveryRow(years, {rowCount: 201}, year =>
            isDeepStrictEqual(getLunarYear(`${year}-01-01`), getReferenceLunarYear(year - 1)),
        );
    });

    test('returns the lunar year of the same number on every 31 December', () => {
        expectEveryRow(years, {rowCount: 201}, year =>
            isDeepStrictEqual(getLunarYear(`${year}-12-31`), getReferenceLunarYear(year)),
        );
    });
});

test('getHourAnimal agrees with lunar-javascript at the first and last minute of every hour', () => {
    const times = listIntegers(0, 23).flatMap(hours =>
        [0, 59].map(minutes => Solar.fromYmdHms(2000, 6, 1, hours, minutes, 0)),
    );
    const rows = times.map(solar => ({
        time: solar.toYmdHms().slice(11, 16),
        animal: ANIMALS_BY_BRANCH[solar.getLunar().getTimeZhi()],
    }));

    expectEveryRow(rows, {rowCount: 48}, ({time, animal}) => getHourAnimal(time) === animal);
});
