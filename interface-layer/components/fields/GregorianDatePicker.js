/**
 * @file Picks a day from Gregorian months, with the calendar of react-native-paper-dates.
 */

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {Calendar, registerTranslation} from 'react-native-paper-dates';
import {MIN_DATE, splitDate} from '../../../almanac-layer/calendar/civilDate';
import {createLocalInstant, getLocalDate} from '../../../service-layer/localTime';
import styles from '../../styles/GregorianDatePickerStyles';
import {PAPER_SETTINGS, PAPER_THEME} from '../../utils/paperTheme';

const GregorianDatePicker = ({date, maxDate, onSelect}) => {
    const {t, i18n} = useTranslation();

    // The calendar reads only these strings; the library's others are for its modals.
    registerTranslation(i18n.language, {previous: t('month.previous'), next: t('month.next')});

    return (
        <View style={styles.calendar}>
            <PaperProvider theme={PAPER_THEME} settings={PAPER_SETTINGS}>
                <Calendar
                    mode="single"
                    locale={i18n.language}
                    startWeekOnMonday
                    date={createLocalInstant(date, '12:00')}
                    startYear={splitDate(MIN_DATE).year}
                    endYear={splitDate(maxDate).year}
                    validRange={{
                        startDate: createLocalInstant(MIN_DATE, '00:00'),
                        endDate: createLocalInstant(maxDate, '23:59'),
                    }}
                    onChange={selection => onSelect(getLocalDate(selection.date))}
                />
            </PaperProvider>
        </View>
    );
};

export default GregorianDatePicker;
