/**
 * @file Shares `payload` as text in `lang` through the system's share sheet.
 */

import {useTranslation} from 'react-i18next';
import {Share, View} from 'react-native';
import useSubmit from '../../hooks/useSubmit';
import styles from '../../styles/ShareButtonStyles';
import {formatShareText} from '../../utils/readingText';
import ErrorNote from '../ErrorNote';
import RaisedButton from '../RaisedButton';

const ShareButton = ({payload, lang}) => {
    const {t} = useTranslation();
    const {submit, error} = useSubmit(() => Share.share({message: formatShareText(lang, payload)}));

    // A browser reports a dismissed share sheet as an AbortError.
    const hasFailed = error && error.name !== 'AbortError';

    return (
        <>
            <RaisedButton
                label={t('share.action')}
                icon="share"
                variant="secondary"
                onPress={submit}
            />
            {hasFailed && (
                <View style={styles.error}>
                    <ErrorNote error={{code: 'shareFailed'}} />
                </View>
            )}
        </>
    );
};

export default ShareButton;
