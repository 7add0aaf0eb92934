/**
 * @file The Chinese tab, for the active profile born on 1988-11-29 at 06:30.
 */

import {screen} from '@testing-library/react-native';
import {renderWithSamples} from '../support/renderApp';
import {fillField, openTab, pressButton} from '../support/userActions';

beforeEach(async () => {
    await renderWithSamples();
    await openTab('Chinese');
});

test('shows the animal and the dates of its lunar year', () => {
    expect(screen.getByRole('heading', {name: 'Dragon'})).toBeOnTheScreen();
    expect(screen.getByText(/^17 Feb 1988 – 5 Feb 1989/)).toBeOnTheScreen();
});

test('names the lucky colours, numbers and direction', () => {
    expect(screen.getAllByText(/^(Gold|Silver|Greyish white|1|6|7)$/)).toHaveLength(6);
    expect(screen.getByLabelText('Compass pointing East')).toBeOnTheScreen();
});

test('shows the animal of the birth hour', () => {
    expect(screen.getByText('Rabbit')).toBeOnTheScreen();
});

test('does not apply the profile’s birth time to another date', async () => {
    await pressButton('Change date');
    fillField('Year', '1990');

    expect(screen.getByRole('heading', {name: 'Horse'})).toBeOnTheScreen();
    expect(screen.queryByText('Animal of the birth hour')).toBeNull();
});
