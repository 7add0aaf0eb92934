/**
 * @file A decorative drawing made of coloured layers on a 120-unit grid.
 */

import {memo} from 'react';
import {Circle, Path, Svg} from 'react-native-svg';
import {COLORS} from '../utils/constants';

const Illustration = ({layers, size, discColor}) => (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
        {discColor && <Circle cx={60} cy={60} r={60} fill={discColor} />}
        {layers.map(({d, fill, stroke, strokeWidth = 3.5}, index) => (
            <Path
                key={index}
                d={d}
                fill={COLORS[fill] ?? 'none'}
                stroke={COLORS[stroke] ?? 'none'}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        ))}
    </Svg>
);

export default memo(Illustration);
