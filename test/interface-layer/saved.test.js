/**
 * @file Saving, listing, opening, renaming and deleting readings.
 */

import {fireEvent, screen} from '@testing-library/react-native';
import {listStoredRecords, renderApp, renderWithSamples} from '../support/renderApp';
import {swipeReading} from '../support/swipeReading';
import {
    fillField,
    listTabs,
    openSavedWithSamples,
    openTab,
    pressButton,
    selectOption,
    skipOnboarding,
} from '../support/userActions';

const MATCH_TITLE = 'Tigist (Sagittarius) + Dawit (Leo)';
const SAMPLE_READING_COUNT = 9;

const countReadings = storage => listStoredRecords(storage, 'reading:').length;

test.each([
    ['Today', 'horoscope'],
    ['Ethiopian', 'ethiopian'],
    ['Numerology', 'numerology'],
    ['Chinese', 'chinese'],
])('Save on %s confirms and stores a reading of kind %s', async (tabName, kind) => {
    const {storage} = await renderWithSamples();

    await openTab(tabName);
    await pressButton('Save reading');

    expect(screen.getByText('Reading saved')).toBeOnTheScreen();
    expect(listStoredRecords(storage, 'reading:2027-01-08')).toMatchObject([{kind}]);
});

test('a double tap saves once', async () => {
    const {storage} = await renderWithSamples();

    fireEvent.press(screen.getByRole('button', {name: 'Save reading'}));
    await pressButton('Save reading');

    expect(countReadings(storage)).toBe(SAMPLE_READING_COUNT + 1);
});

test('lists the readings of one kind, newest first', async () => {
    await openSavedWithSamples();
    await selectOption('Horoscope');

    expect(
        screen.getAllByText(/^(Sagittarius|Leo|Tigist)/).map(({props}) => props.children),
    ).toEqual(['Sagittarius · 7 Jan 2027\nTigist Alemu', 'Leo · 28 Dec 2026 – 3 Jan 2027']);
});

test('shows a reading in the language it was saved in, with a note', async () => {
    await openSavedWithSamples();
    await pressButton(/^Leo · /);

    expect(screen.getByRole('heading', {name: 'ፍቅር'})).toBeOnTheScreen();
    expect(screen.getByText(/Shown in Amharic, the language it was saved in/)).toBeOnTheScreen();
});

test.each([
    ['  Us two ', 'Us two'],
    ['   ', 'Match · 7 Jan 2027'],
])('renaming to "%s" stores "%s"', async (typedLabel, expectedLabel) => {
    const {storage} = await openSavedWithSamples();

    await pressButton(MATCH_TITLE);
    await pressButton('Rename');
    fillField('Label', typedLabel);
    await pressButton('Save');

    expect(screen.getByRole('heading', {name: expectedLabel})).toBeOnTheScreen();
    expect(listStoredRecords(storage, 'reading:').find(({kind}) => kind === 'match').label).toBe(
        expectedLabel,
    );
});

describe('deleting without a swipe', () => {
    const deleteMatch = async () => {
        await pressButton(MATCH_TITLE);
        await pressButton('Delete');
    };

    test('removes the reading', async () => {
        const {storage} = await openSavedWithSamples();

        await deleteMatch();

        expect(screen.queryByText(MATCH_TITLE)).toBeNull();
        expect(countReadings(storage)).toBe(SAMPLE_READING_COUNT - 1);
    });

    test('can be undone', async () => {
        await openSavedWithSamples();
        await deleteMatch();
        await pressButton('Undo');

        expect(screen.getByText(MATCH_TITLE)).toBeOnTheScreen();
    });

    test('undoes a run of deletions at once', async () => {
        const {storage} = await openSavedWithSamples();

        await deleteMatch();
        await selectOption('Ethiopian');
        await pressButton('Mizan');
        await pressButton('Delete');
        await pressButton('Undo');

        expect(countReadings(storage)).toBe(SAMPLE_READING_COUNT);
    });

    test('offers the undo again if its write fails', async () => {
        const {storage} = await openSavedWithSamples();

        await deleteMatch();
        storage.failingMethods.add('setItem');
        await pressButton('Undo');
        storage.failingMethods.clear();
        await pressButton('Try again');

        expect(countReadings(storage)).toBe(SAMPLE_READING_COUNT);
    });
});

test('a short swipe deletes nothing', async () => {
    const {storage} = await openSavedWithSamples();

    await swipeReading(-40);

    expect(countReadings(storage)).toBe(SAMPLE_READING_COUNT);
});

test('the empty state links to Today', async () => {
    await renderApp();
    await skipOnboarding();
    await openTab('Saved');
    await pressButton('Go to Today');

    expect(listTabs('Today')[0]).toBeSelected();
});
