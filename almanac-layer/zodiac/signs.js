/**
 * @file The twelve tropical signs: lookup by date, elements, houses and pair keys.
 */

import {splitDate} from '../calendar/civilDate';
import SIGN_TABLE from './signTable.json';

export const SIGN_IDS = SIGN_TABLE.map(({id}) => id);

export const getSignIndex = sign => {
    const index = SIGN_IDS.indexOf(sign);

    if (index === -1) {
        throw new RangeError(`Unknown sign: ${sign}`);
    }
    return index;
};

/** Returns `{id, element, modality, startMD, endMD}`. */
export const getSignInfo = sign => SIGN_TABLE[getSignIndex(sign)];

/** Returns the sign id for `date`. Every month holds the end of exactly one sign. */
export const sunSignOf = date => {
    const {month} = splitDate(date);
    const endingSignIndex = (month + 8) % 12;
    const hasEnded = date.slice(5) > SIGN_TABLE[endingSignIndex].endMD;

    return SIGN_IDS[hasEnded ? (endingSignIndex + 1) % 12 : endingSignIndex];
};

/** Returns the whole-sign house, 1 to 12, of `planetSign` counted from `ownSign`. */
export const getHouse = (ownSign, planetSign) =>
    ((getSignIndex(planetSign) - getSignIndex(ownSign) + 12) % 12) + 1;

/** Returns an order-independent key such as 'aries-leo'. */
export const getSignPairKey = (signA, signB) =>
    getSignIndex(signA) <= getSignIndex(signB) ? `${signA}-${signB}` : `${signB}-${signA}`;
