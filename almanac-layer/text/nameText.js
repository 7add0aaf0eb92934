/**
 * @file Normalisation, length limits and script detection for names and labels.
 */

import {InputError} from '../InputError';

const MAX_NAME_LENGTH = 80;
const MAX_LABEL_LENGTH = 60;

/** A character decomposes into at most four code points, each of at most two UTF-16 code units. */
const MAX_CODE_UNITS_PER_CHARACTER = 8;

const ETHIOPIC_PATTERN = /[\u1200-\u139F\u2D80-\u2DDF\uAB00-\uAB2F\u{1E7E0}-\u{1E7FF}]/u;
const LATIN_PATTERN = /[A-Za-z]/;
const INVISIBLE_TEXT_PATTERN = /^[\s\p{Cf}]*$/u;

/** White space, zero-width space, dashes, and Latin or Ethiopic punctuation between words. */
const WORD_SEPARATOR_PATTERN = /[\s\u200B\p{Pd}−.,:;\u1360-\u1368]+/u;

/** Apostrophes of any shape, combining marks and zero-width format characters. */
const IGNORED_CHARACTER_PATTERN = /['`´‘’‛′ʹʻʼʽʾʿꞌ＇\p{M}\p{Cf}]/gu;

export const hasEthiopic = text => ETHIOPIC_PATTERN.test(text);

export const hasLatin = text => LATIN_PATTERN.test(text);

const normalizeText = (text, maxLength, errorCode) => {
    // Checked first, because NFC takes quadratic time on a long run of combining marks.
    if (text.length > MAX_CODE_UNITS_PER_CHARACTER * maxLength) {
        throw new InputError(errorCode, {max: maxLength});
    }
    const normalized = text.trim().replace(/\s+/g, ' ').normalize('NFC');

    if ([...normalized].length > maxLength) {
        throw new InputError(errorCode, {max: maxLength});
    }
    return INVISIBLE_TEXT_PATTERN.test(normalized) ? '' : normalized;
};

/** Returns `name` trimmed and in NFC. Throws InputError above MAX_NAME_LENGTH code points. */
export const normalizeName = name => normalizeText(name, MAX_NAME_LENGTH, 'nameTooLong');

/** Returns `label` trimmed and in NFC. Throws InputError above MAX_LABEL_LENGTH code points. */
export const normalizeLabel = label => normalizeText(label, MAX_LABEL_LENGTH, 'labelTooLong');

/** Returns the words of `name`, each as an array of the code points that a calculation reads. */
export const splitName = name =>
    normalizeName(name)
        .split(WORD_SEPARATOR_PATTERN)
        .map(word => [...word.replace(IGNORED_CHARACTER_PATTERN, '')])
        .filter(characters => characters.length > 0);
