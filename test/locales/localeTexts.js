/**
 * @file Each language's texts as flat `{id, text}` rows, and functions that tokenise a text.
 */

import am from '../../interface-layer/locales/am';
import en from '../../interface-layer/locales/en';

export const RESOURCES = {en, am};
export const LANGUAGES = Object.keys(RESOURCES);

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

const flattenResource = (node, path = []) =>
    typeof node === 'object' && node !== null
        ? Object.entries(node).flatMap(([key, child]) => flattenResource(child, [...path, key]))
        : [{id: path.join('.'), text: node}];

const TEXTS = {en: flattenResource(en), am: flattenResource(am)};

/** Returns the rows whose i18next key starts with `prefix`. Throws if there are none. */
export const listTexts = (language, prefix = '') => {
    const rows = TEXTS[language].filter(({id}) => id.startsWith(prefix));

    if (rows.length === 0) {
        throw new Error(`No text matches language=${language}, prefix=${prefix}`);
    }
    return rows;
};

/** Returns the distinct placeholder names of `text`, sorted. */
export const listPlaceholders = text =>
    [...new Set(Array.from(text.matchAll(PLACEHOLDER_PATTERN), ([, name]) => name))].sort();

export const removePlaceholders = text => text.replace(PLACEHOLDER_PATTERN, '');

/** Returns the words of `text` in lower case, without the punctuation between them. */
export const splitWords = text => text.toLowerCase().match(/[\p{L}\p{N}’'-]+/gu) ?? [];

/** Returns the sentences of `text`, each as its words joined by spaces. */
export const splitSentences = text =>
    text
        .split(/[.?!።]/)
        .map(sentence => splitWords(sentence).join(' '))
        .filter(sentence => sentence !== '');
