/**
 * @file Styles for NightSky.
 */

import {StyleSheet} from 'react-native';

export default StyleSheet.create({
    background: {inset: 0, overflow: 'hidden', position: 'absolute'},
});
