/**
 * @file Direct entry of a day, a named month and a year, with the cause of any error below.
 */

import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import useDisclosure from '../../hooks/useDisclosure';
import useErrorFormat from '../../hooks/useErrorFormat';
import Column from '../Column';
import DialogFrame from '../DialogFrame';
import ErrorNote from '../ErrorNote';
import Note from '../Note';
import Row from '../Row';
import MonthOptions from './MonthOptions';
import ScriptField from './ScriptField';
import SelectField from './SelectField';

const DAY_FIELD_WIDTH = 48;
const YEAR_FIELD_WIDTH = 64;

/** Errors that only mean the user has not finished typing. They are hints until `isSubmitted`. */
const INCOMPLETE_CODES = [
    'dateMissing',
    'dayMissing',
    'monthMissing',
    'yearMissing',
    'yearIncomplete',
];

const DatePartsField = ({value, error, isSubmitted = false, onChange}) => {
    const {t} = useTranslation();
    const formatError = useErrorFormat();
    const {fontScale} = useWindowDimensions();
    const monthPicker = useDisclosure();
    const isHint = !isSubmitted && INCOMPLETE_CODES.includes(error?.code);

    const handleMonthChange = month => {
        onChange({...value, month});
        monthPicker.close();
    };

    const renderNumberField = (part, width) => (
        <View testID="number-field" style={{width: width * Math.max(fontScale, 1)}}>
            <ScriptField
                label={t(`date.${part}`)}
                value={value[part]}
                isInvalid={!isHint && [part, 'date'].some(prefix => error?.code.startsWith(prefix))}
                inputMode="numeric"

                onChangeText={text => onChange({...value, [part]: text})}
            />
        </View>
    );

    return (
        <Column gap={6}>
            <Row wrap align="flex-end">
                {renderNumberField('day', DAY_FIELD_WIDTH)}
                <SelectField
                    label={t('date.month')}
                    value={value.month && t(`months.${value.calendar}.${value.month}`)}
                    onPress={monthPicker.open}
                />
                {renderNumberField('year', YEAR_FIELD_WIDTH)}
            </Row>
            {isHint ? <Note>{formatError(error)}</Note> : <ErrorNote error={error} />}
            {monthPicker.isOpen && (
                <DialogFrame title={t('date.chooseMonth')} onClose={monthPicker.close}>
                    <MonthOptions
                        calendar={value.calendar}
                        value={value.month}
                        onChange={handleMonthChange}
                    />
                </DialogFrame>
            )}
        </Column>
    );
};

export default DatePartsField;
