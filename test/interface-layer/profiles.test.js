/**
 * @file Adding, switching, editing and deleting profiles, and names that look like markup.
 */

import {screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import {listStoredRecords, renderApp, renderWithSamples} from '../support/renderApp';
import {
    enterDate,
    fillField,
    getField,
    openTab,
    pressButton,
    requestDialogClose,
    selectOption,
    skipOnboarding,
} from '../support/userActions';

const MARKUP_TEXT = '{{x}} $t(y) <b>& $& {{name}}';

const addProfile = async name => {
    await openTab('Settings');
    await pressButton('Add profile');
    fillField('Full name', name);
    await enterDate('5', 'April', '1990');
    await pressButton('Save');
};

const deleteProfile = async name => {
    await openTab('Settings');
    await pressButton(`Edit ${name}`);
    await pressButton('Delete profile');
    await pressButton('Delete');
};

test.each([
    ['Today', 'Aquarius'],
    ['Match', 'Noah Dawit'],
    ['Chinese', 'Horse'],
    ['Numerology', 'Ethiopian calendar: 17 Tir 2007'],
])('%s follows the profile chosen in the top bar', async (tabName, expectedText) => {
    await renderWithSamples();
    await openTab(tabName);
    await pressButton(/^Switch profile/);
    await selectOption('Noah Dawit');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('editing the birth date changes the sign', async () => {
    await renderWithSamples();
    await openTab('Settings');
    await pressButton('Edit Tigist Alemu');
    fillField('Day', '2');
    await pressButton('Save');
    await openTab('Today');

    expect(screen.getByRole('heading', {name: 'Scorpio'})).toBeOnTheScreen();
});

test('deleting a profile keeps its readings', async () => {
    const {storage} = await renderWithSamples();

    await deleteProfile('Tigist Alemu');

    expect(listStoredRecords(storage, 'profile:')).toHaveLength(4);
    expect(listStoredRecords(storage, 'reading:')).toHaveLength(9);
});

test('deleting the last profile makes Today ask for a sign', async () => {
    await renderApp();
    await skipOnboarding();
    await addProfile('Lena');
    await deleteProfile('Lena');
    await openTab('Today');

    expect(screen.getByText('Pick your sign')).toBeOnTheScreen();
});

describe('Android’s back button', () => {
    beforeEach(async () => {
        await renderWithSamples();
        await openTab('Settings');
        await pressButton('Add profile');
    });

    test('closes an unchanged form', async () => {
        await requestDialogClose();

        expect(screen.queryByLabelText('Full name')).toBeNull();
    });

    test('asks before it discards typed text', async () => {
        fillField('Full name', 'Abel');
        await requestDialogClose();
        await pressButton('Keep editing');

        expect(getField('Full name')).toHaveDisplayValue('Abel');
    });
});

describe('text that looks like markup', () => {
    beforeEach(async () => {
        await renderApp();
        await skipOnboarding();
        await addProfile(MARKUP_TEXT);
    });

    test('is unchanged in the top bar', () => {
        expect(screen.getByLabelText(`Switch profile, now ${MARKUP_TEXT}`)).toBeOnTheScreen();
    });

    test('is unchanged in the delete prompt', async () => {
        await pressButton(`Edit ${MARKUP_TEXT}`);
        await pressButton('Delete profile');

        expect(
            screen.getByText(`Delete “${MARKUP_TEXT}”? Saved readings are kept.`),
        ).toBeOnTheScreen();
    });

    test('is unchanged on Match', async () => {
        await openTab('Match');

        expect(screen.getByText(MARKUP_TEXT)).toBeOnTheScreen();
    });

    test('is unchanged in shared text', async () => {
        const share = jest.spyOn(Share, 'share').mockResolvedValue({});

        await openTab('Numerology');
        await pressButton('Share');

        expect(share.mock.calls[0][0].message).toContain(MARKUP_TEXT);
    });

    test('is unchanged as the name and label of a saved reading', async () => {
        await openTab('Numerology');
        await pressButton('Save reading');
        await openTab('Saved');
        await pressButton(MARKUP_TEXT);
        await pressButton('Rename');
        fillField('Label', MARKUP_TEXT);
        await pressButton('Save');
        await pressButton('Close');

        expect(screen.getAllByText(MARKUP_TEXT)).toHaveLength(2);
    });
});
