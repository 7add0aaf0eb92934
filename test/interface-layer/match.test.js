/**
 * @file The Match tab: the three ways to select a person, and labels.
 */

import {screen} from '@testing-library/react-native';
import {renderWithSamples} from '../support/renderApp';
import {enterDate, fillField, openTab, pressButton, selectOption} from '../support/userActions';

beforeEach(async () => {
    await renderWithSamples();
    await openTab('Match');
    await pressButton('Person B');
});

test('takes a person from an Ethiopian birth date', async () => {
    await selectOption('Birth date');
    await selectOption('Ethiopian');
    await enterDate('27', 'Megabit', '1982');
    await pressButton('OK');

    expect(screen.getByRole('button', {name: 'Person B'})).toHaveTextContent(/Aries/);
});

test('takes a person from a stored profile', async () => {
    await selectOption('Profile');
    await selectOption('Noah Dawit');

    expect(screen.getByText('Fire–Air')).toBeOnTheScreen();
});

test('shows the trimmed label', async () => {
    fillField('Name or label (optional)', '  Abel ');
    await selectOption('Pisces');

    expect(screen.getByText('Abel').props.children).toBe('Abel');
});

test('stays open with the cause for an impossible date', async () => {
    await selectOption('Birth date');
    await enterDate('31', 'April', '1990');
    await pressButton('OK');

    expect(screen.getByRole('alert')).toHaveTextContent(/April 1990 has 30 days/);
});

test('stays open with the cause for a 61-character label', async () => {
    fillField('Name or label (optional)', 'a'.repeat(61));
    await selectOption('Pisces');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 60 characters/);
});

test('a newly selected profile does not take the previous label', async () => {
    fillField('Name or label (optional)', 'Sara');
    await selectOption('Leo');
    await pressButton('Sara');
    await selectOption('Profile');
    await selectOption('Noah Dawit');

    expect(screen.getByRole('button', {name: 'Aquarius'})).toHaveTextContent(/Noah Dawit/);
});

test('Cancel asks before it discards an incomplete date', async () => {
    await selectOption('Birth date');
    fillField('Day', '5');
    await pressButton('Cancel');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
