/**
 * @file One i18next instance for each language, with English as the fallback.
 */

import {getLocales} from 'expo-localization';
import {createInstance} from 'i18next';
import {LANGUAGES} from '../../service-layer/storage/recordSchemas';
import am from './am';
import en from './en';

/** Returns the first of the device's languages that the app has, or English. */
export const getSuggestedLanguage = () =>
    getLocales().find(({languageCode}) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';

export const getOtherLanguage = language => (language === 'am' ? 'en' : 'am');

export const createI18n = language => {
    const i18n = createInstance();

    i18n.init({
        lng: language,
        fallbackLng: 'en',
        resources: {en: {translation: en}, am: {translation: am}},
        initAsync: false,
        returnEmptyString: false,
        interpolation: {escapeValue: false},
    });
    return i18n;
};

const instancesByLanguage = {};

/** Returns the shared instance for `language`. An instance never changes its language. */
export const getI18n = language => {
    instancesByLanguage[language] ??= createI18n(language);
    return instancesByLanguage[language];
};
