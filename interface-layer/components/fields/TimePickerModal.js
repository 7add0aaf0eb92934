/**
 * @file Picks a 24-hour time on the clock of react-native-paper-dates, or by typing it.
 */

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {TimePicker} from 'react-native-paper-dates';
import {joinTime, splitTime} from '../../../almanac-layer/calendar/ethiopianClock';
import useDateFormat from '../../hooks/useDateFormat';
import usePickerLocale from '../../hooks/usePickerLocale';
import {COLORS, SIZES} from '../../utils/constants';
import {PAPER_THEME} from '../../utils/paperTheme';
import DialogActions from '../DialogActions';
import DialogFrame from '../DialogFrame';
import Note from '../Note';
import RoundButton from '../RoundButton';

const TimePickerModal = ({initialTime, onChange, onClose}) => {
    const {t} = useTranslation();
    const {formatEthiopianTime} = useDateFormat();
    const {width, height} = useWindowDimensions();
    const isLandscape = width > height;
    const locale = usePickerLocale();
    const [time, setTime] = useState(initialTime);
    const [focusedPart, setFocusedPart] = useState('hours');
    const [isTyping, setIsTyping] = useState(false);

    const handleClockChange = ({hours, minutes, focused}) => {
        // The library reports midnight as hour 24.
        setTime(joinTime({hours: Math.trunc(hours) % 24, minutes: Math.trunc(minutes)}));
        if (focused) {
            setFocusedPart(focused);
        }
    };

    const handleConfirm = () => {
        onChange(time);
        onClose();
    };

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
            <Note icon="clock" color={COLORS.mint}>
                {t('time.echo', {time: formatEthiopianTime(time)})}
            </Note>
            <ThemeProvider theme={PAPER_THEME}>
                <TimePicker
                    {...splitTime(time)}
                    use24HourClock
                    locale={locale}
                    inputType={isTyping ? 'keyboard' : 'picker'}
                    inputFontSize={44}
                    focused={focusedPart}
                    onFocusInput={setFocusedPart}
                    onChange={handleClockChange}
                />
            </ThemeProvider>
        </DialogFrame>
    );
};

export default TimePickerModal;
