/**
 * @file Styles for PressableArea.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    pressed: {opacity: 0.7, transform: [{translateY: 2}]},
});
