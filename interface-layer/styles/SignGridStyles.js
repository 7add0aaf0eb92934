/**
 * @file Styles for SignGrid.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap'},
    cell: {
        alignItems: 'center',
        borderColor: COLORS.transparent,
        borderRadius: SIZES.cardRadius,
        borderWidth: 1,
        flexGrow: 1,
        minWidth: '33%',
        paddingHorizontal: 4,
        paddingVertical: SIZES.gapSmall,
    },
    cellSelected: {backgroundColor: COLORS.ink, borderColor: COLORS.gold},
});
