/**
 * @file Lays out its children vertically. With `fill`, it takes the remaining width of a Row.
 */

import {View} from 'react-native';
import styles from '../styles/ColumnStyles';

const Column = ({gap = 0, align, fill = false, style, ...viewProps}) => (
    <View style={[fill && styles.fill, {gap, alignItems: align}, style]} {...viewProps} />
);

export default Column;
