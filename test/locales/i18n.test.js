/**
 * @file The i18next instance: language suggestion, English fallback, and written dates and times.
 */

import {getLocales} from 'expo-localization';

import {createI18n, getSuggestedLanguage} from '../../interface-layer/locales/i18n';
import {createDateFormat} from '../../interface-layer/utils/dateFormat';

jest.mock('expo-localization', () => ({getLocales: jest.fn()}));

test.each([
    [['am', 'en'], 'am'],
    [['en', 'am'], 'en'],
    [['fr', 'am'], 'am'],
    [['fr'], 'en'],
])('the device languages %j suggest %s', (languageCodes, expected) => {
    getLocales.mockReturnValue(languageCodes.map(languageCode => ({languageCode})));

    expect(getSuggestedLanguage()).toBe(expected);
});

describe('an Amharic instance', () => {
    test('returns the Amharic text', () => {
        expect(createI18n('am').t('tabs.today')).toBe('ዛሬ');
    });

    test('falls back to English for a missing text', () => {
        const i18n = createI18n('am');

        i18n.addResource('en', 'translation', 'missingInAmharic', 'English text');

        expect(i18n.t('missingInAmharic')).toBe('English text');
    });

    test('falls back to English for an empty text', () => {
        const i18n = createI18n('am');

        i18n.addResource('en', 'translation', 'emptyInAmharic', 'English text');
        i18n.addResource('am', 'translation', 'emptyInAmharic', '');

        expect(i18n.t('emptyInAmharic')).toBe('English text');
    });
});

test.each([
    ['en', 'gregorian', '12 September 2023'],
    ['en', 'ethiopian', '1 Meskerem 2016'],
    ['am', 'gregorian', 'ሴፕቴምበር 12 ቀን 2023 እ.ኤ.አ.'],
    ['am', 'ethiopian', 'መስከረም 1 ቀን 2016 ዓ.ም.'],
])('%s writes the %s date of 2023-09-12 as %s', (language, calendar, expected) => {
    expect(createDateFormat(language).formatLongDate('2023-09-12', calendar)).toBe(expected);
});

test.each([
    ['en', '1:00 in the morning'],
    ['am', 'ጠዋት 1:00'],
])('%s writes 07:00 on the Ethiopian clock as %s', (language, expected) => {
    expect(createDateFormat(language).formatEthiopianTime('07:00')).toBe(expected);
});
