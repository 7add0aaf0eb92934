/**
 * @file The woven band of diamonds below a top bar.
 */

import {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {COLORS} from '../utils/constants';

const DIAMOND_WIDTH = 12;
const DIAMOND_HEIGHT = 8;
const DIAMOND_COLORS = [COLORS.gold, COLORS.mint, COLORS.rose];

const buildDiamondPath = (colorIndex, width) => {
    const repeatWidth = DIAMOND_WIDTH * DIAMOND_COLORS.length;
    const dx = DIAMOND_WIDTH / 2;
    const dy = DIAMOND_HEIGHT / 2;

    return Array.from({length: Math.ceil(width / repeatWidth)}, (_, index) => {
        const x = index * repeatWidth + colorIndex * DIAMOND_WIDTH;

        return `M${x} ${dy}l${dx} ${-dy} ${dx} ${dy} ${-dx} ${dy}z`;
    }).join('');
};

const TibebBand = () => {
    const {width} = useWindowDimensions();

    return (
        <Svg width={width} height={DIAMOND_HEIGHT} aria-hidden>
            {DIAMOND_COLORS.map((color, index) => (
                <Path key={color} d={buildDiamondPath(index, width)} fill={color} />
            ))}
        </Svg>
    );
};

export default memo(TibebBand);
