/**
 * @file Styles for SelectField.
 */

import {StyleSheet} from 'react-native';
import {FIELD_BOX} from './ScriptFieldStyles';

export default StyleSheet.create({
    field: {flexGrow: 1, flexShrink: 1},
    box: {
        ...FIELD_BOX,
        alignItems: 'center',
        flexDirection: 'row',
        justifyContent: 'space-between',
    },
});
