/**
 * @file Styles for LuckCard.
 */

import {StyleSheet} from 'react-native';
import {COLORS} from '../utils/constants';

export default StyleSheet.create({
    swatch: {borderColor: COLORS.soft, borderWidth: 2},
    divider: {backgroundColor: COLORS.line, height: 1, marginVertical: 4},
    direction: {maxWidth: '100%'},
});
