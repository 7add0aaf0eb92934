/**
 * @file Compatibility scores of two signs: an element base plus bundled per-pair offsets.
 */

import {getSignInfo, getSignPairKey} from '../zodiac/signs';
import offsetTable from './pairOffsets.json';

export const DIMENSIONS = ['emotional', 'communication', 'chemistry', 'stability'];

const ELEMENT_ORDER = ['fire', 'earth', 'air', 'water'];
const BASE_SCORES = {same: 80, complementary: 85, neutral: 60, opposing: 45};
const MIXED_PAIR_RELATIONS = {
    'fire-air': 'complementary',
    'earth-water': 'complementary',
    'fire-earth': 'neutral',
    'air-water': 'neutral',
    'fire-water': 'opposing',
    'earth-air': 'opposing',
};
const TIP_NUMBERS = [1, 2, 3];

/** Returns `{key, relation}`. The key, such as 'fire-air', is independent of argument order. */
export const getElementPair = (signA, signB) => {
    const key = [signA, signB]
        .map(sign => getSignInfo(sign).element)
        .sort((first, second) => ELEMENT_ORDER.indexOf(first) - ELEMENT_ORDER.indexOf(second))
        .join('-');

    return {key, relation: MIXED_PAIR_RELATIONS[key] ?? 'same'};
};

/** Returns both signs, a 0-100 score for each of DIMENSIONS, `overall` and `tipIds`. */
export const matchOf = (signA, signB) => {
    const {key, relation} = getElementPair(signA, signB);
    const scores = offsetTable.offsets[getSignPairKey(signA, signB)].map(offset =>
        Math.min(Math.max(BASE_SCORES[relation] + offset, 0), 100),
    );

    return {
        signA,
        signB,
        ...Object.fromEntries(DIMENSIONS.map((dimension, index) => [dimension, scores[index]])),
        overall: Math.round(scores.reduce((sum, score) => sum + score) / scores.length),
        tipIds: TIP_NUMBERS.map(number => `${key}.tips.${number}`),
    };
};

/** Returns '<strongest>-<weakest>' dimension of `match`, or 'even' if all scores are equal. */
export const getBalanceKey = match => {
    const ranking = [...DIMENSIONS].sort((first, second) => match[second] - match[first]);
    const strongest = ranking[0];
    const weakest = ranking.at(-1);

    return match[strongest] === match[weakest] ? 'even' : `${strongest}-${weakest}`;
};
