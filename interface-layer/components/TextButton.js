/**
 * @file A low-emphasis button: coloured text with an optional icon.
 */

import {Pressable} from 'react-native';
import styles from '../styles/TextButtonStyles';
import {COLORS} from '../utils/constants';
import LineIcon from './LineIcon';
import ScriptText from './ScriptText';

const TextButton = ({
    label,
    icon,
    color = COLORS.gold,
    align = 'flex-start',
    ...pressableProps
}) => (
    <Pressable
        role="button"
        style={({pressed}) => [styles.button, {alignSelf: align}, pressed && styles.pressed]}
        {...pressableProps}>
        <ScriptText variant="button" color={color}>
            {label}
        </ScriptText>
        {icon && <LineIcon name={icon} color={color} size={16} />}
    </Pressable>
);

export default TextButton;
