/**
 * @file The choice between English and Amharic, each named in its own language.
 */

import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '../../service-layer/storage/recordSchemas';
import {usePreferenceActions} from '../providers/PreferencesProvider';
import SegmentedControl from './SegmentedControl';

const LanguageOptions = () => {
    const {t, i18n} = useTranslation();
    const {changeLanguage} = usePreferenceActions();

    return (
        <SegmentedControl
            label={t('language.title')}
            options={LANGUAGES}
            getOptionLabel={language => t('language.name', {lng: language})}
            value={i18n.language}
            onChange={changeLanguage}
        />
    );
};

export default LanguageOptions;
