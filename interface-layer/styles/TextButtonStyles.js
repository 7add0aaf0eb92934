/**
 * @file Styles for TextButton.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    button: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: 6,
        justifyContent: 'center',
        maxWidth: '100%',
        minHeight: SIZES.touchTarget,
        minWidth: SIZES.touchTarget,
    },
    pressed: {opacity: 0.6},
});
