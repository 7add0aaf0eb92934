/**
 * @file Styles for SwipeToDelete.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    container: {borderRadius: SIZES.cardRadius, overflow: 'hidden'},
    background: {
        backgroundColor: COLORS.rose,
        inset: 0,
        paddingHorizontal: 24,
        position: 'absolute',
    },
    card: {
        backgroundColor: COLORS.card,
        borderColor: COLORS.line,
        borderRadius: SIZES.cardRadius,
        borderWidth: 1,
        padding: SIZES.gap,
    },
});
