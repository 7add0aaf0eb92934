/**
 * @file Steps to the previous or next period of a forecast, and back to the current one.
 */

import {useTranslation} from 'react-i18next';
import {addDays, isSupportedDate} from '../../../almanac-layer/calendar/civilDate';
import {useToday} from '../../providers/ClockProvider';
import Column from '../Column';
import Stepper from '../Stepper';
import TextButton from '../TextButton';
import PeriodRange from './PeriodRange';

const PeriodStepper = ({forecast, onDateChange}) => {
    const {t} = useTranslation();
    const today = useToday();
    const {span, startDate, endDate} = forecast;

    const createStepHandler = date => (isSupportedDate(date) ? () => onDateChange(date) : null);

    return (
        <Column>
            <Stepper
                previousLabel={t(`today.previous.${span}`)}
                nextLabel={t(`today.next.${span}`)}
                onPrevious={createStepHandler(addDays(startDate, -1))}
                onNext={createStepHandler(addDays(endDate, 1))}>
                <PeriodRange forecast={forecast} />
            </Stepper>
            {(today < startDate || today > endDate) && (
                <TextButton
                    label={t(`today.current.${span}`)}
                    icon="undo"
                    align="center"
                    onPress={() => onDateChange(today)}
                />
            )}
        </Column>
    );
};

export default PeriodStepper;
