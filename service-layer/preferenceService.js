/**
 * @file Loads and updates the settings record.
 */

import {SettingsSchema} from './storage/recordSchemas';
import {StorageError} from './storage/StorageError';

const SETTINGS_KEY = 'settings';
const DAMAGED_SETTINGS_KEY = 'damaged:settings';

const DEFAULT_SETTINGS = {
    lang: null,
    hasOnboarded: false,
    activeProfileId: null,
    pickedSign: null,
    reminderOn: false,
    reminderTime: '07:00',
    notifPermission: 'unknown',
};

/** An undecodable record proves an earlier launch, so it never restarts onboarding. */
const getSettings = ({data, errorCode}) =>
    data ?? {...DEFAULT_SETTINGS, hasOnboarded: Boolean(errorCode)};

export const createPreferenceService = store => ({
    /** Resolves to `{settings, errorCode}`; `settings` has the defaults if `errorCode` is set. */
    loadSettings: () =>
        store.runExclusive(async ({readRecord}) => {
            const record = await readRecord(SETTINGS_KEY, SettingsSchema);

            return {settings: getSettings(record), errorCode: record.errorCode};
        }),

    /** Merges `changes` into the stored settings and resolves to the result. */
    updateSettings: changes =>
        store.runExclusive(async ({readRecord, writeRecord}) => {
            const record = await readRecord(SETTINGS_KEY, SettingsSchema);

            if (record.errorCode === 'newerFormat') {
                throw new StorageError('newerFormat', SETTINGS_KEY);
            }
            if (record.errorCode === 'recordDamaged') {
                await writeRecord(DAMAGED_SETTINGS_KEY, record.text);
            }
            const settings = {...getSettings(record), ...changes};

            await writeRecord(SETTINGS_KEY, settings);
            return settings;
        }),
});
