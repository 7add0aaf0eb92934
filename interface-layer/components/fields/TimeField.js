/**
 * @file An `HH:mm` field, echoed on the Ethiopian clock. With `isOptional`, it can be cleared.
 */

import {useTranslation} from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import {COLORS} from '../../utils/constants';
import Column from '../Column';
import RoundButton from '../RoundButton';
import Row from '../Row';
import EthiopianTimeNote from './EthiopianTimeNote';
import SelectField from './SelectField';
import TimePickerModal from './TimePickerModal';

const TimeField = ({label, value, isOptional = false, onChange}) => {
    const {t} = useTranslation();
    const picker = useDisclosure();

    return (
        <Column gap={6}>
            <Row align="flex-end">
                <SelectField label={label} value={value} icon="clock" onPress={picker.open} />
                {isOptional && value && (
                    <RoundButton
                        label={t('time.clear')}
                        icon="close"
                        color={COLORS.soft}
                        onPress={() => onChange(null)}
                    />
                )}
            </Row>
            {value && <EthiopianTimeNote time={value} />}
            {picker.isOpen && (
                <TimePickerModal
                    initialTime={value ?? '12:00'}
                    onChange={onChange}
                    onClose={picker.close}
                />
            )}
        </Column>
    );
};

export default TimeField;
