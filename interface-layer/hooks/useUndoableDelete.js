/**
 * @file Provides a function that deletes a reading and offers to undo it.
 */

import {getReadingKey} from '../../service-layer/readingService';
import {useNotices} from '../providers/NoticeProvider';
import {useReadings} from '../providers/ReadingsProvider';

const useUndoableDelete = () => {
    const {deleteReading, restoreReading} = useReadings();
    const {showNotice} = useNotices();

    const undoDelete = reading =>
        restoreReading(reading).catch(error =>
            showNotice({error, actionKey: 'common.retry', onAction: () => undoDelete(reading)}),
        );

    return async reading => {
        try {
            await deleteReading(getReadingKey(reading));
            showNotice({
                messageKey: 'saved.deleted',
                actionKey: 'saved.undo',
                onAction: () => undoDelete(reading),
            });
        } catch (error) {
            showNotice({error});
        }
    };
};

export default useUndoableDelete;
