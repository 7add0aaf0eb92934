/**
 * @file Replaces a tab whose rendering threw, while the other tabs keep working.
 */

import {useTranslation} from 'react-i18next';
import KeyboardSafeScroll from '../components/KeyboardSafeScroll';
import LanguageButton from '../components/LanguageButton';
import MascotMessage from '../components/MascotMessage';
import PageFrame from '../components/PageFrame';
import RaisedButton from '../components/RaisedButton';

const CrashPage = ({resetErrorBoundary}) => {
    const {t} = useTranslation();

    return (
        <PageFrame title={t('app.name')} leftButton={<LanguageButton />}>
            <KeyboardSafeScroll>
                <MascotMessage title={t('failure.crashTitle')} message={t('failure.crashMessage')}>
                    <RaisedButton label={t('common.retry')} onPress={resetErrorBoundary} />
                </MascotMessage>
            </KeyboardSafeScroll>
        </PageFrame>
    );
};

export default CrashPage;
