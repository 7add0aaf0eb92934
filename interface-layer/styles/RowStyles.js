/**
 * @file Styles for Row.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    row: {flexDirection: 'row', maxWidth: '100%'},
    wrap: {flexWrap: 'wrap'},
});
