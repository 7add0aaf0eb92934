/**
 * @file Styles for SignHeader.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    details: {flex: 1},
    names: {maxWidth: '100%', minWidth: 150},
});
