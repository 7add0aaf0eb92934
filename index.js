/**
 * @file The production entry point: passes the real services to the app.
 */

import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import {AppState, Platform} from 'react-native';
import App from './App';
import {
    createHostedMoonPhaseSource,
    USNO_ORIGIN,
} from './service-layer/device/hostedMoonPhaseSource';
import {notificationScheduler} from './service-layer/device/notificationScheduler';
import {systemClock} from './service-layer/device/systemClock';
import {reloadOnTimeZoneChange} from './service-layer/device/timeZoneReload';
import {unsupportedScheduler} from './service-layer/device/unsupportedScheduler';

const isBrowser = Platform.OS === 'web';

const services = {
    moonPhaseSource: createHostedMoonPhaseSource({
        origin: USNO_ORIGIN,
        // Browsers forbid setting the User-Agent header.
        userAgent: isBrowser ? undefined : 'Kokebe',
    }),
    reminderScheduler: isBrowser ? unsupportedScheduler : notificationScheduler,
    storage: AsyncStorage,
    clock: systemClock,
};

if (!isBrowser) {
    reloadOnTimeZoneChange(AppState);
}

const ProductionApp = () => <App services={services} />;

registerRootComponent(ProductionApp);
