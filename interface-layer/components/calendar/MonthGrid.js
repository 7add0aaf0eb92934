/**
 * @file The `dates` of one Ethiopian month in weeks that start on Monday.
 */

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getWeekdayIndex, MIN_DATE, splitDate} from '../../../almanac-layer/calendar/civilDate';
import useDateFormat from '../../hooks/useDateFormat';
import {useToday} from '../../providers/ClockProvider';
import styles from '../../styles/MonthGridStyles';
import {COLORS} from '../../utils/constants';
import {formatHolidayName} from '../../utils/holidayFormat';
import ScriptText from '../ScriptText';
import DayButton from './DayButton';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const MonthGrid = ({dates, holidays, selectedDate, maxDate, onSelect}) => {
    const {t} = useTranslation();
    const {formatLongDate, formatWeekday} = useDateFormat();
    const today = useToday();

    const renderDay = (date, index) => {
        const holidayIds = holidays.filter(holiday => holiday.date === date).map(({id}) => id);
        const label = [
            formatWeekday(date),
            formatLongDate(date, 'ethiopian'),
            formatLongDate(date, 'gregorian'),
            ...(date === today ? [t('month.today')] : []),
            ...holidayIds.map(id => formatHolidayName(t, id)),
        ].join(t('common.listSeparator'));

        return (
            <View key={index} style={styles.cell}>
                <DayButton
                    label={label}
                    ethiopianDay={index + 1}
                    gregorianDay={splitDate(date).day}
                    holidayIds={holidayIds}
                    isToday={date === today}
                    isSelected={date === selectedDate}
                    disabled={date < MIN_DATE || date > maxDate}
                    onPress={() => onSelect(date)}
                />
            </View>
        );
    };

    return (
        <View role="radiogroup" aria-label={t('date.pick')} style={styles.grid}>
            {WEEKDAY_INDEXES.map(index => (
                <View key={index} style={styles.cell} aria-hidden>
                    <ScriptText
                        variant="footnote"
                        color={COLORS.soft}
                        align="center"
                        maxFontSizeMultiplier={1.1}>
                        {t(`shortWeekdays.${index}`)}
                    </ScriptText>
                </View>
            ))}
            {WEEKDAY_INDEXES.slice(0, getWeekdayIndex(dates[0])).map(index => (
                <View key={index} style={styles.cell} />
            ))}
            {dates.map(renderDay)}
        </View>
    );
};

export default MonthGrid;
