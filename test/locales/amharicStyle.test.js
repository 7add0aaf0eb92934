/**
 * @file Amharic texts use the Ethiopic script, Western digits and the polite form of address.
 */

import {listTexts, removePlaceholders, splitWords} from './localeTexts';

/** አንተ or አንቺ, with an optional preposition (full or contracted) and any suffixes. */
const GENDERED_PRONOUN_PATTERN = /^((የ|ለ|ከ|በ|ስለ|እንደ|ወደ)?አ|ያ|ላ|ካ|ባ|ስላ|እንዳ|ወዳ)ን[ተቺ][ንምስናውማኑ]*$/;

const rows = listTexts('am');

const hasGenderedPronoun = text =>
    splitWords(text).some(word => GENDERED_PRONOUN_PATTERN.test(word));

test.each([
    ['Latin letters outside placeholders', /\p{Script=Latin}/u],
    ["Ge'ez numerals", /[፩-፼]/],
    ['the word separator ፡', /፡/],
])('no text has %s', (description, pattern) => {
    expect(rows.filter(({text}) => pattern.test(removePlaceholders(text)))).toEqual([]);
});

test.each(['forecasts.', 'readings.'])(
    'no text under %s has a Latin full stop or comma',
    prefix => {
        expect(listTexts('am', prefix).filter(({text}) => /[.,](?!\d)/.test(text))).toEqual([]);
    },
);

describe('gendered pronouns', () => {
    test('are in no text', () => {
        expect(rows.filter(({text}) => hasGenderedPronoun(text))).toEqual([]);
    });

    test.each(['አንተ', 'አንቺ', 'አንተን', 'የአንቺ', 'ያንተ', 'ላንቺም'])('include the form %s', word => {
        expect(hasGenderedPronoun(`ዛሬ ${word}።`)).toBe(true);
    });

    test.each(['እርስዎ', 'እናንተ', 'ትናንት'])('exclude the word %s', word => {
        expect(hasGenderedPronoun(`ዛሬ ${word}።`)).toBe(false);
    });
});
