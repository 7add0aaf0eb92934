/**
 * @file The app root: loads the fonts, the stored data and the interface in parallel. An entry
 * point supplies `services`.
 */

import {useFonts} from 'expo-font';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useState} from 'react';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {FONT_FILES} from './interface-layer/assets/fonts';
import useAppDataLoader from './interface-layer/hooks/useAppDataLoader';
import styles from './interface-layer/styles/AppStyles';

const App = ({services}) => {
    const [{default: AppContent}, setContentModule] = useState({});

    useEffect(() => {
        // A web export parses this chunk off the main thread. Phones read it from the same bundle.
        import('./interface-layer/AppContent').then(setContentModule);
    }, []);

    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    const {appData, hasFailed, retry} = useAppDataLoader(services);

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
            <StatusBar style="light" />
            {AppContent && (areFontsLoaded || fontError) && (
                <AppContent
                    clock={services.clock}
                    appData={appData}
                    hasFailed={hasFailed}
                    onRetry={retry}
                />
            )}
        </SafeAreaProvider>
    );
};

export default App;
