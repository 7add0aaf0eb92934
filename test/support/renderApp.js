/**
 * @file Renders the whole app on fake services.
 */

import {act, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import App from '../../App';
import STORED_ENTRIES from '../fixtures/storeVersion1.json';
import {createFakeClock} from '../standIns/fakeClock';
import {createFakeMoonPhaseSource} from '../standIns/fakeMoonPhaseSource';
import {createFakeReminderScheduler} from '../standIns/fakeReminderScheduler';
import {createFakeStorage} from '../standIns/fakeStorage';

/** Runs pending promises, and the timers that are due within `durationMs`. */
export const flushUpdates = (durationMs = 50) =>
    act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Resolves to the services, where `overrides` replace the default fakes. */
export const renderApp = async (overrides = {}) => {
    const services = {
        moonPhaseSource: createFakeMoonPhaseSource(),
        reminderScheduler: createFakeReminderScheduler(),
        storage: createFakeStorage(),
        clock: createFakeClock(),
        ...overrides,
    };

    render(<App services={services} />);
    await flushUpdates();
    await flushUpdates();
    return services;
};

/** Renders the app with five profiles (Tigist Alemu, Sagittarius, is active) and nine readings. */
export const renderWithSamples = ({entries, ...overrides} = {}) =>
    renderApp({storage: createFakeStorage({...STORED_ENTRIES, ...entries}), ...overrides});

export const restartApp = services => {
    screen.unmount();
    return renderApp(services);
};

export const returnToForeground = async () => {
    await act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
    await flushUpdates();
};

/** Returns the data of every stored record whose key starts with `prefix`. */
export const listStoredRecords = (storage, prefix) =>
    [...storage.entries]
        .filter(([key]) => key.startsWith(prefix))
        .map(([, text]) => JSON.parse(text).data);
