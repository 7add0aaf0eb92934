/**
 * @file Shows onboarding on the first launch and the tabs afterwards.
 */

import useReminderSync from '../hooks/useReminderSync';
import {usePreferences} from '../providers/PreferencesProvider';
import OnboardingPage from '../screens/OnboardingPage';
import TabNavigator from './TabNavigator';

const RootNavigator = () => {
    const {settings} = usePreferences();

    useReminderSync();

    return settings.hasOnboarded ? <TabNavigator /> : <OnboardingPage />;
};

export default RootNavigator;
