/**
 * @file Provides a function that translates an InputError or StorageError by its code.
 */

import {useTranslation} from 'react-i18next';
import useDateFormat from './useDateFormat';

const useErrorFormat = () => {
    const {t} = useTranslation();
    const {formatLongDate} = useDateFormat();

    return ({code, params = {}}) =>
        t([`errors.${code}`, 'errors.unexpected'], {
            ...params,
            month: params.month && t(`months.${params.calendar}.${params.month}`),
            limitDate: params.limitDate && formatLongDate(params.limitDate, params.calendar),
        });
};

export default useErrorFormat;
