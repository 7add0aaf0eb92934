/**
 * @file Styles for RaisedDisc.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    edge: {paddingBottom: SIZES.buttonEdge},
    face: {alignItems: 'center', justifyContent: 'center'},
});
