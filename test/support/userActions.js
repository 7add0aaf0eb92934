/**
 * @file User actions on the rendered app. Each acts on the last match, which is in the topmost
 * dialog.
 */

import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Modal, Switch} from 'react-native';
import {flushUpdates, renderWithSamples} from './renderApp';

const pressElement = async element => {
    fireEvent.press(element);
    await flushUpdates();
    await flushUpdates();
};

export const pressButton = name => pressElement(screen.getAllByRole('button', {name}).at(-1));

export const selectOption = name => pressElement(screen.getAllByRole('radio', {name}).at(-1));

export const listTabs = name =>
    within(screen.getByTestId('tab-bar')).getAllByRole(/tab|button/, {name});

export const openTab = name => pressElement(listTabs(name)[0]);

export const getField = label => screen.getAllByLabelText(label).at(-1);

export const fillField = (label, text) => fireEvent.changeText(getField(label), text);

export const enterDate = async (day, monthName, year) => {
    fillField('Day', day);
    await pressButton(/^Month:/);
    await selectOption(monthName);
    fillField('Year', year);
};

/** Testing Library does not recognise Android's native switch, so it is found by type. */
const getReminderSwitch = () => screen.UNSAFE_getByType(Switch);

export const isReminderSwitchOn = () => getReminderSwitch().props.value;

export const setReminderSwitch = async isOn => {
    fireEvent(getReminderSwitch(), 'valueChange', isOn);
    await flushUpdates();
    await flushUpdates();
};

/** Sends what Android's back button sends to the topmost dialog. */
export const requestDialogClose = () =>
    act(async () => screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose());

export const skipOnboarding = async () => {
    await pressButton('Continue');
    await pressButton('Skip for now');
};

export const selectMatchSigns = async (signNameA, signNameB) => {
    await openTab('Match');
    await pressButton('Person A');
    await selectOption(signNameA);
    await pressButton('Person B');
    await selectOption(signNameB);
};

export const listAreaTexts = () =>
    screen.getAllByTestId('area-text').map(({props}) => props.children);

export const openSavedWithSamples = async () => {
    const services = await renderWithSamples();

    await openTab('Saved');
    await flushUpdates(500);
    return services;
};
