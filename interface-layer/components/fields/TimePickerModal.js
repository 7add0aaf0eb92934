/**
 * @file Picks a 24-hour time on a clock or by typing it.
 */

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {createTimeInput, parseTimeInput} from '../../../almanac-layer/calendar/timeInput';
import {catchInputError} from '../../../almanac-layer/InputError';
import {SIZES} from '../../utils/constants';
import Column from '../Column';
import DialogActions from '../DialogActions';
import DialogFrame from '../DialogFrame';
import ErrorNote from '../ErrorNote';
import RoundButton from '../RoundButton';
import Row from '../Row';
import ClockDial from './ClockDial';
import EthiopianTimeNote from './EthiopianTimeNote';
import ScriptField from './ScriptField';

const TimePickerModal = ({initialTime, onChange, onClose}) => {
    const {t} = useTranslation();
    const {width, height} = useWindowDimensions();
    const [input, setInput] = useState(() => createTimeInput(initialTime));
    const [isTyping, setIsTyping] = useState(false);
    const {value: time, error} = catchInputError(() => parseTimeInput(input));
    const isLandscape = width > height;

    const handleConfirm = () => {
        if (time) {
            onChange(time);
            onClose();
        }
    };

    const renderField = part => (
        <Column fill>
            <ScriptField
                label={t(`time.${part}`)}
                value={input[part]}
                isInvalid={error?.code === `${part}OutOfRange`}
                inputMode="numeric"
                onChangeText={text => setInput({...input, [part]: text})}
            />
        </Column>
    );

    const actions = (
        <>
            <RoundButton
                label={t(isTyping ? 'time.useClock' : 'time.useKeyboard')}
                icon={isTyping ? 'clock' : 'pencil'}
                onPress={() => setIsTyping(!isTyping)}
            />
            <DialogActions
                confirmLabel={t('common.ok')}
                onCancel={onClose}
                onConfirm={handleConfirm}
            />
        </>
    );

    return (
        <DialogFrame
            title={t('time.choose')}
            actions={actions}
            maxWidth={isLandscape ? SIZES.columnWidth : SIZES.dialogWidth}
            onClose={onClose}>
            {time && <EthiopianTimeNote time={time} />}
            <ErrorNote error={error} />
            {isTyping ? (
                <Row>
                    {renderField('hour')}
                    {renderField('minute')}
                </Row>
            ) : (
                <ClockDial
                    time={time ?? initialTime}
                    onChange={pickedTime => setInput(createTimeInput(pickedTime))}
                />
            )}
        </DialogFrame>
    );
};

export default TimePickerModal;
