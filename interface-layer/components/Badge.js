/**
 * @file A short highlighted label.
 */

import {View} from 'react-native';
import styles from '../styles/BadgeStyles';
import {COLORS} from '../utils/constants';
import ScriptText from './ScriptText';

const Badge = ({label, color = COLORS.gold}) => (
    <View style={[styles.badge, {borderColor: color}]}>
        <ScriptText variant="footnote" color={color}>
            {label}
        </ScriptText>
    </View>
);

export default Badge;
