/**
 * @file Styles for NumberCard.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    toggle: {marginVertical: -SIZES.gapSmall},
});
