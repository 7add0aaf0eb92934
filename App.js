/**
 * @file The app root: the providers around the root navigator. An entry point supplies `services`.
 */

import {useFonts} from 'expo-font';
import {StatusBar} from 'expo-status-bar';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {FONT_FILES} from './interface-layer/assets/fonts';
import {createI18n, getSuggestedLanguage} from './interface-layer/locales/i18n';
import RootNavigator from './interface-layer/navigation/RootNavigator';
import AppDataProvider from './interface-layer/providers/AppDataProvider';
import ClockProvider from './interface-layer/providers/ClockProvider';
import NoticeProvider from './interface-layer/providers/NoticeProvider';
import PreferencesProvider from './interface-layer/providers/PreferencesProvider';
import ProfilesProvider from './interface-layer/providers/ProfilesProvider';
import ReadingsProvider from './interface-layer/providers/ReadingsProvider';
import ThemeProvider from './interface-layer/providers/ThemeProvider';
import styles from './interface-layer/styles/AppStyles';

const App = ({services}) => {
    const [i18n] = useState(() => createI18n(getSuggestedLanguage()));
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

    return (
        <SafeAreaProvider style={styles.root}>
            <I18nextProvider i18n={i18n}>
                <ThemeProvider>
                    <StatusBar style="light" />
                    <ClockProvider clock={services.clock}>
                        <AppDataProvider services={services}>
                            <NoticeProvider>
                                <PreferencesProvider>
                                    <ProfilesProvider>
                                        <ReadingsProvider>
                                            {(areFontsLoaded || fontError) && <RootNavigator />}
                                        </ReadingsProvider>
                                    </ProfilesProvider>
                                </PreferencesProvider>
                            </NoticeProvider>
                        </AppDataProvider>
                    </ClockProvider>
                </ThemeProvider>
            </I18nextProvider>
        </SafeAreaProvider>
    );
};

export default App;
