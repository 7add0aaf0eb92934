/**
 * @file Amharic texts use the Ethiopic script, Western digits, the polite form of address and one
 * spelling for each word.
 */

import {listTexts, removePlaceholders, splitWords} from './localeTexts';

/** አንተ or አንቺ, with an optional preposition (full or contracted) and any suffixes. */
const GENDERED_PRONOUN_PATTERN = /^((የ|ለ|ከ|በ|ስለ|እንደ|ወደ)?አ|ያ|ላ|ካ|ባ|ስላ|እንዳ|ወዳ)ን[ተቺ][ንምስናውማኑ]*$/;

/** The letters of each string are pronounced alike. */
const HOMOPHONE_LETTER_GROUPS = [
    ['ሀሃሐሓኀኃኸኻ', 'ሁሑኁኹ', 'ሂሒኂኺ', 'ሄሔኄኼ', 'ህሕኅኽ', 'ሆሖኆኾ', 'ኋሗዃ'],
    ['ሰሠ', 'ሱሡ', 'ሲሢ', 'ሳሣ', 'ሴሤ', 'ስሥ', 'ሶሦ', 'ሷሧ'],
    ['አኣዐዓ', 'ኡዑ', 'ኢዒ', 'ኤዔ', 'እዕ', 'ኦዖ'],
    ['ጸፀ', 'ጹፁ', 'ጺፂ', 'ጻፃ', 'ጼፄ', 'ጽፅ', 'ጾፆ'],
].flat();

/** Different words that are pronounced alike, in code point order. */
const TRUE_HOMOPHONES = [
    ['አ', 'ዓ'], // Initials in the era abbreviations እ.ኤ.አ. and ዓ.ም.
    ['አመታት', 'ዓመታት'], // "way of kicking" and "years"
    ['እንሥራ', 'እንስራ'], // "let us work" and "water jar"
];

const rows = listTexts('am');

const foldLetter = letter =>
    HOMOPHONE_LETTER_GROUPS.find(group => group.includes(letter))?.[0] ?? letter;

/** Returns each sorted group of distinct `words` that differ only in homophone letters. */
const listSpellingVariants = words => {
    const spellingsByFoldedWord = new Map();

    for (const word of [...new Set(words)].sort()) {
        const foldedWord = Array.from(word, foldLetter).join('');
        const spellings = spellingsByFoldedWord.get(foldedWord) ?? [];

        spellingsByFoldedWord.set(foldedWord, [...spellings, word]);
    }
    return [...spellingsByFoldedWord.values()].filter(spellings => spellings.length > 1);
};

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

test('no two spellings fold to the same word, except the true homophones', () => {
    const words = rows.flatMap(({text}) => splitWords(text));

    expect(TRUE_HOMOPHONES).toEqual(expect.arrayContaining(listSpellingVariants(words)));
});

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
