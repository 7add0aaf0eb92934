/**
 * @file Styles for MatchHeader.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    caption: {marginBottom: 6, marginTop: -6},
});
