/**
 * @file Styles for DayButton.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    day: {
        alignItems: 'center',
        borderColor: COLORS.transparent,
        borderRadius: SIZES.buttonRadius,
        borderWidth: 2,
        paddingBottom: 2,
    },
    selected: {borderColor: COLORS.gold},
    today: {backgroundColor: COLORS.gold},
    disabled: {opacity: 0.3},
    dots: {flexDirection: 'row', gap: 3, height: 6},
});
