/**
 * @file Provides the stored settings, the current language and the actions that change them.
 */

import {createContext, useContext, useMemo, useState} from 'react';
import {getSuggestedLanguage} from '../locales/i18n';
import {useAppData} from './AppDataProvider';
import {useNotices} from './NoticeProvider';

const SettingsContext = createContext(null);
const LanguageContext = createContext(null);
const ActionsContext = createContext(null);

export const useSettings = () => useContext(SettingsContext);

export const useLanguage = () => useContext(LanguageContext);

export const usePreferenceActions = () => useContext(ActionsContext);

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

    return (
        <ActionsContext value={actions}>
            <SettingsContext value={settings}>
                <LanguageContext value={language}>{children}</LanguageContext>
            </SettingsContext>
        </ActionsContext>
    );
};

export default PreferencesProvider;
