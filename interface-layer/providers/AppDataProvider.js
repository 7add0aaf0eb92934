/**
 * @file Provides the services and the initial state that openAppData returned.
 */

import {createContext, useContext} from 'react';

const AppDataContext = createContext(null);

export const useAppData = () => useContext(AppDataContext);

const AppDataProvider = ({appData, children}) => (
    <AppDataContext value={appData}>{children}</AppDataContext>
);

export default AppDataProvider;
