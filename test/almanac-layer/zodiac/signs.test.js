/**
 * @file Sign boundaries, elements, modalities, houses and pair keys.
 */

import {
    getHouse,
    getSignInfo,
    getSignPairKey,
    SIGN_IDS,
    sunSignOf,
} from '../../../almanac-layer/zodiac/signs';
import {expectEveryRow, expectInputError} from '../assertions';
import {listDates, TIME_ZONES} from '../referenceDates';
import {SIGN_PAIRS} from './signPairs';

const TROPICAL_SIGNS = [
    ['aries', '03-21', '04-19', 'fire', 'cardinal'],
    ['taurus', '04-20', '05-20', 'earth', 'fixed'],
    ['gemini', '05-21', '06-20', 'air', 'mutable'],
    ['cancer', '06-21', '07-22', 'water', 'cardinal'],
    ['leo', '07-23', '08-22', 'fire', 'fixed'],
    ['virgo', '08-23', '09-22', 'earth', 'mutable'],
    ['libra', '09-23', '10-22', 'air', 'cardinal'],
    ['scorpio', '10-23', '11-21', 'water', 'fixed'],
    ['sagittarius', '11-22', '12-21', 'fire', 'mutable'],
    ['capricorn', '12-22', '01-19', 'earth', 'cardinal'],
    ['aquarius', '01-20', '02-18', 'air', 'fixed'],
    ['pisces', '02-19', '03-20', 'water', 'mutable'],
];

test('SIGN_IDS lists the signs in zodiac order', () => {
    expect(SIGN_IDS).toEqual(TROPICAL_SIGNS.map(([id]) => id));
});

describe('sunSignOf', () => {
    describe.each(TIME_ZONES)('in %s', timeZone => {
        test.each(TROPICAL_SIGNS)('returns %s on %s and %s', (id, startMD, endMD) => {
            setTimeZone(timeZone);

            expect([sunSignOf(`1990-${startMD}`), sunSignOf(`1990-${endMD}`)]).toEqual([id, id]);
        });
    });

    test('changes only on the first day of a sign, through a leap year', () => {
        const dates = listDates('1999-12-31', '2000-12-31');
        const changeDates = dates.filter(
            (date, index) => index > 0 && sunSignOf(date) !== sunSignOf(dates[index - 1]),
        );

        expect(changeDates).toEqual(TROPICAL_SIGNS.map(([, startMD]) => `2000-${startMD}`).sort());
    });

    test('rejects an impossible date', () => {
        expectInputError(() => sunSignOf('1990-02-31'), 'dayOutOfRange');
    });
});

describe('getSignInfo', () => {
    test.each(TROPICAL_SIGNS)('returns the row of %s', (id, startMD, endMD, element, modality) => {
        expect(getSignInfo(id)).toEqual({id, startMD, endMD, element, modality});
    });

    test('rejects an unknown sign', () => {
        expect(() => getSignInfo('ophiuchus')).toThrow('Unknown sign: ophiuchus');
    });
});

test.each([
    ['aries', 'aries', 1],
    ['aries', 'pisces', 12],
    ['pisces', 'aries', 2],
    ['leo', 'aquarius', 7],
    ['libra', 'cancer', 10],
])('getHouse(%s, %s) is %d', (ownSign, planetSign, expected) => {
    expect(getHouse(ownSign, planetSign)).toBe(expected);
});

describe('getSignPairKey', () => {
    test('puts the signs in zodiac order', () => {
        expect(getSignPairKey('aquarius', 'taurus')).toBe('taurus-aquarius');
    });

    test('is symmetric', () => {
        expectEveryRow(
            SIGN_PAIRS,
            {rowCount: 144},
            ([signA, signB]) => getSignPairKey(signA, signB) === getSignPairKey(signB, signA),
        );
    });

    test('returns 78 distinct keys', () => {
        expect(new Set(SIGN_PAIRS.map(pair => getSignPairKey(...pair))).size).toBe(78);
    });
});
