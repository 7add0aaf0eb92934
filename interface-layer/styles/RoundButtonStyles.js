/**
 * @file Styles for RoundButton.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    button: {
        alignItems: 'center',
        borderRadius: SIZES.touchTarget / 2,
        justifyContent: 'center',
        minHeight: SIZES.touchTarget,
        minWidth: SIZES.touchTarget,
    },
    outlined: {borderColor: COLORS.outline, borderWidth: 1.5},
    filled: {backgroundColor: COLORS.rose},
    pressed: {backgroundColor: COLORS.outline},
    disabled: {opacity: 0.3},
});
