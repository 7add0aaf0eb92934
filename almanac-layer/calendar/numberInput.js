/**
 * @file Parses a typed non-negative integer, in Western digits or Ge'ez numerals.
 */

import {InputError} from '../InputError';
import {parseGeezNumeral} from './geezNumerals';

/** Throws InputError with the code `<field>Missing` or `<field>Invalid`. */
export const parseNumberField = (text, field) => {
    const compactText = text.normalize('NFKC').replace(/\s/g, '');

    if (compactText === '') {
        throw new InputError(`${field}Missing`);
    }
    const number = /^\d+$/.test(compactText) ? Number(compactText) : parseGeezNumeral(compactText);

    if (Number.isNaN(number)) {
        throw new InputError(`${field}Invalid`);
    }
    return number;
};
