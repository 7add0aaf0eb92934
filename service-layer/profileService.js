/**
 * @file Loads, saves and deletes profiles, each under its own key.
 */

import {randomUUID} from 'expo-crypto';
import {InputError} from '../almanac-layer/InputError';
import {getLocalDate} from './localTime';
import {parseProfileInput} from './profileInput';
import {ProfileSchema} from './storage/recordSchemas';

const MAX_PROFILE_COUNT = 50;
const KEY_PREFIX = 'profile:';

/** Throws InputError if `profileCount` profiles leave no room for another. */
export const assertProfileCapacity = profileCount => {
    if (profileCount >= MAX_PROFILE_COUNT) {
        throw new InputError('tooManyProfiles', {max: MAX_PROFILE_COUNT});
    }
};

/** Returns the profile that `activeProfileId` names, else the oldest profile, else null. */
export const findActiveProfile = (profiles, activeProfileId) =>
    profiles.find(({id}) => id === activeProfileId) ?? profiles[0] ?? null;

export const createProfileService = (store, clock) => ({
    /** Resolves to `{profiles, errorCode}`: the decodable profiles, oldest first. */
    loadProfiles: () =>
        store.runExclusive(async ({listKeys, readRecord}) => {
            const keys = await listKeys(KEY_PREFIX);
            const records = await Promise.all(keys.map(key => readRecord(key, ProfileSchema)));
            const profiles = records
                .flatMap(({data}) => data ?? [])
                .sort(
                    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
                );

            return {profiles, errorCode: records.find(record => record.errorCode)?.errorCode};
        }),

    createProfile: input =>
        store.runExclusive(async ({listKeys, writeRecord}) => {
            const now = clock.now();
            const fields = parseProfileInput(input, getLocalDate(now));

            assertProfileCapacity((await listKeys(KEY_PREFIX)).length);
            const createdAt = now.toISOString();
            const profile = {id: randomUUID(), ...fields, createdAt, updatedAt: createdAt};

            await writeRecord(KEY_PREFIX + profile.id, profile);
            return profile;
        }),

    updateProfile: (id, input) =>
        store.runExclusive(({updateRecord}) => {
            const now = clock.now();

            return updateRecord(KEY_PREFIX + id, ProfileSchema, {
                ...parseProfileInput(input, getLocalDate(now)),
                updatedAt: now.toISOString(),
            });
        }),

    deleteProfile: id => store.runExclusive(({removeRecord}) => removeRecord(KEY_PREFIX + id)),
});
