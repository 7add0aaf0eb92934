/**
 * @file One day of a month grid: its Ethiopian and Gregorian numbers and a dot for each holiday.
 */

import {View} from 'react-native';
import styles from '../../styles/DayButtonStyles';
import {COLORS} from '../../utils/constants';
import {getHolidayColor} from '../../utils/holidayFormat';
import ColorDot from '../ColorDot';
import PressableArea from '../PressableArea';
import ScriptText from '../ScriptText';

const DayButton = ({
    label,
    ethiopianDay,
    gregorianDay,
    holidayIds,
    isToday,
    isSelected,
    disabled,
    onPress,
}) => (
    <PressableArea
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={onPress}
        style={[
            styles.day,
            isSelected && styles.selected,
            isToday && styles.today,
            disabled && styles.disabled,
        ]}>
        <ScriptText
            variant="button"
            color={isToday ? COLORS.ink : COLORS.text}
            maxFontSizeMultiplier={1.5}>
            {ethiopianDay}
        </ScriptText>
        <ScriptText
            variant="footnote"
            color={isToday ? COLORS.ink : COLORS.soft}
            maxFontSizeMultiplier={1.5}>
            {gregorianDay}
        </ScriptText>
        <View style={styles.dots}>
            {holidayIds.map(id => (
                <ColorDot key={id} color={isToday ? COLORS.ink : getHolidayColor(id)} size={6} />
            ))}
        </View>
    </PressableArea>
);

export default DayButton;
