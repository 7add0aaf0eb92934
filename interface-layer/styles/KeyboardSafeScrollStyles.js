/**
 * @file Styles for KeyboardSafeScroll, and the centred column that lists share with it.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export const CONTENT_COLUMN = {
    alignSelf: 'center',
    gap: SIZES.gap,
    maxWidth: SIZES.columnWidth,
    padding: SIZES.padding,
    width: '100%',
};

export default StyleSheet.create({
    column: CONTENT_COLUMN,
    centered: {flexGrow: 1, justifyContent: 'center'},
});
