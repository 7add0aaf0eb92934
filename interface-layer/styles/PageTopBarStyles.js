/**
 * @file Styles for PageTopBar.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    bar: {alignItems: 'center', backgroundColor: COLORS.card},
    content: {
        maxWidth: SIZES.columnWidth,
        minHeight: 62,
        paddingHorizontal: SIZES.gap,
        paddingVertical: 6,
        width: '100%',
    },
    buttonSlot: {minWidth: SIZES.touchTarget},
});
