/**
 * @file Each row of the offset table is the sum of an aspect, a modality and two element weights.
 */

import {isDeepStrictEqual} from 'node:util';

import offsetTable from '../../../almanac-layer/match/pairOffsets.json';
import {getSignIndex, getSignInfo} from '../../../almanac-layer/zodiac/signs';
import {expectEveryRow} from '../assertions';

/** The aspect between two signs, indexed by their distance around the zodiac. */
const ASPECTS = [
    'conjunction',
    'semisextile',
    'sextile',
    'square',
    'trine',
    'quincunx',
    'opposition',
];

// Every weight is [emotional, communication, chemistry, stability].
const ASPECT_WEIGHTS = {
    conjunction: [4, 5, 1, -1],
    semisextile: [-2, -1, -4, 1],
    sextile: [2, 6, 0, 2],
    square: [-4, -5, 6, -3],
    trine: [6, 3, 3, 4],
    quincunx: [-3, -4, 2, -4],
    opposition: [-1, -3, 7, 0],
};
const MODALITY_WEIGHTS = {
    'cardinal-cardinal': [-1, -2, 2, -2],
    'cardinal-fixed': [0, -1, 1, 2],
    'cardinal-mutable': [1, 2, 0, -1],
    'fixed-fixed': [1, -3, 1, 4],
    'fixed-mutable': [1, 0, -1, 1],
    'mutable-mutable': [1, 3, 0, -4],
};
const ELEMENT_WEIGHTS = {
    water: [3, 0, 0, 0],
    air: [0, 3, 0, 0],
    fire: [0, 0, 3, 0],
    earth: [0, 0, 0, 3],
};

const rows = Object.entries(offsetTable.offsets);

const getAspect = (signA, signB) => {
    const distance = Math.abs(getSignIndex(signA) - getSignIndex(signB));

    return ASPECTS[Math.min(distance, 12 - distance)];
};

const addVectors = (first, second) => first.map((value, index) => value + second[index]);

const sumWeights = (signA, signB) => {
    const infoA = getSignInfo(signA);
    const infoB = getSignInfo(signB);

    return [
        ASPECT_WEIGHTS[getAspect(signA, signB)],
        MODALITY_WEIGHTS[[infoA.modality, infoB.modality].sort().join('-')],
        ELEMENT_WEIGHTS[infoA.element],
        ELEMENT_WEIGHTS[infoB.element],
    ].reduce(addVectors);
};

test('each of the 78 rows is the sum of its weights', () => {
    expectEveryRow(rows, {rowCount: 78}, ([key, offsets]) =>
        isDeepStrictEqual(offsets, sumWeights(...key.split('-'))),
    );
});

test('every offset is within -15 to 15', () => {
    expectEveryRow(rows, {rowCount: 78}, ([, offsets]) =>
        offsets.every(offset => Math.abs(offset) <= 15),
    );
});
