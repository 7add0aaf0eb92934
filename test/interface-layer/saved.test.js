/**
 * @file Saving, listing, opening, renaming, deleting and sharing readings.
 */

import {fireEvent, screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import {flushUpdates, listStoredRecords, renderApp, renderWithSamples} from '../support/renderApp';
import {swipeReading} from '../support/swipeReading';
import {
    fillField,
    listTabs,
    openTab,
    pressButton,
    selectOption,
    skipOnboarding,
} from '../support/userActions';

const MATCH_TITLE = 'Tigist (Sagittarius) + Dawit (Leo)';
const SAMPLE_READING_COUNT = 9;

const openSaved = async () => {
    const services = await renderWithSamples();

    await openTab('Saved');
    await flushUpdates(500);
    return services;
};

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
    await openSaved();
    await selectOption('Horoscope');

    expect(
        screen.getAllByText(/^(Sagittarius|Leo|Tigist)/).map(({props}) => props.children),
    ).toEqual(['Sagittarius · 7 Jan 2027\nTigist Alemu', 'Leo · 28 Dec 2026 – 3 Jan 2027']);
});

test('shows a reading in the language it was saved in, with a note', async () => {
    await openSaved();
    await pressButton(/^Leo · /);

    expect(screen.getByRole('heading', {name: 'ፍቅር'})).toBeOnTheScreen();
    expect(screen.getByText(/Shown in Amharic, the language it was saved in/)).toBeOnTheScreen();
});

test.each([
    ['  Us two ', 'Us two'],
    ['   ', 'Match · 7 Jan 2027'],
])('renaming to "%s" stores "%s"', async (typedLabel, expectedLabel) => {
    const {storage} = await openSaved();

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
        const {storage} = await openSaved();

        await deleteMatch();

        expect(screen.queryByText(MATCH_TITLE)).toBeNull();
        expect(countReadings(storage)).toBe(SAMPLE_READING_COUNT - 1);
    });

    test('can be undone', async () => {
        await openSaved();
        await deleteMatch();
        await pressButton('Undo');

        expect(screen.getByText(MATCH_TITLE)).toBeOnTheScreen();
    });

    test('undoes a run of deletions at once', async () => {
        const {storage} = await openSaved();

        await deleteMatch();
        await selectOption('Ethiopian');
        await pressButton('Mizan');
        await pressButton('Delete');
        await pressButton('Undo');

        expect(countReadings(storage)).toBe(SAMPLE_READING_COUNT);
    });

    test('offers the undo again if its write fails', async () => {
        const {storage} = await openSaved();

        await deleteMatch();
        storage.failingMethods.add('setItem');
        await pressButton('Undo');
        storage.failingMethods.clear();
        await pressButton('Try again');

        expect(countReadings(storage)).toBe(SAMPLE_READING_COUNT);
    });
});

test('a short swipe deletes nothing', async () => {
    const {storage} = await openSaved();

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

describe('sharing', () => {
    const captureSharedText = async () => {
        const share = jest.spyOn(Share, 'share').mockResolvedValue({});

        await pressButton('Share');
        return share.mock.calls[0][0].message;
    };

    test.each([
        ['Today', 'Love: '],
        ['Numerology', 'Life Path: 3'],
        ['Chinese', 'Dragon · Earth · Yang'],
    ])('from %s includes "%s" and no birth date', async (tabName, expectedText) => {
        await renderWithSamples();
        await openTab(tabName);
        const message = await captureSharedText();

        expect(message).toContain(expectedText);
        expect(message).not.toMatch(/1988|1981|Nov|Hidar/);
    });

    test('from Saved includes the scores and no birth date', async () => {
        await openSaved();
        await pressButton(MATCH_TITLE);
        const message = await captureSharedText();

        expect(message).toContain('Overall: 86');
        expect(message).not.toContain('1988');
    });

    test('leaves out the mother’s name of a star by name', async () => {
        await openSaved();
        await selectOption('Ethiopian');
        await pressButton('Mizan');
        const message = await captureSharedText();

        expect(message).toContain('ሚዛን ነፋስ');
        expect(message).not.toContain('አልማዝ');
    });
});

test('View clears the filter, so the new reading is listed', async () => {
    await openSaved();
    await selectOption('Match');
    await openTab('Today');
    await pressButton('Save reading');
    await pressButton('View');

    expect(screen.getByText(/^Sagittarius · 8 Jan 2027/)).toBeOnTheScreen();
});

test('a tab change does not extend the confirmation', async () => {
    await renderWithSamples();
    await pressButton('Save reading');
    await flushUpdates(4000);
    await openTab('Chinese');
    await flushUpdates(4000);

    expect(screen.queryByText('Reading saved')).toBeNull();
});
