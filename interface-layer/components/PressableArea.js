/**
 * @file Makes arbitrary content a button that dims while it is pressed.
 */

import {Pressable} from 'react-native';
import styles from '../styles/PressableAreaStyles';

const PressableArea = ({style, ...pressableProps}) => (
    <Pressable
        role="button"
        style={({pressed}) => [style, pressed && styles.pressed]}
        {...pressableProps}
    />
);

export default PressableArea;
