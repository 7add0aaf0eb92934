/**
 * @file An Ethiopian month with controls to step through months and to jump to any year.
 */

import {useTranslation} from 'react-i18next';
import {MAX_DATE} from '../../../almanac-layer/calendar/civilDate';
import {
    isSameMonth,
    listMonthDates,
    shiftMonth,
} from '../../../almanac-layer/calendar/ethiopianMonth';
import {holidaysOf} from '../../../almanac-layer/calendar/holidays';
import useDateFormat from '../../hooks/useDateFormat';
import useDisclosure from '../../hooks/useDisclosure';
import {COLORS, SIZES} from '../../utils/constants';
import Column from '../Column';
import LineIcon from '../LineIcon';
import PressableArea from '../PressableArea';
import Row from '../Row';
import ScriptText from '../ScriptText';
import Stepper from '../Stepper';
import MonthGrid from './MonthGrid';
import MonthJumpPanel from './MonthJumpPanel';

const MonthBrowser = ({yearMonth, selectedDate, maxDate = MAX_DATE, onMonthChange, onSelect}) => {
    const {t} = useTranslation();
    const {formatRange} = useDateFormat();
    const jumpPanel = useDisclosure();
    const dates = listMonthDates(yearMonth);
    const previousMonth = shiftMonth(yearMonth, -1, maxDate);
    const nextMonth = shiftMonth(yearMonth, 1, maxDate);

    const handleMonthChange = target => {
        onMonthChange(shiftMonth(target, 0, maxDate));
        jumpPanel.close();
    };

    return (
        <Column gap={SIZES.gapSmall}>
            <Stepper
                previousLabel={t('month.previous')}
                nextLabel={t('month.next')}
                onPrevious={
                    isSameMonth(previousMonth, yearMonth)
                        ? null
                        : () => handleMonthChange(previousMonth)
                }
                onNext={
                    isSameMonth(nextMonth, yearMonth) ? null : () => handleMonthChange(nextMonth)
                }>
                <PressableArea
                    aria-expanded={jumpPanel.isOpen}
                    accessibilityHint={t('month.jump')}
                    onPress={jumpPanel.toggle}>
                    <Row justify="center" gap={4}>
                        <ScriptText
                            variant="heading"
                            align="center">{`${t(`months.ethiopian.${yearMonth.month}`)} ${yearMonth.year}`}</ScriptText>
                        <LineIcon
                            name={jumpPanel.isOpen ? 'chevronUp' : 'chevronDown'}
                            color={COLORS.gold}
                            size={16}
                        />
                    </Row>
                    <ScriptText variant="footnote" color={COLORS.soft} align="center">
                        {formatRange({startDate: dates[0], endDate: dates.at(-1)}, 'gregorian')}
                    </ScriptText>
                </PressableArea>
            </Stepper>
            {jumpPanel.isOpen ? (
                <MonthJumpPanel
                    yearMonth={yearMonth}
                    maxDate={maxDate}
                    onJump={handleMonthChange}
                />
            ) : (
                <MonthGrid
                    dates={dates}
                    holidays={holidaysOf(yearMonth.year)}
                    selectedDate={selectedDate}
                    maxDate={maxDate}
                    onSelect={onSelect}
                />
            )}
        </Column>
    );
};

export default MonthBrowser;
