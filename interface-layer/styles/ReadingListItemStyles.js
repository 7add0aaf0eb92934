/**
 * @file Styles for ReadingListItem.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    placeholder: {backgroundColor: COLORS.card, borderRadius: SIZES.cardRadius, height: 74},
});
