/**
 * @file Lays out its children horizontally, vertically centred.
 */

import {View} from 'react-native';
import styles from '../styles/RowStyles';
import {SIZES} from '../utils/constants';

const Row = ({
    gap = SIZES.gapSmall,
    align = 'center',
    justify,
    wrap = false,
    style,
    ...viewProps
}) => (
    <View
        style={[
            styles.row,
            wrap && styles.wrap,
            {gap, alignItems: align, justifyContent: justify},
            style,
        ]}
        {...viewProps}
    />
);

export default Row;
