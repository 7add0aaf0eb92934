/**
 * @file Takes an Ethiopian year and a month to jump to.
 */

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseEthiopianYear} from '../../../almanac-layer/calendar/dateInput';
import {catchInputError} from '../../../almanac-layer/InputError';
import {SIZES} from '../../utils/constants';
import Column from '../Column';
import MonthOptions from '../fields/MonthOptions';
import ScriptField from '../fields/ScriptField';

const MonthJumpPanel = ({yearMonth, maxDate, onJump}) => {
    const {t} = useTranslation();
    const [yearText, setYearText] = useState(String(yearMonth.year));
    const {value: year, error} = catchInputError(() => parseEthiopianYear(yearText, maxDate));

    const handleJump = month => {
        if (!error) {
            onJump({year, month});
        }
    };

    return (
        <Column gap={SIZES.gap}>
            <ScriptField
                label={t('date.year')}
                value={yearText}
                error={error}
                hint={t('month.jumpHint')}
                inputMode="numeric"

                onChangeText={setYearText}
                onSubmitEditing={() => handleJump(yearMonth.month)}
            />
            <MonthOptions calendar="ethiopian" value={yearMonth.month} onChange={handleJump} />
        </Column>
    );
};

export default MonthJumpPanel;
