/**
 * @file Converts a Latin, Ge'ez or mixed name to the letters a to z.
 */

import {splitName} from '../text/nameText';
import syllableTable from './geezSyllables.json';

/** Latin letters that Unicode does not decompose into a base letter and a combining mark. */
const LETTER_SUBSTITUTIONS = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ħ: 'h',
    ı: 'i',
    ŧ: 't',
    ŋ: 'n',
    ə: 'e',
    ǝ: 'e',
    ɛ: 'e',
    ɔ: 'o',
    ɓ: 'b',
    ɗ: 'd',
    ƙ: 'k',
};

/** Returns the a-z spelling of one code point, or undefined if it has none. */
const transliterateCharacter = character => {
    if (character in syllableTable.syllables) {
        return syllableTable.syllables[character];
    }
    const baseLetters = character.normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '');
    const latin = LETTER_SUBSTITUTIONS[baseLetters] ?? baseLetters;

    // The letter check rejects symbols that decompose into letters, such as the trademark sign.
    return /\p{L}/u.test(character) && /^[a-z]+$/.test(latin) ? latin : undefined;
};

/** Returns `{words: [[{source, latin}]], unknownCharacters}`, the latter without duplicates. */
export const transliterateName = name => {
    const words = splitName(name).map(characters =>
        characters.map(source => ({source, latin: transliterateCharacter(source)})),
    );
    const unknownSyllables = words.flat().filter(({latin}) => !latin);

    return {
        words: words.map(word => word.filter(({latin}) => latin)).filter(word => word.length > 0),
        unknownCharacters: [...new Set(unknownSyllables.map(({source}) => source))],
    };
};
