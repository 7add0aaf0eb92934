/**
 * @file The SVG path of an icon on a 24-unit grid, for use inside an Svg.
 */

import {memo} from 'react';
import {Path} from 'react-native-svg';
import ICON_PATHS from '../assets/art/icons.json';

const IconPath = ({name, color, fill = 'none', transform}) => (
    <Path
        d={ICON_PATHS[name]}
        fill={fill}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={transform}
    />
);

export default memo(IconPath);
