/**
 * @file The bundled font files, imported by weight so that no other weight ships.
 */

import {Baloo2_700Bold} from '@expo-google-fonts/baloo-2/700Bold';
import {NotoSansEthiopic_400Regular} from '@expo-google-fonts/noto-sans-ethiopic/400Regular';
import {NotoSansEthiopic_700Bold} from '@expo-google-fonts/noto-sans-ethiopic/700Bold';
import {Poppins_400Regular} from '@expo-google-fonts/poppins/400Regular';
import {FONTS} from '../utils/constants';

export const FONT_FILES = {
    [FONTS.heading]: Baloo2_700Bold,
    [FONTS.body]: Poppins_400Regular,
    [FONTS.ethiopicHeading]: NotoSansEthiopic_700Bold,
    [FONTS.ethiopicBody]: NotoSansEthiopic_400Regular,
};
