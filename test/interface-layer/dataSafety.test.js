/**
 * @file What the user sees when storage fails or holds bad data, and when all data is deleted.
 */

import {screen} from '@testing-library/react-native';
import STORED_ENTRIES from '../fixtures/storeVersion1.json';
import {createFakeMoonPhaseSource} from '../standIns/fakeMoonPhaseSource';
import {createFakeStorage} from '../standIns/fakeStorage';
import {flushUpdates, listStoredRecords, renderApp, renderWithSamples} from '../support/renderApp';
import {openTab, pressButton, setReminderSwitch} from '../support/userActions';

const READING_KEY = 'reading:2027-01-08T00:00:00.000Z/match/extra';
const NEWER_RECORD = JSON.stringify({version: 2, data: {}});

const expectEntriesKept = (storage, entries) =>
    expect(Object.fromEntries(storage.entries)).toMatchObject({...STORED_ENTRIES, ...entries});

test('a full store refuses a save and destroys nothing', async () => {
    const {storage} = await renderWithSamples();

    storage.failingMethods.add('setItem');
    await pressButton('Save reading');

    expect(screen.getByText(/Your device may be full/)).toBeOnTheScreen();
    expectEntriesKept(storage);
});

test('a failed read at launch offers a retry instead of onboarding', async () => {
    const storage = createFakeStorage(STORED_ENTRIES);

    storage.failingMethods.add('getItem');
    await renderApp({storage});
    expect(screen.getByText(/could not be read just now/)).toBeOnTheScreen();

    storage.failingMethods.clear();
    await pressButton('Try again');
    expect(screen.getByRole('heading', {name: 'Sagittarius'})).toBeOnTheScreen();
});

test.each([
    ['settings', '{"version":1', /is damaged/],
    ['profile:extra', '{"version":1,"data":{}}', /is damaged/],
    ['settings', NEWER_RECORD, /stored by a newer Kokebe/],
    ['profile:extra', NEWER_RECORD, /stored by a newer Kokebe/],
])('the record %s = %s is reported and hides nothing else', async (key, text, message) => {
    const {storage} = await renderWithSamples({entries: {[key]: text}});

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByRole('heading', {name: 'Sagittarius'})).toBeOnTheScreen();
    expectEntriesKept(storage, {[key]: text});
});

test.each([
    ['not JSON', /is damaged/],
    [NEWER_RECORD, /stored by a newer Kokebe/],
])('the reading %s is reported and hides no other', async (text, message) => {
    const {storage} = await renderWithSamples({entries: {[READING_KEY]: text}});

    await openTab('Saved');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByText('Sagittarius · 7 Jan 2027 Tigist Alemu')).toBeOnTheScreen();
    expectEntriesKept(storage, {[READING_KEY]: text});
});

test('the 1,001st reading is refused', async () => {
    const entries = Object.fromEntries(
        Array.from({length: 991}, (_, index) => [READING_KEY + index, '{}']),
    );
    const {storage} = await renderWithSamples({entries});

    await pressButton('Save reading');

    expect(screen.getByText(/holds up to 1000 saved readings/)).toBeOnTheScreen();
    expect(listStoredRecords(storage, 'reading:')).toHaveLength(1000);
});

describe('Delete all data', () => {
    const deleteAllData = async overrides => {
        const services = await renderWithSamples(overrides);

        await openTab('Settings');
        await setReminderSwitch(true);
        await pressButton('Delete all data');
        await pressButton('Delete');
        return services;
    };

    test('clears every key, cancels the reminders and returns to onboarding', async () => {
        const {storage, reminderScheduler} = await deleteAllData();

        expect(storage.entries.size).toBe(0);
        expect(reminderScheduler.pendingReminders).toEqual([]);
        expect(screen.getByText('Welcome to Kokebe')).toBeOnTheScreen();
    });

    test('is not undone by a moon request that answers afterwards', async () => {
        const {storage} = await deleteAllData({
            moonPhaseSource: createFakeMoonPhaseSource({mode: 'slow'}),
        });

        await flushUpdates(8000);

        expect(storage.entries.size).toBe(0);
    });
});
