/**
 * @file Opens the stored data and provides its services, or shows a retry page if a read fails.
 */

import {createContext, useContext, useEffect, useState} from 'react';
import {I18nContext} from 'react-i18next';
import {openAppData} from '../../service-layer/appData';
import {getSuggestedLanguage} from '../locales/i18n';
import LaunchErrorPage from '../screens/LaunchErrorPage';

const AppDataContext = createContext(null);

export const useAppData = () => useContext(AppDataContext);

const AppDataProvider = ({services, children}) => {
    const {i18n} = useContext(I18nContext);
    const [state, setState] = useState({status: 'opening'});

    useEffect(() => {
        if (state.status !== 'opening') {
            return;
        }
        const handleOpened = async appData => {
            const deleteAllData = async () => {
                await appData.deleteAllData();
                setState({status: 'opening'});
            };

            await i18n.changeLanguage(appData.initialState.settings.lang ?? getSuggestedLanguage());
            setState({status: 'open', appData: {...appData, deleteAllData}});
        };

        openAppData(services).then(handleOpened, () => setState({status: 'failed'}));
    }, [i18n, services, state.status]);

    if (state.status === 'failed') {
        return <LaunchErrorPage onRetry={() => setState({status: 'opening'})} />;
    }
    return (
        state.status === 'open' && <AppDataContext value={state.appData}>{children}</AppDataContext>
    );
};

export default AppDataProvider;
