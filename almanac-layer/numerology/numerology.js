/**
 * @file The four Pythagorean numbers of a name and birth date, with every reduction step.
 */

import {splitDate} from '../calendar/civilDate';
import {InputError} from '../InputError';
import {transliterateName} from './transliteration';

export const POSITIONS = ['lifePath', 'expression', 'soulUrge', 'birthday'];

const MASTER_NUMBERS = [11, 22, 33];
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

export const isMasterNumber = number => MASTER_NUMBERS.includes(number);

export const isVowel = letter => 'aeiou'.includes(letter);

export const getLetterValue = letter => (ALPHABET.indexOf(letter) % 9) + 1;

export const splitDigits = number => [...String(number)].map(Number);

const sumNumbers = numbers => numbers.reduce((sum, number) => sum + number, 0);

/** Returns `number` and each digit sum down to one digit or a master number: [1992, 21, 3]. */
const listReductions = number =>
    number < 10 || isMasterNumber(number)
        ? [number]
        : [number, ...listReductions(sumNumbers(splitDigits(number)))];

const reduceTerms = terms => ({terms, reductions: listReductions(sumNumbers(terms))});

const getReducedValue = ({reductions}) => reductions.at(-1);

/** Like transliterateName, and throws InputError if no letter of `name` counts. */
export const parseNumerologyName = name => {
    const transliteration = transliterateName(name);

    if (transliteration.words.length === 0) {
        throw new InputError('nameHasNoLetters', {
            unknownCharacters: transliteration.unknownCharacters,
        });
    }
    return transliteration;
};

/** Returns the transliterated `words`, and `{terms, reductions}` for every sum in `sums`. */
export const calculateNumerologySteps = (name, birthDate) => {
    const {words} = parseNumerologyName(name);
    const letters = words.flat().flatMap(({latin}) => [...latin]);
    const parts = splitDate(birthDate);
    const month = reduceTerms([parts.month]);
    const birthday = reduceTerms([parts.day]);
    const year = reduceTerms([parts.year]);

    return {
        words,
        sums: {
            month,
            birthday,
            year,
            lifePath: reduceTerms([month, birthday, year].map(getReducedValue)),
            expression: reduceTerms(letters.map(getLetterValue)),
            soulUrge: reduceTerms(letters.filter(isVowel).map(getLetterValue)),
        },
    };
};

/** Returns the four numbers, `masters` and `translit`. `soulUrge` is 0 without a vowel. */
export const numerologyOf = (name, birthDate) => {
    const {words, sums} = calculateNumerologySteps(name, birthDate);
    const numbers = Object.fromEntries(
        POSITIONS.map(position => [position, getReducedValue(sums[position])]),
    );

    return {
        ...numbers,
        masters: MASTER_NUMBERS.filter(master => Object.values(numbers).includes(master)),
        translit: words.map(word => word.map(({latin}) => latin).join('')).join(' '),
    };
};
