/**
 * @file Styles for LetterTile.
 */

import {StyleSheet} from 'react-native';
import {COLORS} from '../utils/constants';

export default StyleSheet.create({
    tile: {
        alignItems: 'center',
        backgroundColor: COLORS.ink,
        borderRadius: 8,
        minWidth: 32,
        paddingHorizontal: 6,
        paddingVertical: 2,
    },
    highlighted: {backgroundColor: COLORS.gold},
});
