/**
 * @file Both languages have the same ids and placeholders, and every text is well formed.
 */

import {LANGUAGES, listPlaceholders, listTexts, removePlaceholders, RESOURCES} from './localeTexts';

test.each([
    ['en', 'am'],
    ['am', 'en'],
])('every id in %s is also in %s', (language, otherLanguage) => {
    const otherIds = new Set(listTexts(otherLanguage).map(({id}) => id));

    expect(listTexts(language).filter(({id}) => !otherIds.has(id))).toEqual([]);
});

test('every text has the same placeholders in both languages', () => {
    const getPlaceholdersById = language =>
        Object.fromEntries(listTexts(language).map(({id, text}) => [id, listPlaceholders(text)]));

    expect(getPlaceholdersById('am')).toEqual(getPlaceholdersById('en'));
});

describe.each(LANGUAGES)('in %s', language => {
    const rows = listTexts(language);

    test('every text is a non-empty string', () => {
        expect(rows.filter(({text}) => typeof text !== 'string' || text.trim() === '')).toEqual([]);
    });

    test('no text has a malformed placeholder', () => {
        expect(rows.filter(({text}) => /[{}]/.test(removePlaceholders(text)))).toEqual([]);
    });

    test('no text has a draft marker', () => {
        expect(rows.filter(({text}) => /\b(todo|tbd|fixme|lorem)\b/i.test(text))).toEqual([]);
    });

    test.each(['calendar', 'names', 'screens'])(
        'no other file overwrites a key of %s.json',
        fileName => {
            expect(RESOURCES[language]).toMatchObject(
                require(`../../interface-layer/locales/${language}/${fileName}.json`),
            );
        },
    );
});
