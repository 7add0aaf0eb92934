/**
 * @file Reloads the app after a time zone change, because Hermes caches UTC offsets until then.
 */

import {reloadAppAsync} from 'expo';
import {getCalendars} from 'expo-localization';

const getTimeZone = () => getCalendars()[0].timeZone;

/** `appState` is React Native's AppState. The zone is compared on each return to the app. */
export const reloadOnTimeZoneChange = appState => {
    const launchTimeZone = getTimeZone();

    appState.addEventListener('change', state => {
        if (state === 'active' && getTimeZone() !== launchTimeZone) {
            reloadAppAsync('Time zone changed');
        }
    });
};
