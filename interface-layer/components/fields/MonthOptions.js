/**
 * @file A grid of the named months of a calendar.
 */

import {useTranslation} from 'react-i18next';
import {CALENDARS} from '../../../almanac-layer/calendar/dateInput';
import SegmentedControl from '../SegmentedControl';

const MonthOptions = ({calendar, value, onChange}) => {
    const {t} = useTranslation();

    return (
        <SegmentedControl
            label={t('date.chooseMonth')}
            options={Array.from({length: CALENDARS[calendar].monthCount}, (_, index) => index + 1)}
            getOptionLabel={month => t(`months.${calendar}.${month}`)}
            optionMinWidth="33%"
            value={value}
            onChange={onChange}
        />
    );
};

export default MonthOptions;
