/**
 * @file Styles for ZodiacWheel.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    wheel: {alignSelf: 'center', aspectRatio: 1, maxWidth: 380, width: '100%'},
});
