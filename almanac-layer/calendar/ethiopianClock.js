/**
 * @file `HH:mm` times, and their reading on the Ethiopian clock, which starts at 06:00.
 */

import {padNumber} from './civilDate';

const DAY_PERIODS = ['night', 'morning', 'afternoon', 'evening'];

export const splitTime = time => {
    const [hours, minutes] = time.split(':').map(Number);

    return {hours, minutes};
};

export const joinTime = ({hours, minutes}) => `${padNumber(hours)}:${padNumber(minutes)}`;

/** Returns `{period, time}`, for example `{period: 'morning', time: '1:00'}` for '07:00'. */
export const convertToEthiopianTime = time => {
    const {hours, minutes} = splitTime(time);

    return {
        period: DAY_PERIODS[Math.floor(hours / 6)],
        time: `${((hours + 5) % 12) + 1}:${padNumber(minutes)}`,
    };
};
