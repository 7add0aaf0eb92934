/**
 * @file Conversion of Latin, Ge'ez and mixed names to the letters a to z.
 */

import fc from 'fast-check';

import {transliterateName} from '../../../almanac-layer/numerology/transliteration';
import {assertProperty, expectEveryRow} from '../assertions';
import {ETHIOPIC_SYLLABLE_COUNT, listEthiopicSyllables} from '../text/ethiopicSyllables';

/** Returns `{spelling, unknownCharacters}`, with the words of `spelling` separated by spaces. */
const spellName = name => {
    const {words, unknownCharacters} = transliterateName(name);
    const spelling = words.map(word => word.map(({latin}) => latin).join('')).join(' ');

    return {spelling, unknownCharacters};
};

test('returns each word as its source characters with their Latin spellings', () => {
    expect(transliterateName('ሰላም É').words).toEqual([
        [
            {source: 'ሰ', latin: 'se'},
            {source: 'ላ', latin: 'la'},
            {source: 'ም', latin: 'm'},
        ],
        [{source: 'É', latin: 'e'}],
    ]);
});

describe("Ge'ez names", () => {
    test.each([
        ['ሰ', 'se'],
        ['ሱ', 'su'],
        ['ስ', 's'],
        ['ሰላም', 'selam'],
        ['አበበ', 'abebe'],
        ['ሐና', 'hana'],
    ])('%s is %j', (name, spelling) => {
        expect(spellName(name)).toEqual({spelling, unknownCharacters: []});
    });

    test('the first-order gutturals have the vowel a', () => {
        expect(spellName('ሀ ሐ ኀ አ ዐ').spelling).toBe('ha ha ha a a');
    });

    test('every Ethiopic syllable in Unicode has a spelling', () => {
        expectEveryRow(listEthiopicSyllables(), {rowCount: ETHIOPIC_SYLLABLE_COUNT}, syllable =>
            /^[a-z]+$/.test(spellName(syllable).spelling),
        );
    });
});

describe('characters that raise no warning', () => {
    test.each([
        ['upper case', 'JOSE', 'jose'],
        ['a precomposed accent', 'Jos\u00E9', 'jose'],
        ['a combining accent', 'Jose\u0301', 'jose'],
        ['two accents on one letter', 'Nguyễn', 'nguyen'],
        ['letters without a decomposition', 'ß ø ł æ', 'ss o l ae'],
        ['capitals without a decomposition', 'ẞ Ø Ł Æ', 'ss o l ae'],
        ['dotted and dotless i', 'İlkay Işık', 'ilkay isik'],
        ['surrounding spaces', ' jose ', 'jose'],
        ['an apostrophe and a hyphen', 'O’Neil-Smith', 'oneil smith'],
        ['Ethiopic punctuation', 'ሰላም፡አበበ።', 'selam abebe'],
        ['an Ethiopic combining mark', 'አበ\u135Fበ', 'abebe'],
        ['a zero-width joiner', 'A\u200Dna', 'ana'],
        ['mixed scripts', 'ሰላም Moor', 'selam moor'],
    ])('%s', (description, name, spelling) => {
        expect(spellName(name)).toEqual({spelling, unknownCharacters: []});
    });
});

describe('unknown characters', () => {
    test.each(['😀', '7', '፯', 'Ж', '明', '@', '™'])('%s is reported and skipped', character => {
        expect(spellName(`Ana${character}`)).toEqual({
            spelling: 'ana',
            unknownCharacters: [character],
        });
    });

    test('a repeated one is reported once', () => {
        expect(spellName('😀Ana7😀').unknownCharacters).toEqual(['😀', '7']);
    });

    test('a word that has no other characters is omitted', () => {
        expect(spellName('Ana 77 Moor').spelling).toBe('ana moor');
    });
});

test('returns only the letters a to z for any string', () => {
    assertProperty(fc.string({unit: 'grapheme'}), name => {
        expect(spellName(name).spelling).toMatch(/^[a-z ]*$/);
    });
});
