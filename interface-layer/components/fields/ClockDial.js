/**
 * @file Picks a 24-hour `time` on the clock of react-native-paper-dates.
 */

import {useState} from 'react';
import {View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {TimePicker} from 'react-native-paper-dates';
import {joinTime, splitTime} from '../../../almanac-layer/calendar/ethiopianClock';
import {PAPER_THEME} from '../../utils/paperTheme';

const ClockDial = ({time, onChange}) => {
    const [focusedPart, setFocusedPart] = useState('hours');

    const handleChange = ({hours, minutes, focused = focusedPart}) => {
        // The library reports midnight as hour 24.
        onChange(joinTime({hours: hours % 24, minutes}));
        setFocusedPart(focused);
    };

    // The dial has no accessible controls, so a phone's screen reader uses the typed fields.
    return (
        <View accessibilityElementsHidden importantForAccessibility="no-hide-descendants">
            <ThemeProvider theme={PAPER_THEME}>
                <TimePicker
                    {...splitTime(time)}
                    use24HourClock
                    inputType="picker"
                    inputFontSize={44}
                    focused={focusedPart}
                    onFocusInput={setFocusedPart}
                    onChange={handleChange}
                />
            </ThemeProvider>
        </View>
    );
};

export default ClockDial;
