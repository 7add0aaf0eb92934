/**
 * @file Styles for ScriptField, and the box that SelectField shares with it.
 */

import {StyleSheet} from 'react-native';
import {COLORS, FONTS, SIZES} from '../utils/constants';

export const FIELD_BOX = {
    backgroundColor: COLORS.ink,
    borderColor: COLORS.outline,
    borderRadius: SIZES.buttonRadius,
    borderWidth: 1,
    minHeight: SIZES.fieldHeight,
    paddingHorizontal: 10,
};

export default StyleSheet.create({
    input: {
        ...FIELD_BOX,
        color: COLORS.text,
        fontFamily: FONTS.ethiopicBody,
        fontSize: 16,
        paddingVertical: SIZES.gapSmall,
    },
    inputFocused: {borderColor: COLORS.gold},
    inputInvalid: {borderColor: COLORS.rose},
});
