/**
 * @file The page background: a gradient, with still stars in the margins beside the content
 * column.
 */

import {LinearGradient} from 'expo-linear-gradient';
import {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {hashString} from '../../almanac-layer/forecast/hashString';
import styles from '../styles/NightSkyStyles';
import {COLORS, SIZES} from '../utils/constants';

const PIXELS_PER_STAR = 1400;
const MAX_STAR_COUNT = 70;
const CONTENT_CLEARANCE = 5;

/** Returns a repeatable pseudo-random number in [0, 1). */
const getFraction = seed => hashString(seed) / 2 ** 32;

const buildStarPath = (width, height) => {
    const marginWidth = Math.max(width - SIZES.columnWidth, 0) / 2 + SIZES.padding;
    const starCount = Math.min((2 * marginWidth * height) / PIXELS_PER_STAR, MAX_STAR_COUNT);

    return Array.from({length: starCount}, (_, index) => {
        const inset = 2 + getFraction(`x${index}`) * (marginWidth - CONTENT_CLEARANCE - 2);
        const x = index % 2 === 0 ? inset : width - inset;
        const y = ((index + getFraction(`y${index}`)) / starCount) * height;
        const radius = 0.6 + getFraction(`r${index}`);

        return `M${x} ${y}a${radius} ${radius} 0 1 0 0.1 0z`;
    }).join('');
};

const NightSky = () => {
    const {width, height} = useWindowDimensions();

    return (
        <LinearGradient colors={[COLORS.groundTop, COLORS.ink]} style={styles.background}>
            <Svg width={width} height={height} aria-hidden>
                <Path d={buildStarPath(width, height)} fill={COLORS.soft} opacity={0.55} />
            </Svg>
        </LinearGradient>
    );
};

export default memo(NightSky);
