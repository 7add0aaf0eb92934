/**
 * @file The development entry point: passes fakes for the network and notifications to the app.
 */

import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';
import App from '../App';
import {systemClock} from '../service-layer/device/systemClock';
import {createFakeMoonPhaseSource} from '../test/standIns/fakeMoonPhaseSource';
import {createFakeReminderScheduler} from '../test/standIns/fakeReminderScheduler';
import {storeSampleData} from './sampleData';

/** Reads the `moon`, `permission` and `samples` query parameters of the launch URL. */
const createServices = async () => {
    const launchUrl = await Linking.getInitialURL();
    const options = new URLSearchParams(launchUrl?.split('?')[1]);
    const services = {
        moonPhaseSource: createFakeMoonPhaseSource({mode: options.get('moon') ?? 'ok'}),
        reminderScheduler: createFakeReminderScheduler({
            permission: options.get('permission') ?? 'granted',
        }),
        storage: AsyncStorage,
        clock: systemClock,
    };

    if (options.has('samples')) {
        await storeSampleData(services);
    }
    return services;
};

const DevelopmentApp = () => {
    const [services, setServices] = useState(null);

    useEffect(() => {
        createServices().then(setServices);
    }, []);

    return services && <App services={services} />;
};

registerRootComponent(DevelopmentApp);
