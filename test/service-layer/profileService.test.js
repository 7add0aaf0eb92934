/**
 * @file Creating, loading, updating and deleting profiles, and the limit of 50.
 */

import {createDateInput} from '../../almanac-layer/calendar/dateInput';
import {createProfileService, findActiveProfile} from '../../service-layer/profileService';
import {createRecordStore} from '../../service-layer/storage/recordStore';
import {
    buildProfileInput,
    createServices,
    START_INSTANT,
    UNDECODABLE_RECORDS,
} from './testServices';

let storage;
let clock;
let profileService;

const createProfile = overrides => profileService.createProfile(buildProfileInput(overrides));

const createProfiles = count => Promise.all(Array.from({length: count}, () => createProfile()));

const updateProfile = ({id}, overrides) =>
    profileService.updateProfile(id, buildProfileInput(overrides));

const listProfiles = async () => (await profileService.loadProfiles()).profiles;

beforeEach(() => {
    ({storage, clock} = createServices());
    profileService = createProfileService(createRecordStore(storage), clock);
});

describe('createProfile', () => {
    test('stores the profile with its sign and timestamps', async () => {
        const profile = await createProfile();

        expect(profile).toMatchObject({
            displayName: 'Lena Moor',
            sunSign: 'aries',
            createdAt: START_INSTANT,
            updatedAt: START_INSTANT,
        });
        expect(await listProfiles()).toEqual([profile]);
    });

    test('rejects a birth date after the local date, even if it is the UTC date', async () => {
        setTimeZone('America/Los_Angeles');
        clock.setInstant('2027-01-08T03:00Z');
        const birthDate = createDateInput('gregorian', '2027-01-08');

        await expect(createProfile({birthDate})).rejects.toMatchObject({code: 'dateInFuture'});
        expect(storage.entries.size).toBe(0);
    });

    test('rejects the 51st profile, even while the 50th is being written', async () => {
        const creation = createProfiles(50);

        await expect(createProfile()).rejects.toMatchObject({
            code: 'tooManyProfiles',
            params: {max: 50},
        });
        expect(await listProfiles()).toEqual(await creation);
    });

    test('accepts a profile after one of 50 is deleted', async () => {
        const [{id}] = await createProfiles(50);

        await profileService.deleteProfile(id);
        await createProfile();

        expect(await listProfiles()).toHaveLength(50);
    });
});

describe('updateProfile', () => {
    test('derives the sign again and keeps the id and the creation time', async () => {
        const profile = await createProfile();
        clock.setInstant('2027-02-01T00:00Z');

        await updateProfile(profile, {birthDate: createDateInput('gregorian', '1990-08-02')});

        expect(await listProfiles()).toEqual([
            {
                ...profile,
                birthDate: '1990-08-02',
                sunSign: 'leo',
                updatedAt: '2027-02-01T00:00:00.000Z',
            },
        ]);
    });

    test('does not recreate a deleted profile', async () => {
        const profile = await createProfile();
        await profileService.deleteProfile(profile.id);

        await expect(updateProfile(profile)).rejects.toMatchObject({code: 'recordMissing'});
        expect(storage.entries.size).toBe(0);
    });

    test('rejects on a full store and keeps the profile', async () => {
        const profile = await createProfile();
        storage.failingMethods.add('setItem');

        await expect(updateProfile(profile, {name: 'Hana'})).rejects.toMatchObject({
            code: 'writeFailed',
        });
        expect(await listProfiles()).toEqual([profile]);
    });
});

test('loadProfiles sorts by creation time, oldest first', async () => {
    const newerProfile = await createProfile();
    clock.advanceBy(-1000);
    const olderProfile = await createProfile();

    expect(await listProfiles()).toEqual([olderProfile, newerProfile]);
});

describe.each(UNDECODABLE_RECORDS)('a profile with $errorCode', ({errorCode, text}) => {
    beforeEach(() => storage.setItem('profile:undecodable', text));

    test('is reported and hides no other profile', async () => {
        const profile = await createProfile();

        expect(await profileService.loadProfiles()).toEqual({profiles: [profile], errorCode});
    });

    test('is not overwritten by an update', async () => {
        await expect(updateProfile({id: 'undecodable'})).rejects.toMatchObject({code: errorCode});
        expect(storage.entries.get('profile:undecodable')).toBe(text);
    });
});

describe('findActiveProfile', () => {
    const profiles = [{id: 'oldest'}, {id: 'newest'}];

    test('returns the profile that activeProfileId names', () => {
        expect(findActiveProfile(profiles, 'newest')).toBe(profiles[1]);
    });

    test('returns the oldest profile if the active one was deleted', () => {
        expect(findActiveProfile(profiles, 'deleted')).toBe(profiles[0]);
    });

    test('returns null if there is no profile', () => {
        expect(findActiveProfile([], 'deleted')).toBeNull();
    });
});
