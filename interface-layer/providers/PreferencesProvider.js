/**
 * @file Provides the stored settings, the current language and the actions that change them.
 */

import {createContext, useContext, useMemo, useState} from 'react';
import {getSuggestedLanguage} from '../locales/i18n';
import {useAppData} from './AppDataProvider';
import LanguageProvider from './LanguageProvider';
import {useNotices} from './NoticeProvider';

const PreferencesContext = createContext(null);

export const usePreferences = () => useContext(PreferencesContext);

const PreferencesProvider = ({children}) => {
    const {initialState, preferenceService} = useAppData();
    const {showNotice} = useNotices();
    const [settings, setSettings] = useState(initialState.settings);
    const [language, setLanguage] = useState(() => settings.lang ?? getSuggestedLanguage());

    const actions = useMemo(() => {
        /** Stores `changes`, then applies them. Shows a notice and changes nothing on failure. */
        const updateSettings = changes =>
            preferenceService
                .updateSettings(changes)
                .then(setSettings, error => showNotice({error}));

        /** Applies `lang` before storing it, so that a failed write can be read in `lang`. */
        const changeLanguage = lang => {
            setLanguage(lang);
            return updateSettings({lang});
        };

        return {updateSettings, changeLanguage};
    }, [preferenceService, showNotice]);

    const value = useMemo(() => ({settings, ...actions}), [settings, actions]);

    return (
        <PreferencesContext value={value}>
            <LanguageProvider language={language}>{children}</LanguageProvider>
        </PreferencesContext>
    );
};

export default PreferencesProvider;
