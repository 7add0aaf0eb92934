/**
 * @file Provides the date and time formatters for the current language.
 */

import {useTranslation} from 'react-i18next';
import {createDateFormat} from '../utils/dateFormat';

const useDateFormat = () => createDateFormat(useTranslation().i18n.language);

export default useDateFormat;
