/**
 * @file Styles for DialogScroll.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    content: {gap: SIZES.gap, paddingBottom: SIZES.padding, paddingHorizontal: SIZES.padding},
});
