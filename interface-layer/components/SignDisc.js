/**
 * @file A sign's glyph on a disc in its element's colour, or a plus if there is no sign yet.
 */

import {getSignInfo} from '../../almanac-layer/zodiac/signs';
import {ELEMENT_COLORS} from '../utils/constants';
import RaisedDisc from './RaisedDisc';

const SignDisc = ({sign, size}) =>
    sign ? (
        <RaisedDisc size={size} icon={sign} colors={ELEMENT_COLORS[getSignInfo(sign).element]} />
    ) : (
        <RaisedDisc size={size} icon="plus" />
    );

export default SignDisc;
