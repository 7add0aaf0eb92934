/**
 * @file Styles for Note.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    icon: {paddingTop: 2},
});
