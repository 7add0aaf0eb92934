/**
 * @file The Numerology tab: prefilling, warnings, refusals and the details.
 */

import {screen} from '@testing-library/react-native';
import {getI18n} from '../../interface-layer/locales/i18n';
import {renderWithSamples} from '../support/renderApp';
import {fillField, getField, openTab, pressButton} from '../support/userActions';

const NAME_FIELD = 'Full name (Latin or Ge’ez)';

beforeEach(async () => {
    await renderWithSamples();
    await openTab('Numerology');
});

test('switches between the profile’s two scripts with one tap', async () => {
    await pressButton('Use ትዕግስት ዓለሙ');

    expect(getField(NAME_FIELD)).toHaveDisplayValue('ትዕግስት ዓለሙ');
    expect(screen.getByText('Counted as “tegst alemu”')).toBeOnTheScreen();
});

test('shows the full meaning on a tap', async () => {
    await pressButton('Read more: Birthday');

    expect(
        screen.getByText(getI18n('en').t('readings.numerology.birthday.11.text')),
    ).toBeOnTheScreen();
});

test('shows every reduction of 1988-11-29 in the details', async () => {
    await pressButton('Show details');

    expect(screen.getByText('1 + 9 + 8 + 8 = 26\n2 + 6 = 8')).toBeOnTheScreen();
    expect(screen.getByText('11 + 11 + 8 = 30\n3 + 0 = 3')).toBeOnTheScreen();
});

test('names a skipped character', () => {
    fillField(NAME_FIELD, 'Ana😀');

    expect(screen.getByRole('alert')).toHaveTextContent('Not counted: 😀');
});

test.each(['Lynn', 'ፍቅር'])('explains that %s has no vowel, and shows no 0', name => {
    fillField(NAME_FIELD, name);

    expect(screen.getByText(/has no vowel/)).toBeOnTheScreen();
    expect(screen.queryByText('0')).toBeNull();
});

test.each([
    ['without letters', '123', 'Enter a name with letters'],
    ['of 100,000 characters', 'a'.repeat(100000), /up to 80 characters/],
])('replaces the result with a refusal for a name %s', (_, name, message) => {
    fillField(NAME_FIELD, name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Life Path')).toBeNull();
});

test('replaces the result with a refusal for a future date', () => {
    fillField('Year', '2030');

    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be in the future/);
    expect(screen.queryByText('Life Path')).toBeNull();
});
