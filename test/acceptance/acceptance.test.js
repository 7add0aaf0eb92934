/**
 * @file The twelve acceptance checks, on the whole app.
 */

import {screen, within} from '@testing-library/react-native';
import {hasEthiopic} from '../../almanac-layer/text/nameText';
import {createFakeMoonPhaseSource} from '../standIns/fakeMoonPhaseSource';
import {createFakeReminderScheduler} from '../standIns/fakeReminderScheduler';
import {renderApp, renderWithSamples} from '../support/renderApp';
import {swipeReading} from '../support/swipeReading';
import {
    enterDate,
    fillField,
    isReminderSwitchOn,
    listAreaTexts,
    listTabs,
    openTab,
    pressButton,
    selectMatchSigns,
    selectOption,
    setReminderSwitch,
    skipOnboarding,
} from '../support/userActions';

const NAME_FIELD = 'Full name (Latin or Ge’ez)';

const openTabWithoutProfile = async (tabName, overrides) => {
    await renderApp(overrides);
    await skipOnboarding();
    await openTab(tabName);
};

const calculateNumerology = async name => {
    await openTabWithoutProfile('Numerology');
    fillField(NAME_FIELD, name);
    await enterDate('29', 'November', '1992');
};

const getNumberCard = position => within(screen.getByTestId(`number-${position}`));

const getNumber = position => getNumberCard(position).getByText(/^\d+$/).props.children;

test('1. onboarding leads to Aries with three names and four areas', async () => {
    await renderApp();
    await selectOption('English');
    await pressButton('Continue');
    fillField('Full name', 'Lena Moor');
    await enterDate('5', 'April', '1990');
    await pressButton('Show my star');

    expect(screen.getByRole('heading', {name: 'Aries'})).toBeOnTheScreen();
    expect(screen.getByText('ኤሪስ · ሐመል እሳት')).toBeOnTheScreen();
    expect(screen.getAllByRole('heading', {name: /^(Love|Career|Money|Vitality)$/})).toHaveLength(
        4,
    );
    expect(screen.getAllByLabelText(/^[1-5] of 5 stars$/)).toHaveLength(4);
});

test('2. 2023-09-12 converts to 1 Meskerem 2016', async () => {
    await openTabWithoutProfile('Ethiopian');
    await enterDate('12', 'September', '2023');

    expect(screen.getByText('1 Meskerem 2016')).toBeOnTheScreen();
});

test('3. 6 Pagume is refused in 2014 and is 2023-09-11 in 2015', async () => {
    await openTabWithoutProfile('Ethiopian');
    await pressButton('Swap direction');
    await enterDate('6', 'Pagume', '2014');
    expect(screen.getByRole('alert')).toHaveTextContent(/Pagume 2014 has 5 days/);

    fillField('Year', '2015');
    expect(screen.getByText('2023-09-11')).toBeOnTheScreen();
});

test('4. 1992-11-29 has Life Path 7 without a badge, and Birthday 11 with one', async () => {
    await calculateNumerology('Lena');

    expect([getNumber('lifePath'), getNumber('birthday')]).toEqual([7, 11]);
    expect(getNumberCard('lifePath').queryByText('Master number')).toBeNull();
    expect(getNumberCard('birthday').getByText('Master number')).toBeOnTheScreen();
});

test('5. ANA has Soul Urge 2 and Expression 7', async () => {
    await calculateNumerology('ANA');

    expect([getNumber('soulUrge'), getNumber('expression')]).toEqual([2, 7]);
});

test.each(['ሰላም', 'selam'])(
    '6. %s is read as selam, with Expression 5 and Soul Urge 6',
    async name => {
        await calculateNumerology(name);
        expect([getNumber('expression'), getNumber('soulUrge')]).toEqual([5, 6]);

        await pressButton('Show details');
        expect(screen.getAllByText('selam').at(-1)).toBeOnTheScreen();
    },
);

test('7. Leo and Sagittarius are Fire–Fire, with four bars and an overall score of 86', async () => {
    await openTabWithoutProfile('Match');
    await selectMatchSigns('Leo', 'Sagittarius');

    expect(screen.getByText('Fire–Fire')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overall: 86 of 100')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^(?!Overall).*: \d+ of 100$/)).toHaveLength(4);
});

test('8. 2000-01-20 is a yin Earth Rabbit', async () => {
    await openTabWithoutProfile('Chinese');
    await enterDate('20', 'January', '2000');

    expect(screen.getAllByText(/^(Rabbit|Earth|Yin)$/)).toHaveLength(3);
    expect(
        screen.getByText(/before that year’s lunar new year, 5 February 2000/),
    ).toBeOnTheScreen();
});

test('9. offline with an empty cache, Today loads and the phase is approximate', async () => {
    await openTabWithoutProfile('Today', {
        moonPhaseSource: createFakeMoonPhaseSource({mode: 'fail'}),
    });
    await selectOption('Leo');

    expect(listAreaTexts()).toHaveLength(4);
    expect(screen.getByText('approximate')).toBeOnTheScreen();
});

test('10. switching to Amharic changes the tabs and the forecast', async () => {
    await renderWithSamples();
    await openTab('Settings');
    await selectOption('አማርኛ');
    await openTab('ዛሬ');

    expect(listTabs(/^[\u1200-\u137F]+$/)).toHaveLength(7);
    expect(listAreaTexts().filter(hasEthiopic)).toHaveLength(4);
});

test('11. a denied permission leaves the reminder off and explains why', async () => {
    await openTabWithoutProfile('Settings', {
        reminderScheduler: createFakeReminderScheduler({permission: 'denied'}),
    });
    await setReminderSwitch(true);

    expect(isReminderSwitchOn()).toBe(false);
    expect(screen.getByRole('alert')).toHaveTextContent(/not allowed to send notifications/);
});

test('12. a saved match is listed, and a swipe deletes it', async () => {
    await openTabWithoutProfile('Match');
    await selectMatchSigns('Leo', 'Sagittarius');
    await pressButton('Save reading');
    await openTab('Saved');
    expect(screen.getByText('Leo + Sagittarius')).toBeOnTheScreen();

    await swipeReading(-150);
    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});
