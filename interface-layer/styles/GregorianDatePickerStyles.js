/**
 * @file Styles for GregorianDatePicker.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    calendar: {flexShrink: 1, height: 440},
});
