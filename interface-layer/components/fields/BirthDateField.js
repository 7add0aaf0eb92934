/**
 * @file The birth date field of every screen: either calendar, typed or picked, echoing the other.
 */

import {useTranslation} from 'react-i18next';
import {
    CALENDARS,
    parseBirthDateInput,
    swapCalendar,
} from '../../../almanac-layer/calendar/dateInput';
import {catchInputError} from '../../../almanac-layer/InputError';
import useDateFormat from '../../hooks/useDateFormat';
import {useToday} from '../../providers/ClockProvider';
import {COLORS} from '../../utils/constants';
import Column from '../Column';
import Note from '../Note';
import Row from '../Row';
import ScriptText from '../ScriptText';
import SegmentedControl from '../SegmentedControl';
import DatePartsField from './DatePartsField';
import DatePickerButton from './DatePickerButton';

const BirthDateField = ({value, isSubmitted, onChange}) => {
    const {t} = useTranslation();
    const {formatLongDate, primaryCalendar, secondaryCalendar} = useDateFormat();
    const today = useToday();
    const {value: date, error} = catchInputError(() => parseBirthDateInput(value, today));
    const otherCalendar = CALENDARS[value.calendar].other;

    const handleCalendarChange = calendar => {
        if (calendar !== value.calendar) {
            onChange(swapCalendar(value));
        }
    };

    return (
        <Column gap={6} role="group" aria-label={t('date.birthDate')}>
            <ScriptText variant="caption" color={COLORS.soft}>
                {t('date.birthDate')}
            </ScriptText>
            <Row>
                <Column fill>
                    <SegmentedControl
                        label={t('date.calendar')}
                        options={[primaryCalendar, secondaryCalendar]}
                        getOptionLabel={calendar => t(`calendars.${calendar}`)}
                        value={value.calendar}
                        onChange={handleCalendarChange}
                    />
                </Column>
                <DatePickerButton input={value} maxDate={today} onChange={onChange} />
            </Row>
            <DatePartsField
                value={value}
                error={error}
                isSubmitted={isSubmitted}
                onChange={onChange}
            />
            {date && (
                <Note icon="calendar" color={COLORS.mint}>
                    {t(`date.echo.${otherCalendar}`, {date: formatLongDate(date, otherCalendar)})}
                </Note>
            )}
        </Column>
    );
};

export default BirthDateField;
