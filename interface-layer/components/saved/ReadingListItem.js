/**
 * @file Loads one saved reading when its row mounts, so that opening Saved reads only visible
 * rows.
 */

import {memo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import useReadingQuery from '../../hooks/useReadingQuery';
import {useReadings} from '../../providers/ReadingsProvider';
import styles from '../../styles/ReadingListItemStyles';
import ReadingCard from './ReadingCard';
import UnreadableReadingCard from './UnreadableReadingCard';

const ReadingListItem = ({readingKey}) => {
    const {loadReading} = useReadings();
    const {data: reading, error, retry} = useReadingQuery(loadReading, readingKey);

    // A missing record was just deleted, and the list is about to drop its row.
    if (error && error.code !== 'recordMissing') {
        return <UnreadableReadingCard readingKey={readingKey} error={error} onRetry={retry} />;
    }
    if (!reading) {
        return <View style={styles.placeholder} />;
    }
    return (
        <ErrorBoundary
            fallback={
                <UnreadableReadingCard readingKey={readingKey} error={{code: 'recordDamaged'}} />
            }>
            <ReadingCard reading={reading} />
        </ErrorBoundary>
    );
};

export default memo(ReadingListItem);
