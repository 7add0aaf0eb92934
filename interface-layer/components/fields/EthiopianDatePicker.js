/**
 * @file Picks a day from Ethiopian months, starting at the month of `date`.
 */

import {useState} from 'react';
import {toEthiopian} from '../../../almanac-layer/calendar/ethiopianCalendar';
import MonthBrowser from '../calendar/MonthBrowser';

const EthiopianDatePicker = ({date, maxDate, onSelect}) => {
    const [yearMonth, setYearMonth] = useState(() => toEthiopian(date));

    return (
        <MonthBrowser
            yearMonth={yearMonth}
            selectedDate={date}
            maxDate={maxDate}
            onMonthChange={setYearMonth}
            onSelect={onSelect}
        />
    );
};

export default EthiopianDatePicker;
