/**
 * @file The four numbers, their reduction steps and rejected names.
 */

import fc from 'fast-check';

import {catchInputError} from '../../../almanac-layer/InputError';
import {
    calculateNumerologySteps,
    getLetterValue,
    isVowel,
    numerologyOf,
    parseNumerologyName,
} from '../../../almanac-layer/numerology/numerology';
import {assertProperty, expectInputError} from '../assertions';
import {dateArbitrary} from '../referenceDates';
import {listEthiopicSyllables} from '../text/ethiopicSyllables';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const ALLOWED_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 11, 22, 33];
const BIRTH_DATE = '1990-04-05';

describe('letters', () => {
    test('a to z have the values 1 to 9 cyclically', () => {
        expect(ALPHABET.map(getLetterValue).join('')).toBe('12345678912345678912345678');
    });

    test('the vowels exclude y', () => {
        expect(ALPHABET.filter(isVowel)).toEqual(['a', 'e', 'i', 'o', 'u']);
    });
});

test('numerologyOf returns the four numbers, the master numbers and the transliteration', () => {
    expect(numerologyOf('ANA', '1992-11-29')).toEqual({
        lifePath: 7,
        expression: 7,
        soulUrge: 2,
        birthday: 11,
        masters: [11],
        translit: 'ana',
    });
});

describe('Life Path', () => {
    test.each([
        ['1990-04-05', 1],
        ['1992-11-29', 7],
        ['2000-04-05', 11],
        ['2009-12-08', 22],
        ['2009-11-11', 33],
    ])('of %s is %d', (birthDate, expected) => {
        expect(numerologyOf('Ana', birthDate).lifePath).toBe(expected);
    });

    // A digit sum preserves a number's remainder modulo 9.
    test('is congruent to YYYYMMDD modulo 9', () => {
        assertProperty(dateArbitrary, birthDate => {
            expect(numerologyOf('Ana', birthDate).lifePath % 9).toBe(
                Number(birthDate.replaceAll('-', '')) % 9,
            );
        });
    });
});

test.each([
    ['1990-01-09', 9],
    ['1990-01-10', 1],
    ['1990-01-11', 11],
    ['1990-01-19', 1],
    ['1990-01-22', 22],
    ['1990-01-29', 11],
    ['1990-01-31', 4],
])('the Birthday number of %s is %d', (birthDate, expected) => {
    expect(numerologyOf('Ana', birthDate).birthday).toBe(expected);
});

describe('Expression', () => {
    test.each([
        ['ANA', 7],
        ['MARY', 3],
        ['Bi', 11],
        ['Rid', 22],
        ['Rori', 33],
    ])('of %s is %d', (name, expected) => {
        expect(numerologyOf(name, BIRTH_DATE).expression).toBe(expected);
    });

    test('sums the whole name before reducing', () => {
        // 7 + 15 is 22. Reducing each word first would give 7 + 6, and so 4.
        expect(numerologyOf('Ana Abebe', BIRTH_DATE).expression).toBe(22);
    });
});

describe('Soul Urge', () => {
    test.each([
        ['ANA', 2],
        ['MARY', 1],
        ['Jose', 11],
        ['Lena Moor', 9],
    ])('of %s is %d', (name, expected) => {
        expect(numerologyOf(name, BIRTH_DATE).soulUrge).toBe(expected);
    });

    test.each(['Lynn', 'ፍቅር'])('is 0 for %s, which has no vowel', name => {
        expect(numerologyOf(name, BIRTH_DATE).soulUrge).toBe(0);
    });
});

describe('masters', () => {
    test('is empty without a master number', () => {
        expect(numerologyOf('Ana', BIRTH_DATE).masters).toEqual([]);
    });

    test('lists each master number once, in ascending order', () => {
        expect(numerologyOf('Jose', '2009-11-11')).toMatchObject({
            lifePath: 33,
            soulUrge: 11,
            birthday: 11,
            masters: [11, 33],
        });
    });
});

describe('spellings', () => {
    test.each([
        ['Jos\u00E9', 'jose'],
        ['Jose\u0301', 'jose'],
        ['JOSE', 'jose'],
        [' jose ', 'jose'],
        ['ሰላም', 'selam'],
        ['ሰላም፡አበበ።', 'selam abebe'],
    ])('%j has the result of %j', (name, translit) => {
        expect(numerologyOf(name, BIRTH_DATE)).toEqual({
            ...numerologyOf(translit, BIRTH_DATE),
            translit,
        });
    });

    test('ትዕግስት and Tigist have different numbers', () => {
        expect(numerologyOf('ትዕግስት', BIRTH_DATE).expression).not.toBe(
            numerologyOf('Tigist', BIRTH_DATE).expression,
        );
    });
});

test('calculateNumerologySteps returns the terms and reductions of every sum', () => {
    expect(calculateNumerologySteps('ሰላም', '1992-11-29').sums).toEqual({
        month: {terms: [11], reductions: [11]},
        birthday: {terms: [29], reductions: [29, 11]},
        year: {terms: [1992], reductions: [1992, 21, 3]},
        lifePath: {terms: [11, 11, 3], reductions: [25, 7]},
        expression: {terms: [1, 5, 3, 1, 4], reductions: [14, 5]},
        soulUrge: {terms: [5, 1], reductions: [6]},
    });
});

describe('invalid input', () => {
    test.each(['', '   ', '-’', '።', '1990', '😀'])('rejects %j, which has no letters', name => {
        expectInputError(() => numerologyOf(name, BIRTH_DATE), 'nameHasNoLetters');
    });

    test('reports the unknown characters of a name that has no letters', () => {
        expectInputError(() => parseNumerologyName('李明'), 'nameHasNoLetters', {
            unknownCharacters: ['李', '明'],
        });
    });

    test.each([81, 100000])('rejects a name of %d characters', length => {
        expectInputError(() => numerologyOf('a'.repeat(length), BIRTH_DATE), 'nameTooLong');
    });

    test('rejects an impossible birth date', () => {
        expectInputError(() => numerologyOf('Ana', '1990-02-31'), 'dayOutOfRange');
    });

    test.each([
        ['ASCII characters', 'binary-ascii'],
        ['code points', 'binary'],
        ['graphemes', 'grapheme'],
        ['UTF-16 code units', fc.nat(0xffff).map(codeUnit => String.fromCharCode(codeUnit))],
        ['Ethiopic syllables', fc.constantFrom(...listEthiopicSyllables())],
    ])('any string of %s has allowed numbers or a stated refusal', (description, unit) => {
        const nameArbitrary = fc.string({unit, maxLength: 100, size: 'max'});

        assertProperty(nameArbitrary, dateArbitrary, (name, birthDate) => {
            const {value: result, error} = catchInputError(() => numerologyOf(name, birthDate));

            if (error) {
                expect(['nameHasNoLetters', 'nameTooLong']).toContain(error.code);
            } else {
                expect(ALLOWED_NUMBERS).toContain(result.lifePath);
                expect(ALLOWED_NUMBERS).toContain(result.expression);
                expect([0, ...ALLOWED_NUMBERS]).toContain(result.soulUrge);
                expect(ALLOWED_NUMBERS).toContain(result.birthday);
            }
        });
    });
});
