/**
 * @file Word and sentence counts of the forecasts and readings.
 */

import {SIGN_IDS} from '../../almanac-layer/zodiac/signs';
import {expectEveryRow} from '../almanac-layer/assertions';
import {LANGUAGES, listTexts, splitSentences, splitWords} from './localeTexts';

const listMatchingTexts = (language, idPattern) =>
    listTexts(language).filter(({id}) => idPattern.test(id));

const expectWordCountsWithin = (rows, {rowCount, min, max}) => {
    const wordCounts = rows.map(({id, text}) => ({id, wordCount: splitWords(text).length}));

    expectEveryRow(wordCounts, {rowCount}, ({wordCount}) => wordCount >= min && wordCount <= max);
};

describe('English word counts', () => {
    test.each([
        [144, 'headlines', 1, 10, /^forecasts\.day\.headline\./],
        [576, 'day forecasts', 25, 40, /^forecasts\.day\.(?!headline)/],
        [288, 'week forecasts', 35, 50, /^forecasts\.week\./],
        [96, 'month forecasts', 45, 60, /^forecasts\.month\./],
        [96, 'year forecasts', 55, 75, /^forecasts\.year\./],
        [47, 'numerology meanings', 90, 140, /^readings\.numerology\..*\.text$/],
    ])('the %d %s have %d to %d words each', (rowCount, description, min, max, idPattern) => {
        expectWordCountsWithin(listMatchingTexts('en', idPattern), {rowCount, min, max});
    });

    test('the 12 traditional readings have 120 to 180 words each, over all sections', () => {
        const readings = SIGN_IDS.map(sign => {
            const sections = listTexts('en', `readings.traditionalStars.${sign}.`);

            return {id: sign, text: sections.map(({text}) => text).join(' ')};
        });

        expectWordCountsWithin(readings, {rowCount: 12, min: 120, max: 180});
    });
});

describe.each(LANGUAGES)('sentence counts in %s', language => {
    test.each([
        [93, 'sky guidance texts', 2, /^readings\.sky\./],
        [47, 'numerology summaries', 1, /^readings\.numerology\..*\.summary$/],
        [13, 'match balance notes', 1, /^readings\.match\.balance\./],
    ])(
        'the %d %s have a sentence count of %d',
        (rowCount, description, sentenceCount, idPattern) => {
            expectEveryRow(
                listMatchingTexts(language, idPattern),
                {rowCount},
                ({text}) => splitSentences(text).length === sentenceCount,
            );
        },
    );
});
