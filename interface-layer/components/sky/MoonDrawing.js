/**
 * @file The moon at its illuminated `fraction`, lit on the right while waxing.
 */

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Circle, Path, Svg} from 'react-native-svg';
import {COLORS} from '../../utils/constants';

const RADIUS = 48;

/** The lit limb is a semicircle, and the terminator is half an ellipse. */
const buildLitPath = (fraction, isWaxing) => {
    const terminatorRadius = RADIUS * Math.abs(1 - 2 * fraction);
    const isGibbous = fraction > 0.5;
    const limbSweep = isWaxing ? 1 : 0;
    const terminatorSweep = isGibbous ? limbSweep : 1 - limbSweep;

    return (
        `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 ${limbSweep} 0 ${RADIUS}` +
        `A${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS}z`
    );
};

const MoonDrawing = ({fraction, isWaxing, size}) => {
    const {t} = useTranslation();

    return (
        <View
            accessible
            role="img"
            aria-label={t('sky.moonLit', {percent: Math.round(fraction * 100)})}>
            <Svg width={size} height={size} viewBox="-50 -50 100 100">
                <Circle r={RADIUS} fill={COLORS.ink} stroke={COLORS.outline} strokeWidth={1.5} />
                <Path d={buildLitPath(fraction, isWaxing)} fill={COLORS.cream} />
            </Svg>
        </View>
    );
};

export default MoonDrawing;
