/**
 * @file The reload after a time zone change.
 */

import {reloadAppAsync} from 'expo';
import {getCalendars} from 'expo-localization';
import {reloadOnTimeZoneChange} from '../../../service-layer/device/timeZoneReload';

jest.mock('expo', () => ({reloadAppAsync: jest.fn()}));
jest.mock('expo-localization', () => ({getCalendars: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

test.each([
    ['America/New_York', 'active', 1],
    ['America/New_York', 'background', 0],
    ['Africa/Addis_Ababa', 'active', 0],
])(
    'launched in Addis Ababa, zone %s and state %s reload %i times',
    (timeZone, state, reloadCount) => {
        const appState = {addEventListener: jest.fn()};

        getCalendars.mockReturnValue([{timeZone: 'Africa/Addis_Ababa'}]);
        reloadOnTimeZoneChange(appState);
        const [[, listener]] = appState.addEventListener.mock.calls;

        getCalendars.mockReturnValue([{timeZone}]);
        listener(state);

        expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
    },
);
