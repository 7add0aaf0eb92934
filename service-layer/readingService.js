/**
 * @file Saves, lists, renames and deletes readings, each under its own key.
 */

import {randomUUID} from 'expo-crypto';
import {InputError} from '../almanac-layer/InputError';
import {normalizeLabel} from '../almanac-layer/text/nameText';
import {KIND_BY_PAYLOAD_TYPE, ReadingSchema} from './storage/recordSchemas';

const MAX_READING_COUNT = 1000;
export const READING_KINDS = [...new Set(Object.values(KIND_BY_PAYLOAD_TYPE))];

const KEY_PREFIX = 'reading:';

/** The key holds the creation time and the kind, so listing and filtering read no record. */
export const getReadingKey = ({createdAt, kind, id}) => `${KEY_PREFIX}${createdAt}/${kind}/${id}`;

export const getReadingKind = key => key.split('/')[1];

const getCreationTime = key => key.slice(KEY_PREFIX.length).split('/')[0];

const listSortedKeys = async ({listKeys}) => (await listKeys(KEY_PREFIX)).sort().reverse();

const serializeContent = ({profileId, lang, payload}) => JSON.stringify([profileId, lang, payload]);

const insertReading = async ({writeRecord}, existingKeys, reading) => {
    if (existingKeys.length >= MAX_READING_COUNT) {
        throw new InputError('tooManyReadings', {max: MAX_READING_COUNT});
    }
    await writeRecord(getReadingKey(reading), reading);
    return reading;
};

export const createReadingService = (store, clock) => ({
    /** Resolves to the keys of all readings, newest first. */
    listReadingKeys: () => store.runExclusive(listSortedKeys),

    loadReading: key => store.runExclusive(({requireRecord}) => requireRecord(key, ReadingSchema)),

    /**
     * Stores `draft`, `{label, profileId, lang, payload}`, and resolves to the reading. If the
     * newest reading of its kind has the same content, as after a double tap, resolves to that one.
     */
    saveReading: draft =>
        store.runExclusive(async operations => {
            const kind = KIND_BY_PAYLOAD_TYPE[draft.payload.type];
            const createdAt = clock.now().toISOString();
            const keys = await listSortedKeys(operations);
            // After the clock is set back, older readings have later creation times.
            const newestKey = keys.find(
                key => getReadingKind(key) === kind && getCreationTime(key) <= createdAt,
            );
            const newest =
                newestKey && (await operations.readRecord(newestKey, ReadingSchema)).data;

            if (newest && serializeContent(newest) === serializeContent(draft)) {
                return newest;
            }
            return insertReading(operations, keys, {
                ...draft,
                id: randomUUID(),
                kind,
                label: normalizeLabel(draft.label),
                createdAt,
            });
        }),

    /** Sets the trimmed `label`, or `defaultLabel` if it is empty, and resolves to the reading. */
    renameReading: (key, label, defaultLabel) =>
        store.runExclusive(({updateRecord}) =>
            updateRecord(key, ReadingSchema, {label: normalizeLabel(label) || defaultLabel}),
        ),

    deleteReading: key => store.runExclusive(({removeRecord}) => removeRecord(key)),

    /** Undoes deleteReading and resolves to `reading`. An existing record is left unchanged. */
    restoreReading: reading =>
        store.runExclusive(async operations => {
            const keys = await operations.listKeys(KEY_PREFIX);

            return keys.includes(getReadingKey(reading))
                ? reading
                : insertReading(operations, keys, reading);
        }),
});
