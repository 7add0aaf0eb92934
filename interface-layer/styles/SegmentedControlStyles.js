/**
 * @file Styles for SegmentedControl.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    track: {
        backgroundColor: COLORS.ink,
        borderColor: COLORS.line,
        borderRadius: SIZES.cardRadius + 2,
        borderWidth: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: 3,
    },
});
