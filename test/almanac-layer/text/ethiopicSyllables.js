/**
 * @file The Ethiopic syllables in Node's Unicode data, independent of the app's tables.
 */

import {listIntegers} from '../referenceDates';

/** Unchanged from Unicode 14 to 17. */
export const ETHIOPIC_SYLLABLE_COUNT = 481;

/** The end of the Supplementary Multilingual Plane. Higher planes have no syllabaries. */
const MAX_CODE_POINT = 0x1ffff;

export const listEthiopicSyllables = () =>
    listIntegers(0, MAX_CODE_POINT)
        .map(codePoint => String.fromCodePoint(codePoint))
        .filter(character => /\p{Script=Ethiopic}/u.test(character) && /\p{L}/u.test(character));
