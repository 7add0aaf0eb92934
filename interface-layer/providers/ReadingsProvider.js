/**
 * @file Provides the actions on saved readings, and a revision number that increases after each
 * one.
 */

import {createContext, useContext, useMemo, useState} from 'react';
import {useAppData} from './AppDataProvider';

const ReadingsContext = createContext(null);

export const useReadings = () => useContext(ReadingsContext);

const ReadingsProvider = ({children}) => {
    const {readingService} = useAppData();
    const [revision, setRevision] = useState(0);

    const value = useMemo(() => {
        const trackRevision =
            mutate =>
            async (...args) => {
                const result = await mutate(...args);

                setRevision(current => current + 1);
                return result;
            };

        return {
            revision,
            listReadingKeys: readingService.listReadingKeys,
            loadReading: readingService.loadReading,
            saveReading: trackRevision(readingService.saveReading),
            renameReading: trackRevision(readingService.renameReading),
            deleteReading: trackRevision(readingService.deleteReading),
            restoreReading: trackRevision(readingService.restoreReading),
        };
    }, [readingService, revision]);

    return <ReadingsContext value={value}>{children}</ReadingsContext>;
};

export default ReadingsProvider;
