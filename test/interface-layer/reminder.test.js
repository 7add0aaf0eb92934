/**
 * @file The reminder's content, what rebuilds it, its permission and a tap on it.
 */

import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {flushUpdates, renderApp, renderWithSamples, returnToForeground} from '../support/renderApp';
import {
    fillField,
    isReminderSwitchOn,
    openTab,
    pressButton,
    selectOption,
    setReminderSwitch,
    skipOnboarding,
} from '../support/userActions';

const enableReminder = async () => {
    const services = await renderWithSamples();

    await openTab('Settings');
    await setReminderSwitch(true);
    return services;
};

test('defaults to 07:00, echoed on the Ethiopian clock', async () => {
    await renderApp();
    await skipOnboarding();
    await openTab('Settings');

    expect(screen.getByRole('button', {name: 'Reminder time: 07:00'})).toBeOnTheScreen();
    expect(screen.getByText('Ethiopian clock: 1:00 in the morning')).toBeOnTheScreen();
});

test('each of the 60 reminders has the headline that Today shows for its date', async () => {
    const {reminderScheduler} = await enableReminder();

    await openTab('Today');
    const nextDayButton = screen.getByRole('button', {name: 'Next day'});
    const headlines = Array.from({length: 60}, () => {
        fireEvent.press(nextDayButton);
        return screen.getByTestId('headline').props.children;
    });

    expect(reminderScheduler.pendingReminders.map(({body}) => body.split('\n')[0])).toEqual(
        headlines,
    );
});

test('names the sign and never the person', async () => {
    const {pendingReminders} = (await enableReminder()).reminderScheduler;

    expect(pendingReminders[0].title).toBe('Sagittarius today');
    expect(JSON.stringify(pendingReminders)).not.toContain('Tigist');
});

test('only the last reminder asks the user to open the app', async () => {
    const {pendingReminders} = (await enableReminder()).reminderScheduler;

    expect(pendingReminders.findIndex(({body}) => body.includes('Open Kokebe'))).toBe(59);
});

test.each([
    ['Noah Dawit', /Aquarius/],
    ['አማርኛ', /ሳጂታሪየስ/],
])('is rebuilt after choosing %s', async (optionName, expectedTitle) => {
    const {reminderScheduler} = await enableReminder();

    await selectOption(optionName);

    expect(reminderScheduler.pendingReminders).toHaveLength(60);
    expect(reminderScheduler.pendingReminders[0].title).toMatch(expectedTitle);
});

test('is rebuilt for the current date and zone on return to the app', async () => {
    const {clock, reminderScheduler} = await enableReminder();

    setTimeZone('Africa/Addis_Ababa');
    clock.setInstant('2027-02-01T12:00:00Z');
    await returnToForeground();

    expect(reminderScheduler.pendingReminders[0].fireAt).toEqual(
        new Date('2027-02-02T06:45:00+03:00'),
    );
});

test('is rebuilt for a typed time', async () => {
    const {reminderScheduler} = await enableReminder();

    await pressButton(/^Reminder time/);
    await pressButton('Type the time');
    fillField('Hour', '10');
    fillField('Minute', '5');
    await pressButton('OK');

    expect(reminderScheduler.pendingReminders[0].fireAt).toEqual(new Date('2027-01-08T10:05:00Z'));
});

test('turning it off cancels every reminder', async () => {
    const {reminderScheduler} = await enableReminder();

    await setReminderSwitch(false);

    expect(reminderScheduler.pendingReminders).toEqual([]);
});

describe('after the permission is withdrawn', () => {
    let reminderScheduler;

    beforeEach(async () => {
        ({reminderScheduler} = await enableReminder());
        reminderScheduler.permission = 'denied';
        await returnToForeground();
    });

    test('the toggle is off and nothing is pending', () => {
        expect(isReminderSwitchOn()).toBe(false);
        expect(reminderScheduler.pendingReminders).toEqual([]);
    });

    test('the explanation links to the system settings', async () => {
        await pressButton('Open phone settings');

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    test('the explanation disappears once the permission returns', async () => {
        reminderScheduler.permission = 'granted';
        await returnToForeground();

        expect(screen.queryByText('Open phone settings')).toBeNull();
    });
});

test('a tap on a reminder opens today’s own forecast', async () => {
    const {reminderScheduler} = await renderWithSamples();

    await selectOption('Year');
    await openTab('Chinese');
    await act(async () => reminderScheduler.emitOpen());
    await flushUpdates();

    expect(screen.getByRole('radio', {name: 'Day'})).toBeChecked();
});
