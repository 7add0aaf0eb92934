/**
 * @file Provides a function that deletes a reading. One undo restores a whole run of deletions.
 */

import {getReadingKey} from '../../service-layer/readingService';
import {useNotices} from '../providers/NoticeProvider';
import {useReadings} from '../providers/ReadingsProvider';

const useUndoableDelete = () => {
    const {deleteReading, restoreReading} = useReadings();
    const {showNotice, updateNotice} = useNotices();

    const undoDeletes = deletedReadings =>
        Promise.all(deletedReadings.map(reading => restoreReading(reading))).catch(error =>
            showNotice({
                error,
                deletedReadings,
                actionKey: 'common.retry',
                onAction: () => undoDeletes(deletedReadings),
            }),
        );

    const offerUndo = reading =>
        updateNotice(currentNotice => {
            const deletedReadings = [...(currentNotice?.deletedReadings ?? []), reading];

            return {
                deletedReadings,
                messageKey: deletedReadings.length > 1 ? 'saved.deletedSeveral' : 'saved.deleted',
                actionKey: 'saved.undo',
                onAction: () => undoDeletes(deletedReadings),
            };
        });

    return reading =>
        deleteReading(getReadingKey(reading)).then(
            () => offerUndo(reading),
            error => showNotice({error}),
        );
};

export default useUndoableDelete;
