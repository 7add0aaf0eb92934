/**
 * @file Opens the stored data: builds the services on one record store and loads the initial
 * state.
 */

import {createPreferenceService} from './preferenceService';
import {createProfileService} from './profileService';
import {createReadingService} from './readingService';
import {createReminderService} from './reminderService';
import {createSkyService} from './skyService';
import {createRecordStore} from './storage/recordStore';

/** Rejects with a StorageError if a read fails. After deleteAllData, call it again. */
export const openAppData = async ({moonPhaseSource, reminderScheduler, storage, clock}) => {
    const store = createRecordStore(storage);
    const preferenceService = createPreferenceService(store);
    const profileService = createProfileService(store, clock);
    const reminderService = createReminderService(store, clock, reminderScheduler);
    const {settings, errorCode: settingsErrorCode} = await preferenceService.loadSettings();
    const {profiles, errorCode: profileErrorCode} = await profileService.loadProfiles();

    const deleteAllData = async () => {
        await store.clearAndClose();
        // The data is gone either way. A failed cancellation is repeated when the data reopens.
        await reminderService.cancelReminders().catch(() => {});
    };

    return {
        initialState: {settings, profiles, errorCode: settingsErrorCode ?? profileErrorCode},
        preferenceService,
        profileService,
        readingService: createReadingService(store, clock),
        reminderService,
        skyService: createSkyService(store, clock, moonPhaseSource),
        deleteAllData,
    };
};
