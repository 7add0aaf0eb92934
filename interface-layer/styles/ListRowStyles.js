/**
 * @file Styles for ListRow.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    row: {minHeight: SIZES.fieldHeight},
});
