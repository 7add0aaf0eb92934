/**
 * @file Provides the date and time formatters for the current language.
 */

import {useTranslation} from 'react-i18next';
import {createDateFormat} from '../utils/dateFormat';

const useDateFormat = () => {
    const {t, i18n} = useTranslation();

    return createDateFormat(t, i18n.language);
};

export default useDateFormat;
