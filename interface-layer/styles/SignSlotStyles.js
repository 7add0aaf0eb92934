/**
 * @file Styles for SignSlot.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    slot: {alignItems: 'center', flex: 1, gap: 2},
});
