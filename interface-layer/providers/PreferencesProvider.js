/**
 * @file Provides the stored settings and the actions that change them.
 */

import {createContext, useContext, useMemo, useState} from 'react';
import {I18nContext} from 'react-i18next';
import {useAppData} from './AppDataProvider';
import {useNotices} from './NoticeProvider';

const PreferencesContext = createContext(null);

export const usePreferences = () => useContext(PreferencesContext);

const PreferencesProvider = ({children}) => {
    const {i18n} = useContext(I18nContext);
    const {initialState, preferenceService} = useAppData();
    const {showNotice} = useNotices();
    const [settings, setSettings] = useState(initialState.settings);

    const actions = useMemo(() => {
        /** Stores `changes`, then applies them. Shows a notice and changes nothing on failure. */
        const updateSettings = changes =>
            preferenceService
                .updateSettings(changes)
                .then(setSettings, error => showNotice({error}));

        /** Applies `lang` before storing it, so that a failed write can be read in `lang`. */
        const changeLanguage = lang => {
            i18n.changeLanguage(lang);
            return updateSettings({lang});
        };

        return {updateSettings, changeLanguage};
    }, [i18n, preferenceService, showNotice]);

    const value = useMemo(() => ({settings, ...actions}), [settings, actions]);

    return <PreferencesContext value={value}>{children}</PreferencesContext>;
};

export default PreferencesProvider;
