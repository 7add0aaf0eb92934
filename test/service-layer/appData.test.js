/**
 * @file Opening the stored data at launch, and deleting all of it.
 */

import {openAppData} from '../../service-layer/appData';
import {unsupportedScheduler} from '../../service-layer/device/unsupportedScheduler';
import {getReadingKey} from '../../service-layer/readingService';
import {
    buildProfileInput,
    buildReadingDraft,
    buildReminderOptions,
    createServices,
    DAMAGED_TEXT,
    flushPromises,
    NEWER_FORMAT_TEXT,
    suspendNextCall,
    UNDECODABLE_RECORDS,
} from './testServices';

let services;
let storage;
let reminderScheduler;
let appData;
let settings;
let profile;
let reading;

beforeEach(async () => {
    services = createServices();
    ({storage, reminderScheduler} = services);
    appData = await openAppData(services);
    settings = await appData.preferenceService.updateSettings({hasOnboarded: true, lang: 'am'});
    profile = await appData.profileService.createProfile(buildProfileInput());
    reading = await appData.readingService.saveReading(buildReadingDraft());
    await appData.reminderService.scheduleReminders(buildReminderOptions());
});

describe('openAppData', () => {
    test('treats an empty store as a first launch', async () => {
        expect((await openAppData(createServices())).initialState).toEqual({
            settings: expect.objectContaining({hasOnboarded: false}),
            profiles: [],
        });
    });

    test('loads the stored settings and profiles', async () => {
        expect((await openAppData(services)).initialState).toEqual({settings, profiles: [profile]});
    });

    test.each(['getItem', 'getAllKeys'])(
        'rejects and changes nothing if %s fails, instead of reporting a first launch',
        async methodName => {
            const expectedEntries = new Map(storage.entries);
            storage.failingMethods.add(methodName);

            await expect(openAppData(services)).rejects.toMatchObject({code: 'readFailed'});
            expect(storage.entries).toEqual(expectedEntries);
        },
    );

    describe.each(UNDECODABLE_RECORDS)('with $errorCode', ({errorCode, text}) => {
        test('in the settings, reports it without restarting onboarding', async () => {
            storage.entries.set('settings', text);

            expect((await openAppData(services)).initialState).toMatchObject({
                settings: {hasOnboarded: true},
                profiles: [profile],
                errorCode,
            });
        });

        test('in a profile, reports it and loads the rest', async () => {
            storage.entries.set('profile:undecodable', text);

            expect((await openAppData(services)).initialState).toEqual({
                settings,
                profiles: [profile],
                errorCode,
            });
        });

        test('in the settings and a profile, still loads a reading', async () => {
            storage.entries.set('settings', text).set(`profile:${profile.id}`, text);

            const {readingService} = await openAppData(services);

            expect(await readingService.loadReading(getReadingKey(reading))).toEqual(reading);
        });

        test('in every record, changes nothing', async () => {
            storage.entries.forEach((_, key) => storage.entries.set(key, text));
            const expectedEntries = new Map(storage.entries);

            await openAppData(services);

            expect(storage.entries).toEqual(expectedEntries);
        });
    });
});

describe('deleteAllData', () => {
    const expectNoData = () => {
        expect([...storage.entries.keys()]).toEqual([]);
        expect(reminderScheduler.pendingReminders).toEqual([]);
    };

    test('removes every key and cancels the reminders', async () => {
        await appData.skyService.refreshSnapshot();
        storage.entries.set('damaged:settings', DAMAGED_TEXT).set('unknown', NEWER_FORMAT_TEXT);

        await appData.deleteAllData();

        expectNoData();
    });

    test('allows writes after the data is reopened', async () => {
        await appData.deleteAllData();

        const {preferenceService} = await openAppData(services);
        await preferenceService.updateSettings({lang: 'en'});

        expect([...storage.entries.keys()]).toEqual(['settings']);
    });

    test('succeeds in a browser, which has no reminders', async () => {
        const browserData = await openAppData({
            ...services,
            reminderScheduler: unsupportedScheduler,
        });

        await browserData.deleteAllData();

        expect(storage.entries.size).toBe(0);
    });

    test('does not wait for a pending moon request, and discards its response', async () => {
        const resumeRequest = suspendNextCall(services.moonPhaseSource, 'getPhase');
        const refresh = appData.skyService.refreshSnapshot();
        await flushPromises();

        await appData.deleteAllData();
        resumeRequest();
        await refresh;

        expectNoData();
    });

    const saveReading = () => appData.readingService.saveReading(buildReadingDraft({text: 'New'}));
    const createProfile = () => appData.profileService.createProfile(buildProfileInput());
    const updateSettings = () => appData.preferenceService.updateSettings({lang: 'en'});
    const rebuildReminders = () =>
        appData.reminderService.scheduleReminders(buildReminderOptions());

    test.each([
        ['a reading save', 'storage', 'setItem', saveReading],
        ['a profile creation', 'storage', 'getAllKeys', createProfile],
        ['a settings update', 'storage', 'getItem', updateSettings],
        ['a reminder rebuild', 'reminderScheduler', 'cancelAll', rebuildReminders],
        ['a reminder rebuild', 'storage', 'setItem', rebuildReminders],
        ['a reminder rebuild', 'reminderScheduler', 'scheduleAll', rebuildReminders],
    ])('leaves nothing of %s pending in %s.%s', async (_, serviceName, methodName, startWrite) => {
        const resumeCall = suspendNextCall(services[serviceName], methodName);
        const write = startWrite();
        await flushPromises();
        expect(services[serviceName][methodName]).toHaveBeenCalledTimes(1);

        const deletion = appData.deleteAllData();
        await flushPromises();
        resumeCall();
        await Promise.all([write, deletion]);

        expectNoData();
    });

    test.each([
        ['a reading save', saveReading],
        ['a reading restore', () => appData.readingService.restoreReading(reading)],
        ['a profile creation', createProfile],
        ['a settings update', updateSettings],
    ])('rejects %s that starts during it', async (_, startWrite) => {
        const deletion = appData.deleteAllData();

        await expect(startWrite()).rejects.toMatchObject({code: 'storeClosed'});
        await deletion;
        expectNoData();
    });

    test('ignores a reminder rebuild that starts after it', async () => {
        await appData.deleteAllData();
        await rebuildReminders();

        expectNoData();
    });

    test('rejects if the store cannot be cleared, and can be retried', async () => {
        storage.failingMethods.add('multiRemove');
        await expect(appData.deleteAllData()).rejects.toMatchObject({code: 'deleteFailed'});

        storage.failingMethods.clear();
        await appData.deleteAllData();

        expectNoData();
    });

    test('removes every key even if the cancellation fails', async () => {
        jest.spyOn(reminderScheduler, 'cancelAll').mockRejectedValue(new Error('Unavailable'));

        await appData.deleteAllData();

        expect(storage.entries.size).toBe(0);
    });
});
