/**
 * @file The Save and Share buttons below a result.
 */

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../providers/ClockProvider';
import {useNotices} from '../../providers/NoticeProvider';
import {useProfiles} from '../../providers/ProfilesProvider';
import {useReadings} from '../../providers/ReadingsProvider';
import {formatDefaultLabel} from '../../utils/readingText';
import RaisedButton from '../RaisedButton';
import Row from '../Row';
import ShareButton from './ShareButton';

const ResultActions = ({payload}) => {
    const {t, i18n} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const {activeProfile} = useProfiles();
    const {saveReading} = useReadings();
    const {showNotice} = useNotices();

    const handleSave = async () => {
        try {
            await saveReading({
                label: formatDefaultLabel(i18n.language, payload, today),
                profileId: activeProfile?.id ?? null,
                lang: i18n.language,
                payload,
            });
            showNotice({
                messageKey: 'saved.confirmation',
                actionKey: 'saved.view',
                onAction: () => navigation.navigate('saved', {kind: 'all'}),
            });
        } catch (error) {
            showNotice({error});
        }
    };

    return (
        <Row wrap>
            <RaisedButton label={t('saved.saveReading')} icon="bookmark" onPress={handleSave} />
            <ShareButton payload={payload} lang={i18n.language} />
        </Row>
    );
};

export default ResultActions;
