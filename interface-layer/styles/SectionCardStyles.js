/**
 * @file Styles for SectionCard.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    card: {
        backgroundColor: COLORS.card,
        borderColor: COLORS.line,
        borderRadius: SIZES.cardRadius,
        borderWidth: 1,
        gap: SIZES.gapSmall,
        padding: SIZES.padding,
    },
});
