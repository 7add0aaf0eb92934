/**
 * @file A decorative stroked icon: a sign, a planet or an interface symbol.
 */

import {memo} from 'react';
import {Svg} from 'react-native-svg';
import styles from '../styles/LineIconStyles';
import {COLORS} from '../utils/constants';
import IconPath from './IconPath';

const LineIcon = ({name, color = COLORS.text, size = 22, fill}) => (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.icon} aria-hidden>
        <IconPath name={name} color={color} fill={fill} />
    </Svg>
);

export default memo(LineIcon);
