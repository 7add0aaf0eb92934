/**
 * @file Opens a month picker at the date of `input`, and passes the picked day on as a date input.
 */

import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {MAX_DATE} from '../../../almanac-layer/calendar/civilDate';
import {createDateInput, estimateDate} from '../../../almanac-layer/calendar/dateInput';
import useDisclosure from '../../hooks/useDisclosure';
import {useToday} from '../../providers/ClockProvider';
import DialogFrame from '../DialogFrame';
import RoundButton from '../RoundButton';
import EthiopianDatePicker from './EthiopianDatePicker';
import GregorianDatePicker from './GregorianDatePicker';

const DatePickerButton = ({input, maxDate = MAX_DATE, onChange}) => {
    const {t} = useTranslation();
    const today = useToday();
    const picker = useDisclosure();
    const isEthiopian = input.calendar === 'ethiopian';

    const handleOpen = () => {
        Keyboard.dismiss();
        picker.open();
    };

    const handleSelect = pickedDate => {
        onChange(createDateInput(input.calendar, pickedDate));
        picker.close();
    };

    const renderPicker = () => {
        const startDate = estimateDate(input) ?? today;
        const DatePicker = isEthiopian ? EthiopianDatePicker : GregorianDatePicker;

        return (
            <DialogFrame title={t('date.pick')} isScrollable={isEthiopian} onClose={picker.close}>
                <DatePicker
                    date={startDate <= maxDate ? startDate : maxDate}
                    maxDate={maxDate}
                    onSelect={handleSelect}
                />
            </DialogFrame>
        );
    };

    return (
        <>
            <RoundButton
                label={t('date.pick')}
                icon="calendar"
                variant="outlined"
                onPress={handleOpen}
            />
            {picker.isOpen && renderPicker()}
        </>
    );
};

export default DatePickerButton;
