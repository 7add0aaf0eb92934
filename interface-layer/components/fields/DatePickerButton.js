/**
 * @file Opens a month picker for `calendar`, and passes the picked day on as a date input.
 */

import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {MAX_DATE} from '../../../almanac-layer/calendar/civilDate';
import {createDateInput} from '../../../almanac-layer/calendar/dateInput';
import useDisclosure from '../../hooks/useDisclosure';
import {useToday} from '../../providers/ClockProvider';
import DialogFrame from '../DialogFrame';
import RoundButton from '../RoundButton';
import EthiopianDatePicker from './EthiopianDatePicker';
import GregorianDatePicker from './GregorianDatePicker';

const DatePickerButton = ({calendar, date, maxDate = MAX_DATE, onChange}) => {
    const {t} = useTranslation();
    const today = useToday();
    const picker = useDisclosure();
    const isEthiopian = calendar === 'ethiopian';

    const handleOpen = () => {
        Keyboard.dismiss();
        picker.open();
    };

    const handleSelect = pickedDate => {
        onChange(createDateInput(calendar, pickedDate));
        picker.close();
    };

    const renderPicker = () => {
        const DatePicker = isEthiopian ? EthiopianDatePicker : GregorianDatePicker;

        return (
            <DialogFrame title={t('date.pick')} isScrollable={isEthiopian} onClose={picker.close}>
                <DatePicker date={date ?? today} maxDate={maxDate} onSelect={handleSelect} />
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
