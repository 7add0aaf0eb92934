/**
 * @file Styles for DialogFrame.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    backdrop: {backgroundColor: COLORS.backdrop, flex: 1},
    safeArea: {alignItems: 'center', flex: 1, justifyContent: 'center', padding: SIZES.gapSmall},
    dismissArea: {inset: 0, position: 'absolute'},
    card: {
        backgroundColor: COLORS.card,
        borderColor: COLORS.line,
        borderRadius: SIZES.dialogRadius,
        borderWidth: 1,
        flexShrink: 1,
        overflow: 'hidden',
        width: '100%',
    },
    header: {paddingLeft: SIZES.padding, paddingRight: 6, paddingVertical: 6},
    fullScreen: {flex: 1},
    actions: {
        borderTopColor: COLORS.line,
        borderTopWidth: 1,
        paddingHorizontal: SIZES.padding,
        paddingVertical: SIZES.gap,
    },
});
