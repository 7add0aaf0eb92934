/**
 * @file Styles for OptionButton.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    option: {
        alignItems: 'center',
        borderRadius: SIZES.buttonRadius,
        flexGrow: 1,
        justifyContent: 'center',
        maxWidth: '100%',
        minHeight: SIZES.touchTarget,
        minWidth: SIZES.touchTarget,
        paddingHorizontal: 3,
        paddingVertical: SIZES.buttonEdge,
    },
    pressed: {backgroundColor: COLORS.cardPressed},
    selected: {
        backgroundColor: COLORS.gold,
        borderBottomColor: COLORS.goldDark,
        borderBottomWidth: SIZES.buttonEdge,
        paddingBottom: 0,
    },
});
