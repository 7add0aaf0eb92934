/**
 * @file Normalisation, length limits, word splitting and script detection of names.
 */

import fc from 'fast-check';

import {
    hasEthiopic,
    hasLatin,
    normalizeLabel,
    normalizeName,
    splitName,
} from '../../../almanac-layer/text/nameText';
import {assertProperty, expectEveryRow, expectInputError} from '../assertions';
import {ETHIOPIC_SYLLABLE_COUNT, listEthiopicSyllables} from './ethiopicSyllables';

afterEach(() => jest.restoreAllMocks());

describe('normalizeName', () => {
    test('trims and collapses white space', () => {
        expect(normalizeName('  Lena \t\n Moor ')).toBe('Lena Moor');
    });

    test('composes combining marks', () => {
        expect(normalizeName('Jose\u0301')).toBe('Jos\u00E9');
    });

    test.each([
        ['no characters', ''],
        ['spaces only', '   '],
        ['zero-width characters only', '\u200B \u200D'],
    ])('returns an empty string for %s', (description, name) => {
        expect(normalizeName(name)).toBe('');
    });

    test('is idempotent', () => {
        assertProperty(fc.string({unit: 'binary'}), name => {
            expect(normalizeName(normalizeName(name))).toBe(normalizeName(name));
        });
    });
});

describe.each([
    ['name', normalizeName, 80, 'nameTooLong'],
    ['label', normalizeLabel, 60, 'labelTooLong'],
])('the length limit of a %s', (field, normalizeText, max, code) => {
    test(`accepts ${max} characters`, () => {
        expect(normalizeText(` ${'a'.repeat(max)} `)).toBe('a'.repeat(max));
    });

    test(`rejects ${max + 1} characters`, () => {
        expectInputError(() => normalizeText('a'.repeat(max + 1)), code, {max});
    });

    test('counts a surrogate pair as one character', () => {
        expect(normalizeText('😀'.repeat(max))).toBe('😀'.repeat(max));
    });

    test('counts a letter that decomposes into four code points as one character', () => {
        const text = '\u1F82'.repeat(max);

        expect(normalizeText(text.normalize('NFD'))).toBe(text);
    });

    test.each([
        ['letters', 'a'.repeat(100000)],
        ['spaces between two letters', `a${' '.repeat(100000)}b`],
    ])('rejects 100,000 %s', (description, text) => {
        expectInputError(() => normalizeText(text), code, {max});
    });

    // Unicode normalisation takes quadratic time on a run of unordered combining marks.
    test('rejects 100,000 combining marks without normalising them', () => {
        const normalizeSpy = jest.spyOn(String.prototype, 'normalize');

        expectInputError(() => normalizeText(`a${'\u0301\u0323'.repeat(50000)}`), code, {max});
        expect(normalizeSpy).not.toHaveBeenCalled();
    });
});

describe('splitName', () => {
    test.each([...' -‐–—.,፡።፣፤\u00A0\u200B'])('splits words at %j', separator => {
        expect(splitName(`Al${separator}ሐና${separator}`)).toEqual([[...'Al'], [...'ሐና']]);
    });

    test.each([..."'’‘`´ʼʻ′\u200C\u200D\u00AD\u135F"])('removes %j from a word', character => {
        expect(splitName(`O${character}Neil`)).toEqual([[...'ONeil']]);
    });

    test('keeps a surrogate pair as one element', () => {
        expect(splitName('A😀')).toEqual([['A', '😀']]);
    });
});

describe('script detection', () => {
    test.each([
        ['Lena', {ethiopic: false, latin: true}],
        ['ሰላም', {ethiopic: true, latin: false}],
        ['Lena ሰላም', {ethiopic: true, latin: true}],
        ['፳፻፲፮', {ethiopic: true, latin: false}],
        ['2016 😀', {ethiopic: false, latin: false}],
    ])('classifies %j as %j', (text, expected) => {
        expect({ethiopic: hasEthiopic(text), latin: hasLatin(text)}).toEqual(expected);
    });

    test('detects every Ethiopic syllable in Unicode', () => {
        expectEveryRow(listEthiopicSyllables(), {rowCount: ETHIOPIC_SYLLABLE_COUNT}, hasEthiopic);
    });
});
