/**
 * @file Styles for FactRow.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    row: {borderTopColor: COLORS.line, borderTopWidth: 1, paddingTop: SIZES.gapSmall},
    label: {paddingRight: SIZES.gap},
});
