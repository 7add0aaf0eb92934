/**
 * @file Styles for MascotMessage.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    container: {paddingVertical: SIZES.gapSmall},
});
