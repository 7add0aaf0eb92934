/**
 * @file A forecast's date range in both calendars.
 */

import {useTranslation} from 'react-i18next';
import useDateFormat from '../../hooks/useDateFormat';
import {COLORS} from '../../utils/constants';
import Column from '../Column';
import ScriptText from '../ScriptText';

const PeriodRange = ({forecast}) => {
    const {t} = useTranslation();
    const {formatRange, formatWeekday, secondaryCalendar} = useDateFormat();
    const weekdayPrefix =
        forecast.span === 'day'
            ? formatWeekday(forecast.startDate) + t('common.listSeparator')
            : '';

    return (
        <Column accessible aria-live="polite">
            <ScriptText variant="button" align="center">
                {weekdayPrefix + formatRange(forecast)}
            </ScriptText>
            <ScriptText variant="footnote" color={COLORS.soft} align="center">
                {formatRange(forecast, secondaryCalendar)}
            </ScriptText>
        </Column>
    );
};

export default PeriodRange;
