/**
 * @file Styles for PairingResult.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    heart: {paddingTop: 22},
});
