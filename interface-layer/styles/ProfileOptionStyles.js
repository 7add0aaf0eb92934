/**
 * @file Styles for ProfileOption.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    option: {
        backgroundColor: COLORS.groundTop,
        borderColor: COLORS.line,
        borderRadius: SIZES.cardRadius,
        borderWidth: 1,
        paddingHorizontal: 10,
        paddingVertical: 6,
    },
    selected: {backgroundColor: COLORS.ink, borderColor: COLORS.gold},
});
