/**
 * @file Styles for NoticeBar.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    wrapper: {alignSelf: 'center', maxWidth: SIZES.columnWidth, position: 'relative'},
    bar: {borderRadius: SIZES.cardRadius},
    content: {marginVertical: 4},
});
