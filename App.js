/**
 * @file The app root: the providers around the root navigator. An entry point supplies `services`.
 */

import {useFonts} from 'expo-font';
import {StatusBar} from 'expo-status-bar';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {FONT_FILES} from './interface-layer/assets/fonts';
import useAppDataLoader from './interface-layer/hooks/useAppDataLoader';
import RootNavigator from './interface-layer/navigation/RootNavigator';
import AppDataProvider from './interface-layer/providers/AppDataProvider';
import ClockProvider from './interface-layer/providers/ClockProvider';
import MotionProvider from './interface-layer/providers/MotionProvider';
import NoticeProvider from './interface-layer/providers/NoticeProvider';
import PreferencesProvider from './interface-layer/providers/PreferencesProvider';
import ProfilesProvider from './interface-layer/providers/ProfilesProvider';
import ReadingsProvider from './interface-layer/providers/ReadingsProvider';
import LaunchErrorPage from './interface-layer/screens/LaunchErrorPage';
import styles from './interface-layer/styles/AppStyles';

const App = ({services}) => {
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    const {appData, hasFailed, retry} = useAppDataLoader(services);
    const canDrawText = areFontsLoaded || Boolean(fontError);

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
            <StatusBar style="light" />
            {canDrawText && hasFailed && <LaunchErrorPage onRetry={retry} />}
            {canDrawText && appData && (
                <AppDataProvider appData={appData}>
                    <ClockProvider clock={services.clock}>
                        <MotionProvider>
                            <NoticeProvider>
                                <PreferencesProvider>
                                    <ProfilesProvider>
                                        <ReadingsProvider>
                                            <RootNavigator />
                                        </ReadingsProvider>
                                    </ProfilesProvider>
                                </PreferencesProvider>
                            </NoticeProvider>
                        </MotionProvider>
                    </ClockProvider>
                </AppDataProvider>
            )}
        </SafeAreaProvider>
    );
};

export default App;
