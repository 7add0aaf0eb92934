/**
 * @file The type scale for ScriptText, with separate sizes for the Latin and Ethiopic fonts.
 */

import {StyleSheet} from 'react-native';
import {FONTS} from '../utils/constants';

const createTextStyle = (fontFamily, fontSize, lineHeight) => ({
    flexShrink: 1,
    fontFamily,
    fontSize,
    lineHeight,
    maxWidth: '100%',
});

export const LATIN_STYLES = StyleSheet.create({
    display: createTextStyle(FONTS.heading, 30, 42),
    title: createTextStyle(FONTS.heading, 23, 31),
    heading: createTextStyle(FONTS.heading, 19, 27),
    button: createTextStyle(FONTS.heading, 16, 23),
    body: createTextStyle(FONTS.body, 15, 24),
    caption: createTextStyle(FONTS.body, 13, 20),
    footnote: createTextStyle(FONTS.body, 12, 17),
    tabLabel: createTextStyle(FONTS.body, 10, 17),
});

export const ETHIOPIC_STYLES = StyleSheet.create({
    display: createTextStyle(FONTS.ethiopicHeading, 23, 40),
    title: createTextStyle(FONTS.ethiopicHeading, 20, 31),
    heading: createTextStyle(FONTS.ethiopicHeading, 17, 27),
    button: createTextStyle(FONTS.ethiopicHeading, 15, 23),
    body: createTextStyle(FONTS.ethiopicBody, 16, 27),
    caption: createTextStyle(FONTS.ethiopicBody, 14, 22),
    footnote: createTextStyle(FONTS.ethiopicBody, 12, 17),
    tabLabel: createTextStyle(FONTS.ethiopicBody, 11, 17),
});
