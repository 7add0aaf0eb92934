/**
 * @file Styles for App.
 */

import {StyleSheet} from 'react-native';
import {COLORS} from '../utils/constants';

export default StyleSheet.create({
    root: {backgroundColor: COLORS.groundTop},
});
