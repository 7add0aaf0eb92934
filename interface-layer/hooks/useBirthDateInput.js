/**
 * @file The state of a birth date field that starts at `initialDate`, in the language's calendar.
 */

import {useState} from 'react';
import {createDateInput, parseBirthDateInput} from '../../almanac-layer/calendar/dateInput';
import {catchInputError} from '../../almanac-layer/InputError';
import {useToday} from '../providers/ClockProvider';
import useDateFormat from './useDateFormat';

/** The returned `birthDate` is undefined while `input` is invalid. */
const useBirthDateInput = initialDate => {
    const {primaryCalendar} = useDateFormat();
    const today = useToday();
    const [editedInput, setInput] = useState(null);
    const input = editedInput ?? createDateInput(primaryCalendar, initialDate);

    return {
        input,
        setInput,
        isDateEdited: editedInput !== null,
        birthDate: catchInputError(() => parseBirthDateInput(input, today)).value,
    };
};

export default useBirthDateInput;
