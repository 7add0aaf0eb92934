/**
 * @file The first launch: language, profile validation, skipping and persistence.
 */

import {screen} from '@testing-library/react-native';
import {getLocales} from 'expo-localization';
import {getI18n} from '../../interface-layer/locales/i18n';
import {listStoredRecords, renderApp, restartApp} from '../support/renderApp';
import {
    enterDate,
    fillField,
    getField,
    pressButton,
    selectOption,
    skipOnboarding,
} from '../support/userActions';

const fillProfile = async ({
    name = 'Lena Moor',
    calendar = 'Gregorian',
    date = ['5', 'April', '1990'],
} = {}) => {
    const services = await renderApp();

    await pressButton('Continue');
    fillField('Full name', name);
    await selectOption(calendar);
    await enterDate(...date);
    return services;
};

test('suggests Amharic on an Amharic device', async () => {
    getLocales.mockReturnValue([{languageCode: 'am'}]);
    await renderApp();

    expect(screen.getByRole('radio', {name: 'አማርኛ'})).toBeChecked();
});

test.each([
    {calendar: 'Gregorian', date: ['5', 'April', '1990']},
    {calendar: 'Ethiopian', date: ['27', 'Megabit', '1982']},
])('stores the same profile from the $calendar birth date', async input => {
    const {storage} = await fillProfile(input);

    await pressButton('Show my star');

    expect(listStoredRecords(storage, 'profile:')).toMatchObject([
        {displayName: 'Lena Moor', birthDate: '1990-04-05', sunSign: 'aries'},
    ]);
});

test('echoes the birth date in the other calendar', async () => {
    await fillProfile();

    expect(screen.getByText('Ethiopian calendar: 27 Megabit 1982')).toBeOnTheScreen();
});

test.each([
    ['', 'Enter a name.'],
    ['a'.repeat(81), /up to 80 characters/],
])('refuses the name "%s" and keeps it in the field', async (name, message) => {
    await fillProfile({name});
    await pressButton('Show my star');

    expect(screen.getByRole('alert', {name: message})).toBeOnTheScreen();
    expect(getField('Full name')).toHaveDisplayValue(name);
});

test.each([
    [['31', 'February', '1990'], 'Gregorian', /February 1990 has 28 days/],
    [['6', 'Pagume', '2014'], 'Ethiopian', /Pagume 2014 has 5 days/],
    [['9', 'January', '2027'], 'Gregorian', /cannot be in the future/],
    [['31', 'December', '1899'], 'Gregorian', /The earliest is 1 January 1900/],
])('refuses the date %j and keeps it in the field', async (date, calendar, message) => {
    await fillProfile({calendar, date});
    await pressButton('Show my star');

    expect(screen.getByRole('alert', {name: message})).toBeOnTheScreen();
    expect(getField('Day')).toHaveDisplayValue(date[0]);
});

test('shows a validation message in Amharic', async () => {
    await renderApp();
    await selectOption('አማርኛ');
    await pressButton('ቀጥል');
    await pressButton(getI18n('am').t('onboarding.finish'));

    expect(screen.getByText('ስም ያስገቡ።')).toBeOnTheScreen();
});

test('a failed write is reported and keeps the input', async () => {
    const {storage} = await fillProfile();

    storage.failingMethods.add('setItem');
    await pressButton('Show my star');

    expect(screen.getByRole('alert')).toHaveTextContent(/That was not saved/);
    expect(getField('Full name')).toHaveDisplayValue('Lena Moor');
});

test('a restart opens Today with the stored profile and language', async () => {
    const services = await fillProfile();

    await pressButton('Show my star');
    await pressButton('Switch to Amharic');
    await restartApp(services);

    expect(screen.getByRole('heading', {name: 'ኤሪስ'})).toBeOnTheScreen();
});

test('a sign picked without a profile survives a restart', async () => {
    const services = await renderApp();

    await skipOnboarding();
    await selectOption('Virgo');
    await restartApp(services);

    expect(screen.getByRole('heading', {name: 'Virgo'})).toBeOnTheScreen();
});

test('the date picker opens at the typed year', async () => {
    await renderApp();
    await pressButton('Continue');
    await selectOption('Ethiopian');
    fillField('Year', '1948');
    await pressButton('Pick a date');

    expect(screen.getByText('Meskerem 1948')).toBeOnTheScreen();
});
