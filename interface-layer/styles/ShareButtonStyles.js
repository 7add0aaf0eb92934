/**
 * @file Styles for ShareButton.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    error: {width: '100%'},
});
