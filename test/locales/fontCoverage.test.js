/**
 * @file Every character of every text has a glyph in each font that can draw it.
 */

import {execFileSync} from 'node:child_process';

import {formatGeezNumeral} from '../../almanac-layer/calendar/geezNumerals';
import {hasEthiopic} from '../../almanac-layer/text/nameText';
import {FONTS} from '../../interface-layer/utils/constants';
import {listIntegers} from '../almanac-layer/referenceDates';
import {listEthiopicSyllables} from '../almanac-layer/text/ethiopicSyllables';
import {LANGUAGES, listTexts, removePlaceholders} from './localeTexts';

const FONT_DIRECTORIES = {
    heading: '@expo-google-fonts/baloo-2/700Bold',
    body: '@expo-google-fonts/poppins/400Regular',
    ethiopicHeading: '@expo-google-fonts/noto-sans-ethiopic/700Bold',
    ethiopicBody: '@expo-google-fonts/noto-sans-ethiopic/400Regular',
};

/** Characters that components put between texts or interpolate into them. */
const INTERFACE_CHARACTERS = '0123456789 ·–×=+%:/()';

const texts = LANGUAGES.flatMap(language => listTexts(language)).map(({text}) =>
    removePlaceholders(text),
);

/** Runs fontkit in a child process, because it is ESM-only and Jest runs CommonJS. */
const readFontCodePoints = role => {
    const scriptPath = require.resolve('./printFontCodePoints.mjs');
    const fontPath = require.resolve(`${FONT_DIRECTORIES[role]}/${FONTS[role]}.ttf`);

    return new Set(JSON.parse(execFileSync(process.execPath, [scriptPath, fontPath])));
};

const codePointsByRole = Object.fromEntries(
    Object.keys(FONTS).map(role => [role, readFontCodePoints(role)]),
);

/** Returns the characters of `strings` that the font of `role` has no glyph for. */
const listMissingCharacters = (role, strings) => {
    const characters = new Set(strings.join('').replaceAll('\n', ''));

    return [...characters].filter(
        character => !codePointsByRole[role].has(character.codePointAt(0)),
    );
};

test.each(Object.keys(FONTS))('the %s font covers the digits and separators', role => {
    expect(listMissingCharacters(role, [INTERFACE_CHARACTERS])).toEqual([]);
});

describe.each(['heading', 'body'])('the %s font', role => {
    test('covers every text that has no Ethiopic character', () => {
        expect(
            listMissingCharacters(
                role,
                texts.filter(text => !hasEthiopic(text)),
            ),
        ).toEqual([]);
    });

    test("does not cover Ge'ez", () => {
        expect(listMissingCharacters(role, ['ሰላም'])).toEqual(['ሰ', 'ላ', 'ም']);
    });
});

describe.each(['ethiopicHeading', 'ethiopicBody'])('the %s font', role => {
    // An English text is drawn in this font when it is joined with a Ge'ez name or numeral.
    test('covers every text in both languages', () => {
        expect(listMissingCharacters(role, texts)).toEqual([]);
    });

    test("covers the Ge'ez numerals", () => {
        expect(listMissingCharacters(role, listIntegers(1, 100).map(formatGeezNumeral))).toEqual(
            [],
        );
    });

    test('covers every Ethiopic syllable that a name can contain', () => {
        expect(listMissingCharacters(role, listEthiopicSyllables())).toEqual([]);
    });
});
