/**
 * @file The text that a shared reading contains, and the personal data that it omits.
 */

import {screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import {flushUpdates, renderWithSamples} from '../support/renderApp';
import {openSavedWithSamples, openTab, pressButton, selectOption} from '../support/userActions';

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
        await openSavedWithSamples();
        await pressButton('Tigist (Sagittarius) + Dawit (Leo)');
        const message = await captureSharedText();

        expect(message).toContain('Overall: 86');
        expect(message).not.toContain('1988');
    });

    test('leaves out the mother’s name of a star by name', async () => {
        await openSavedWithSamples();
        await selectOption('Ethiopian');
        await pressButton('Mizan');
        const message = await captureSharedText();

        expect(message).toContain('ሚዛን ነፋስ');
        expect(message).not.toContain('አልማዝ');
    });
});

test('View clears the filter, so the new reading is listed', async () => {
    await openSavedWithSamples();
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
