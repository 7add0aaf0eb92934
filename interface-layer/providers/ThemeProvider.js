/**
 * @file Provides Paper's dark theme with the app's icons, and the system's reduced-motion setting.
 */

import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {configureFonts, PaperProvider} from 'react-native-paper';
import LineIcon from '../components/LineIcon';
import {COLORS, FONTS} from '../utils/constants';

const PAPER_THEME = {
    dark: true,
    roundness: 4,
    fonts: configureFonts({config: {fontFamily: FONTS.ethiopicBody, fontWeight: 'normal'}}),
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

const PAPER_SETTINGS = {
    icon: ({name, color, size}) => (
        <LineIcon name={ICONS_BY_MATERIAL_NAME[name]} color={color} size={size} />
    ),
};

const ReducedMotionContext = createContext(false);

export const useReducedMotion = () => useContext(ReducedMotionContext);

const ThemeProvider = ({children}) => {
    const [isMotionReduced, setIsMotionReduced] = useState(false);

    useEffect(() => {
        const subscription = AccessibilityInfo.addEventListener(
            'reduceMotionChanged',
            setIsMotionReduced,
        );

        AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
        return () => subscription.remove();
    }, []);

    return (
        <ReducedMotionContext value={isMotionReduced}>
            <PaperProvider theme={PAPER_THEME} settings={PAPER_SETTINGS}>
                {children}
            </PaperProvider>
        </ReducedMotionContext>
    );
};

export default ThemeProvider;
