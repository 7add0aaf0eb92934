/**
 * @file Shows onboarding on the first launch and the tabs afterwards.
 */

import useReminderSync from '../hooks/useReminderSync';
import LanguageProvider from '../providers/LanguageProvider';
import {useLanguage, useSettings} from '../providers/PreferencesProvider';
import OnboardingPage from '../screens/OnboardingPage';
import TabNavigator from './TabNavigator';

const RootNavigator = () => {
    const settings = useSettings();
    const language = useLanguage();

    useReminderSync();

    // Each tab has its own LanguageProvider. One above them would re-render hidden tabs at once.
    return settings.hasOnboarded ? (
        <TabNavigator />
    ) : (
        <LanguageProvider language={language}>
            <OnboardingPage />
        </LanguageProvider>
    );
};

export default RootNavigator;
