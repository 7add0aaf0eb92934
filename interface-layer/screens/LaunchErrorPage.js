/**
 * @file Shown when the stored data cannot be read at launch. It writes nothing.
 */

import {useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import KeyboardSafeScroll from '../components/KeyboardSafeScroll';
import MascotMessage from '../components/MascotMessage';
import PageFrame from '../components/PageFrame';
import RaisedButton from '../components/RaisedButton';
import TextButton from '../components/TextButton';
import {getI18n, getOtherLanguage, getSuggestedLanguage} from '../locales/i18n';

const LaunchErrorPage = ({onRetry}) => {
    const insets = useSafeAreaInsets();
    const [language, setLanguage] = useState(getSuggestedLanguage);
    const {t} = getI18n(language);
    const otherLanguage = getOtherLanguage(language);

    return (
        <PageFrame title={t('app.name')}>
            <KeyboardSafeScroll bottomInset={insets.bottom}>
                <MascotMessage title={t('failure.launchTitle')} message={t('errors.readFailed')}>
                    <RaisedButton label={t('common.retry')} onPress={onRetry} />
                    <TextButton
                        label={t('language.name', {lng: otherLanguage})}
                        align="center"
                        onPress={() => setLanguage(otherLanguage)}
                    />
                </MascotMessage>
            </KeyboardSafeScroll>
        </PageFrame>
    );
};

export default LaunchErrorPage;
