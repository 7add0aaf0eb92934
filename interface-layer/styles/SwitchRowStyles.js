/**
 * @file Styles for SwitchRow.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    row: {minHeight: SIZES.touchTarget},
    label: {flexGrow: 1, paddingVertical: 10},
    switch: {height: 30},
});
