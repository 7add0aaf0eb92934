/**
 * @file A decorative filled circle.
 */

import {View} from 'react-native';

const ColorDot = ({color, size = 10, style}) => (
    <View
        style={[{width: size, height: size, borderRadius: size / 2, backgroundColor: color}, style]}
    />
);

export default ColorDot;
