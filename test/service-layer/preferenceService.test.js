/**
 * @file Loading and updating the settings, including damaged and newer-format records.
 */

import {createPreferenceService} from '../../service-layer/preferenceService';
import {createRecordStore} from '../../service-layer/storage/recordStore';
import {createFakeStorage} from '../standIns/fakeStorage';
import {DAMAGED_TEXT, encodeRecord, NEWER_FORMAT_TEXT} from './testServices';

let storage;
let preferenceService;

beforeEach(() => {
    storage = createFakeStorage();
    preferenceService = createPreferenceService(createRecordStore(storage));
});

test('an empty store gives the defaults', async () => {
    expect(await preferenceService.loadSettings()).toEqual({
        settings: {
            lang: null,
            hasOnboarded: false,
            activeProfileId: null,
            pickedSign: null,
            reminderOn: false,
            reminderTime: '07:00',
            notifPermission: 'unknown',
        },
    });
});

test('overlapping updates of different fields are both stored', async () => {
    const [, settings] = await Promise.all([
        preferenceService.updateSettings({lang: 'am'}),
        preferenceService.updateSettings({reminderTime: '06:15'}),
    ]);

    expect(settings).toMatchObject({lang: 'am', reminderTime: '06:15'});
    expect(await preferenceService.loadSettings()).toEqual({settings});
});

test.each([
    ['getItem', 'readFailed'],
    ['setItem', 'writeFailed'],
])('if %s fails, an update rejects with %s and changes nothing', async (methodName, code) => {
    await preferenceService.updateSettings({lang: 'am'});
    const expectedEntries = new Map(storage.entries);
    storage.failingMethods.add(methodName);

    await expect(preferenceService.updateSettings({lang: 'en'})).rejects.toMatchObject({code});
    expect(storage.entries).toEqual(expectedEntries);
});

describe('damaged settings', () => {
    beforeEach(() => storage.setItem('settings', DAMAGED_TEXT));

    test('are replaced by an update, without restarting onboarding', async () => {
        await preferenceService.updateSettings({lang: 'am'});

        expect(await preferenceService.loadSettings()).toEqual({
            settings: expect.objectContaining({lang: 'am', hasOnboarded: true}),
        });
    });

    test('are copied to a backup key by an update', async () => {
        await preferenceService.updateSettings({lang: 'am'});

        expect(storage.entries.get('damaged:settings')).toBe(encodeRecord(DAMAGED_TEXT));
    });

    test('are not replaced if the backup fails', async () => {
        jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));

        await expect(preferenceService.updateSettings({lang: 'am'})).rejects.toMatchObject({
            code: 'writeFailed',
        });
        expect(storage.entries.get('settings')).toBe(DAMAGED_TEXT);
    });
});

test('settings in a newer format are never overwritten', async () => {
    storage.entries.set('settings', NEWER_FORMAT_TEXT);

    await expect(preferenceService.updateSettings({lang: 'am'})).rejects.toMatchObject({
        code: 'newerFormat',
    });
    expect([...storage.entries]).toEqual([['settings', NEWER_FORMAT_TEXT]]);
});
