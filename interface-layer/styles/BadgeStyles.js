/**
 * @file Styles for Badge.
 */

import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/constants';

export default StyleSheet.create({
    badge: {
        borderRadius: SIZES.cardRadius,
        borderWidth: 1,
        maxWidth: '100%',
        paddingHorizontal: SIZES.gapSmall,
        paddingVertical: 2,
    },
});
