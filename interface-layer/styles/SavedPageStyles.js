/**
 * @file Styles for SavedPage.
 */

import {StyleSheet} from 'react-native';
import {CONTENT_COLUMN} from './KeyboardSafeScrollStyles';

export default StyleSheet.create({list: CONTENT_COLUMN});
