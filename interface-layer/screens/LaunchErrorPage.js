/**
 * @file Shown when the stored data cannot be read at launch. It writes nothing.
 */

import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import KeyboardSafeScroll from '../components/KeyboardSafeScroll';
import MascotMessage from '../components/MascotMessage';
import PageFrame from '../components/PageFrame';
import RaisedButton from '../components/RaisedButton';
import TextButton from '../components/TextButton';
import {getOtherLanguage} from '../locales/i18n';

const LaunchErrorPage = ({onRetry}) => {
    const {t, i18n} = useTranslation();
    const insets = useSafeAreaInsets();
    const otherLanguage = getOtherLanguage(i18n.language);

    return (
        <PageFrame title={t('app.name')}>
            <KeyboardSafeScroll bottomInset={insets.bottom}>
                <MascotMessage title={t('failure.launchTitle')} message={t('errors.readFailed')}>
                    <RaisedButton label={t('common.retry')} onPress={onRetry} />
                    <TextButton
                        label={t('language.name', {lng: otherLanguage})}
                        align="center"
                        onPress={() => i18n.changeLanguage(otherLanguage)}
                    />
                </MascotMessage>
            </KeyboardSafeScroll>
        </PageFrame>
    );
};

export default LaunchErrorPage;
