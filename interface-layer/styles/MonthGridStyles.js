/**
 * @file Styles for MonthGrid.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SIZES.gap, rowGap: 2},
    cell: {width: '14.28%'},
});
