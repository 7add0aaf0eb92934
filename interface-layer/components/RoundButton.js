/**
 * @file A flat round button that shows an `icon` or short `children`, with a spoken `label`.
 */

import {Pressable} from 'react-native';
import styles from '../styles/RoundButtonStyles';
import {COLORS} from '../utils/constants';
import LineIcon from './LineIcon';

const RoundButton = ({
    label,
    icon,
    color = COLORS.gold,
    variant,
    disabled = false,
    onPress,
    children,
}) => (
    <Pressable
        role="button"
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        style={({pressed}) => [
            styles.button,
            styles[variant],
            pressed && styles.pressed,
            disabled && styles.disabled,
        ]}>
        {children ?? <LineIcon name={icon} color={color} />}
    </Pressable>
);

export default RoundButton;
