/**
 * @file Registers the current language's strings with react-native-paper-dates and returns its
 * locale.
 */

import {useTranslation} from 'react-i18next';
import {registerTranslation} from 'react-native-paper-dates';

const usePickerLocale = () => {
    const {t, i18n} = useTranslation();

    // The calendar and the clock read only these strings; the library's others are for its modals.
    registerTranslation(i18n.language, {
        previous: t('month.previous'),
        next: t('month.next'),
        hour: t('time.hour'),
        minute: t('time.minute'),
    });
    return i18n.language;
};

export default usePickerLocale;
