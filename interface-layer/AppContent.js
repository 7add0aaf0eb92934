/**
 * @file The providers around the root navigator, or the retry page if the stored data did not
 * open.
 */

import RootNavigator from './navigation/RootNavigator';
import AppDataProvider from './providers/AppDataProvider';
import ClockProvider from './providers/ClockProvider';
import MotionProvider from './providers/MotionProvider';
import NoticeProvider from './providers/NoticeProvider';
import PreferencesProvider from './providers/PreferencesProvider';
import ProfilesProvider from './providers/ProfilesProvider';
import ReadingsProvider from './providers/ReadingsProvider';
import LaunchErrorPage from './screens/LaunchErrorPage';

const AppContent = ({clock, appData, hasFailed, onRetry}) => {
    if (!appData) {
        return hasFailed && <LaunchErrorPage onRetry={onRetry} />;
    }
    return (
        <AppDataProvider appData={appData}>
            <ClockProvider clock={clock}>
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
    );
};

export default AppContent;
