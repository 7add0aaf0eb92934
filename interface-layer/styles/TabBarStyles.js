/**
 * @file Styles for TabBar.
 */

import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../utils/constants';

export default StyleSheet.create({
    bar: {
        alignItems: 'center',
        backgroundColor: COLORS.ink,
        borderTopColor: COLORS.line,
        borderTopWidth: 1,
    },
    tabs: {flexDirection: 'row', flexWrap: 'wrap', maxWidth: SIZES.columnWidth, width: '100%'},
    tab: {alignItems: 'center', flexGrow: 1, paddingBottom: 6, paddingHorizontal: 1, paddingTop: 7},
    tabPressed: {backgroundColor: COLORS.card},
    disc: {
        alignItems: 'center',
        borderRadius: 17,
        height: 34,
        justifyContent: 'center',
        overflow: 'hidden',
        width: 34,
    },
    discActive: {backgroundColor: COLORS.gold},
});
