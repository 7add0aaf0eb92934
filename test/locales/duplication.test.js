/**
 * @file No forecast or reading repeats another's sentences, word triples or opening.
 */

import {LANGUAGES, listTexts, splitSentences, splitWords} from './localeTexts';

const MAX_SHARED_TRIPLE_FRACTION = 0.4;
const MAX_OPENING_FRACTION = 0.02;

/** Returns the distinct runs of three consecutive words in `text`. */
const listTriples = text => {
    const words = splitWords(text);

    return [...new Set(words.slice(2).map((_, index) => words.slice(index, index + 3).join(' ')))];
};

const getOpening = text => splitWords(text).slice(0, 3).join(' ');

/** Returns a Map from each key in `listKeys(text)` to the ids of the rows that have it. */
const indexRows = (rows, listKeys) => {
    const idsByKey = new Map();

    for (const {id, text} of rows) {
        for (const key of listKeys(text)) {
            idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
        }
    }
    return idsByKey;
};

/** Returns `[key, ids]` for each key in `listKeys(text)` that more than `maxCount` rows have. */
const listFrequentKeys = (rows, listKeys, maxCount) =>
    [...indexRows(rows, listKeys)].filter(([, ids]) => ids.length > maxCount);

/** Returns `[id, otherId]` where `otherId` has over MAX_SHARED_TRIPLE_FRACTION of id's triples. */
const listSimilarPairs = rows => {
    const idsByTriple = indexRows(rows, listTriples);

    return rows.flatMap(({id, text}) => {
        const idLists = listTriples(text).map(triple => idsByTriple.get(triple));
        const getSharedFraction = otherId =>
            idLists.filter(ids => ids.includes(otherId)).length / idLists.length;

        return [...new Set(idLists.flat())]
            .filter(
                otherId =>
                    otherId !== id && getSharedFraction(otherId) > MAX_SHARED_TRIPLE_FRACTION,
            )
            .map(otherId => [id, otherId]);
    });
};

describe.each(LANGUAGES)('in %s', language => {
    const forecasts = listTexts(language, 'forecasts.');
    const readings = listTexts(language, 'readings.');

    test('no sentence occurs twice among the forecasts', () => {
        expect(listFrequentKeys(forecasts, splitSentences, 1)).toEqual([]);
    });

    test('no two readings are identical', () => {
        expect(listFrequentKeys(readings, text => [text], 1)).toEqual([]);
    });

    test('no two forecasts or readings share more than 40% of their word triples', () => {
        expect(listSimilarPairs([...forecasts, ...readings])).toEqual([]);
    });

    test('no three opening words start more than 2% of the forecasts', () => {
        const maxCount = MAX_OPENING_FRACTION * forecasts.length;

        expect(listFrequentKeys(forecasts, text => [getOpening(text)], maxCount)).toEqual([]);
    });
});

describe('the duplicate search', () => {
    test('finds a repeated sentence despite case and punctuation', () => {
        const rows = [
            {id: 'first', text: 'Rest early. Call home, today.'},
            {id: 'second', text: 'Call Home today! Walk there.'},
        ];

        expect(listFrequentKeys(rows, splitSentences, 1)).toEqual([
            ['call home today', ['first', 'second']],
        ]);
    });

    test('finds a short text that is contained in a long one', () => {
        const rows = [
            {id: 'short', text: 'Call an old friend.'},
            {id: 'long', text: 'Before the evening meal is ready, call an old friend and listen.'},
        ];

        expect(listSimilarPairs(rows)).toEqual([['short', 'long']]);
    });
});
