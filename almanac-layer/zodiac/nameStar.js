/**
 * @file The traditional star by name: the letter values of two Ge'ez names, modulo twelve.
 */

import {InputError} from '../InputError';
import {hasLatin, splitName} from '../text/nameText';
import letterValueTable from './geezLetterValues.json';
import {SIGN_IDS} from './signs';

const getLetterValue = letter => {
    const row = letterValueTable.rows.find(({letters}) => letters.includes(letter));

    if (!row) {
        throw new InputError('letterHasNoValue', {letter});
    }
    return row.value;
};

/** Returns `{letters: [{letter, value}], total}`. Throws InputError unless `name` is Ge'ez. */
export const sumGeezName = name => {
    const characters = splitName(name).flat();

    if (characters.length === 0) {
        throw new InputError('nameHasNoLetters');
    }
    if (characters.some(hasLatin)) {
        throw new InputError('nameNotGeez');
    }
    const letters = characters.map(letter => ({letter, value: getLetterValue(letter)}));

    return {letters, total: letters.reduce((sum, {value}) => sum + value, 0)};
};

/** Returns the sign with every intermediate value. Remainder 1 is Aries and 0 is Pisces. */
export const calculateNameStar = (name, motherName) => {
    const nameSum = sumGeezName(name);
    const motherNameSum = sumGeezName(motherName);
    const total = nameSum.total + motherNameSum.total;
    const remainder = total % 12;

    return {nameSum, motherNameSum, total, remainder, sign: SIGN_IDS[(remainder + 11) % 12]};
};

export const nameStarOf = (name, motherName) => calculateNameStar(name, motherName).sign;
