/**
 * @file Styles for RaisedButton.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    button: {flexGrow: 1, maxWidth: '100%', paddingBottom: SIZES.buttonEdge},
    edge: {
        borderRadius: SIZES.buttonRadius,
        bottom: 0,
        left: 0,
        position: 'absolute',
        right: 0,
        top: SIZES.buttonEdge,
    },
    face: {
        borderRadius: SIZES.buttonRadius,
        minHeight: SIZES.fieldHeight,
        paddingHorizontal: SIZES.gap,
        paddingVertical: SIZES.gapSmall,
    },
    facePressed: {transform: [{translateY: SIZES.buttonEdge}]},
});
