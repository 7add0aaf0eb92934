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
    },
    selected: {backgroundColor: COLORS.ink, borderColor: COLORS.gold},
    radio: {flex: 1, paddingLeft: 10, paddingVertical: 6},
});
