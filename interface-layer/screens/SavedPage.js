/**
 * @file The Saved tab: stored readings, newest first, filtered by kind.
 */

import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {getReadingKind, READING_KINDS} from '../../service-layer/readingService';
import MascotMessage from '../components/MascotMessage';
import RaisedButton from '../components/RaisedButton';
import ReadingListItem from '../components/saved/ReadingListItem';
import SegmentedControl from '../components/SegmentedControl';
import TabPageFrame from '../components/TabPageFrame';
import useReadingQuery from '../hooks/useReadingQuery';
import {useReadings} from '../providers/ReadingsProvider';
import styles from '../styles/SavedPageStyles';

const SavedPage = ({navigation, route}) => {
    const {t} = useTranslation();
    const {listReadingKeys} = useReadings();
    const {data: keys, error, retry} = useReadingQuery(listReadingKeys);
    const kind = route.params?.kind ?? 'all';
    const hasReadings = keys?.length > 0;
    const visibleKeys = keys?.filter(key => kind === 'all' || getReadingKind(key) === kind);

    const renderEmptyState = () => {
        if (error) {
            return (
                <MascotMessage title={t('failure.launchTitle')} message={t('errors.readFailed')}>
                    <RaisedButton label={t('common.retry')} onPress={retry} />
                </MascotMessage>
            );
        }
        if (keys?.length === 0) {
            return (
                <MascotMessage
                    title={t('saved.emptyTitle')}
                    message={t('saved.emptyMessage')}
                    size={160}>
                    <RaisedButton
                        label={t('saved.goToToday')}
                        onPress={() => navigation.navigate('today')}
                    />
                </MascotMessage>
            );
        }
        return (
            keys && (
                <MascotMessage
                    title={t('saved.emptyKindTitle')}
                    message={t('saved.emptyKindMessage')}
                />
            )
        );
    };

    const filter = hasReadings && (
        <SegmentedControl
            label={t('saved.filter')}
            options={['all', ...READING_KINDS]}
            getOptionLabel={option => t(`kinds.${option}`)}
            optionMinWidth="30%"
            value={kind}
            onChange={option => navigation.setParams({kind: option})}
        />
    );

    return (
        <TabPageFrame
            title={t('tabs.saved')}
            subtitle={hasReadings && t('saved.subtitle')}
            isScrollable={false}>
            <GestureHandlerRootView>
                <FlatList
                    data={visibleKeys}
                    keyExtractor={key => key}
                    renderItem={({item}) => <ReadingListItem readingKey={item} />}
                    initialNumToRender={6}
                    windowSize={5}
                    // Clipping a row on Android would dismiss the dialog that it holds.
                    removeClippedSubviews={false}
                    keyboardShouldPersistTaps="handled"
                    ListHeaderComponent={filter || null}
                    ListEmptyComponent={renderEmptyState()}
                    contentContainerStyle={styles.list}
                />
            </GestureHandlerRootView>
        </TabPageFrame>
    );
};

export default SavedPage;
