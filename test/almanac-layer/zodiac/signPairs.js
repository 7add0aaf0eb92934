/**
 * @file All 144 ordered pairs of signs.
 */

import {SIGN_IDS} from '../../../almanac-layer/zodiac/signs';

export const SIGN_PAIRS = SIGN_IDS.flatMap(signA => SIGN_IDS.map(signB => [signA, signB]));
