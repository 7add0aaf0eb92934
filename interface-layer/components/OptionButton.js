/**
 * @file One option of a single-choice group. The selected option is raised and gold.
 */

import {Pressable} from 'react-native';
import styles from '../styles/OptionButtonStyles';
import {COLORS} from '../utils/constants';
import ScriptText from './ScriptText';

const OptionButton = ({label, isSelected, style, onPress}) => (
    <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        style={({pressed}) => [
            styles.option,
            style,
            pressed && styles.pressed,
            isSelected && styles.selected,
        ]}>
        <ScriptText variant="button" color={isSelected ? COLORS.ink : COLORS.soft} align="center">
            {label}
        </ScriptText>
    </Pressable>
);

export default OptionButton;
