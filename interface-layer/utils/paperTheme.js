/**
 * @file Paper's dark theme and icons. Each Paper component receives them where it is used, which
 * keeps the library out of start-up.
 */

import {configureFonts} from 'react-native-paper';
import LineIcon from '../components/LineIcon';
import {COLORS, FONTS, SIZES} from './constants';

const PAPER_FONTS = configureFonts({
    config: {fontFamily: FONTS.ethiopicBody, fontSize: 15, fontWeight: 'normal', lineHeight: 24},
});

export const PAPER_THEME = {
    dark: true,
    roundness: 4,
    version: 3,
    isV3: true,
    animation: {scale: 1},
    // titleSmall labels the calendar's year button, and its line height sets that touch target.
    fonts: {...PAPER_FONTS, titleSmall: {...PAPER_FONTS.titleSmall, lineHeight: SIZES.touchTarget}},
    colors: {
        primary: COLORS.gold,
        onPrimary: COLORS.ink,
        primaryContainer: COLORS.gold,
        onPrimaryContainer: COLORS.ink,
        background: COLORS.ink,
        onBackground: COLORS.text,
        surface: COLORS.card,
        onSurface: COLORS.text,
        surfaceVariant: COLORS.ink,
        onSurfaceVariant: COLORS.soft,
        surfaceDisabled: COLORS.line,
        onSurfaceDisabled: COLORS.outline,
        inverseSurface: COLORS.cream,
        inverseOnSurface: COLORS.ink,
        inversePrimary: COLORS.line,
        outline: COLORS.outline,
        elevation: {level0: COLORS.transparent, level3: COLORS.card},
    },
};

/** The icons that react-native-paper-dates requests, by their Material names. */
const ICONS_BY_MATERIAL_NAME = {
    'chevron-left': 'chevronLeft',
    'chevron-right': 'chevronRight',
    'menu-down': 'chevronDown',
    'menu-up': 'chevronUp',
};

export const PAPER_SETTINGS = {
    icon: ({name, color, size}) => (
        <LineIcon name={ICONS_BY_MATERIAL_NAME[name]} color={color} size={size} />
    ),
};
