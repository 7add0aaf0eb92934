/**
 * @file Match scores, element relations, tips and the strongest and weakest dimension.
 */

import {isDeepStrictEqual} from 'node:util';

import {
    DIMENSIONS,
    getBalanceKey,
    getElementPair,
    matchOf,
} from '../../../almanac-layer/match/match';
import {expectEveryRow} from '../assertions';
import {SIGN_PAIRS} from '../zodiac/signPairs';

const BASE_SCORES = {same: 80, complementary: 85, neutral: 60, opposing: 45};

const listScores = match => DIMENSIONS.map(dimension => match[dimension]);

const createScores = ([emotional, communication, chemistry, stability]) => ({
    emotional,
    communication,
    chemistry,
    stability,
});

test.each([
    ['aries', 'leo', 'fire-fire', 'same'],
    ['taurus', 'virgo', 'earth-earth', 'same'],
    ['gemini', 'libra', 'air-air', 'same'],
    ['cancer', 'pisces', 'water-water', 'same'],
    ['gemini', 'leo', 'fire-air', 'complementary'],
    ['cancer', 'virgo', 'earth-water', 'complementary'],
    ['taurus', 'leo', 'fire-earth', 'neutral'],
    ['cancer', 'libra', 'air-water', 'neutral'],
    ['cancer', 'leo', 'fire-water', 'opposing'],
    ['gemini', 'virgo', 'earth-air', 'opposing'],
])('getElementPair(%s, %s) is %s, %s', (signA, signB, key, relation) => {
    expect(getElementPair(signA, signB)).toEqual({key, relation});
});

describe('matchOf', () => {
    test.each([
        ['the same element', 'leo', 'sagittarius', [87, 83, 88, 85], 86],
        ['complementary elements', 'aries', 'gemini', [88, 96, 88, 86], 90],
        ['neutral elements', 'aries', 'taurus', [58, 58, 60, 66], 61],
        ['opposing elements', 'cancer', 'aries', [43, 38, 56, 40], 44],
    ])(
        'returns the exact scores for %s: %s and %s',
        (description, signA, signB, scores, overall) => {
            expect(matchOf(signA, signB)).toEqual({
                signA,
                signB,
                ...createScores(scores),
                overall,
                tipIds: expect.any(Array),
            });
        },
    );

    test('is symmetric for all 144 pairs', () => {
        expectEveryRow(SIGN_PAIRS, {rowCount: 144}, ([signA, signB]) =>
            isDeepStrictEqual(matchOf(signA, signB), {...matchOf(signB, signA), signA, signB}),
        );
    });

    test('returns integer scores within 15 of their base for all 144 pairs', () => {
        expectEveryRow(SIGN_PAIRS, {rowCount: 144}, pair => {
            const baseScore = BASE_SCORES[getElementPair(...pair).relation];

            return listScores(matchOf(...pair)).every(
                score => Number.isInteger(score) && Math.abs(score - baseScore) <= 15,
            );
        });
    });

    test('returns the rounded mean as the overall score for all 144 pairs', () => {
        expectEveryRow(SIGN_PAIRS, {rowCount: 144}, pair => {
            const {emotional, communication, chemistry, stability, overall} = matchOf(...pair);

            return overall === Math.round((emotional + communication + chemistry + stability) / 4);
        });
    });

    test('returns the three tips of the element pair', () => {
        expect(matchOf('gemini', 'leo').tipIds).toEqual([
            'fire-air.tips.1',
            'fire-air.tips.2',
            'fire-air.tips.3',
        ]);
    });

    test('returns 10 distinct sets of tips', () => {
        expect(new Set(SIGN_PAIRS.map(pair => matchOf(...pair).tipIds.join())).size).toBe(10);
    });

    test('rejects an unknown sign', () => {
        expect(() => matchOf('leo', 'ophiuchus')).toThrow('Unknown sign');
    });
});

test.each([
    [[90, 70, 80, 60], 'emotional-stability'],
    [[70, 60, 90, 80], 'chemistry-communication'],
    [[60, 60, 80, 80], 'chemistry-communication'],
    [[70, 70, 70, 70], 'even'],
])('getBalanceKey of the scores %j is %s', (scores, expected) => {
    expect(getBalanceKey(createScores(scores))).toBe(expected);
});
