/**
 * @file The top bar's button that switches to the other language.
 */

import {useTranslation} from 'react-i18next';
import {getOtherLanguage} from '../locales/i18n';
import {usePreferenceActions} from '../providers/PreferencesProvider';
import RoundButton from './RoundButton';
import ScriptText from './ScriptText';

const LanguageButton = () => {
    const {t, i18n} = useTranslation();
    const {changeLanguage} = usePreferenceActions();
    const otherLanguage = getOtherLanguage(i18n.language);

    return (
        <RoundButton
            label={t('language.switch')}
            variant="outlined"
            onPress={() => changeLanguage(otherLanguage)}>
            <ScriptText variant="button" maxFontSizeMultiplier={1}>
                {t('language.abbreviation', {lng: otherLanguage})}
            </ScriptText>
        </RoundButton>
    );
};

export default LanguageButton;
