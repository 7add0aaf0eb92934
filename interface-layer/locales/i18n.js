/**
 * @file Creates the i18next instance, with both languages bundled and English as the fallback.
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
