/**
 * @file Styles for FormModal.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    message: {width: '100%'},
});
