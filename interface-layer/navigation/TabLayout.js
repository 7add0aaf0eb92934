/**
 * @file Isolates a tab: it contains a crash, and a hidden tab changes language in the background.
 */

import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import LanguageProvider from '../providers/LanguageProvider';
import {useLanguage} from '../providers/PreferencesProvider';
import CrashPage from '../screens/CrashPage';

const TabLayout = ({children}) => {
    const language = useLanguage();
    const deferredLanguage = useDeferredValue(language);
    const isFocused = useIsFocused();

    return (
        <LanguageProvider language={isFocused ? language : deferredLanguage}>
            <ErrorBoundary FallbackComponent={CrashPage}>{children}</ErrorBoundary>
        </LanguageProvider>
    );
};

export default TabLayout;
