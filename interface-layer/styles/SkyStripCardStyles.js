/**
 * @file Styles for SkyStripCard.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    chip: {
        backgroundColor: COLORS.ink,
        borderRadius: SIZES.buttonRadius,
        paddingHorizontal: 7,
        paddingVertical: 6,
    },
});
