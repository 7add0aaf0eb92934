/**
 * @file Styles for ScoreBar.
 */

import {StyleSheet} from 'react-native';
import {COLORS} from '../utils/constants';

export default StyleSheet.create({
    container: {paddingBottom: 4},

    track: {backgroundColor: COLORS.ink, borderRadius: 7},
    fill: {borderRadius: 7, height: 14},
});
