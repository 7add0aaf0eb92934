/**
 * @file Opens the stored data at launch, on a retry, and again after all data is deleted.
 */

import {useEffect, useState} from 'react';
import {openAppData} from '../../service-layer/appData';

/** Returns `{appData, hasFailed, retry}`. `appData` is undefined until the data is open. */
const useAppDataLoader = services => {
    const [{status, appData}, setState] = useState({status: 'opening'});

    useEffect(() => {
        if (status !== 'opening') {
            return;
        }
        const handleOpened = openedData => {
            const deleteAllData = async () => {
                await openedData.deleteAllData();
                setState({status: 'opening'});
            };

            setState({status: 'open', appData: {...openedData, deleteAllData}});
        };

        openAppData(services).then(handleOpened, () => setState({status: 'failed'}));
    }, [services, status]);

    return {appData, hasFailed: status === 'failed', retry: () => setState({status: 'opening'})};
};

export default useAppDataLoader;
