/**
 * @file Root finding on whole minutes.
 */

const isNegative = value => value < 0;

/**
 * Returns the first minute in (`startMinute`, `endMinute`] at which `getValue(minute) < 0` differs
 * from its result at `startMinute`, or null if both ends agree. `getValue` must cross zero at most
 * once in the interval; the result then does not depend on the interval's ends.
 *
 * This is regula falsi in its Illinois variant: halving the value at an end that is retained twice
 * in succession makes both ends converge.
 */
export const findZeroCrossing = (getValue, startMinute, endMinute) => {
    const lower = {minute: startMinute, value: getValue(startMinute)};
    const upper = {minute: endMinute, value: getValue(endMinute)};
    if (isNegative(lower.value) === isNegative(upper.value)) {
        return null;
    }

    let lastRetained = null;
    while (upper.minute - lower.minute > 1) {
        const fraction = lower.value / (lower.value - upper.value);
        const estimateMinute = Math.round(lower.minute + fraction * (upper.minute - lower.minute));
        const minute = Math.min(Math.max(estimateMinute, lower.minute + 1), upper.minute - 1);
        const value = getValue(minute);

        const replaced = isNegative(value) === isNegative(lower.value) ? lower : upper;
        const retained = replaced === lower ? upper : lower;
        replaced.minute = minute;
        replaced.value = value;
        if (retained === lastRetained) {
            retained.value /= 2;
        }
        lastRetained = retained;
    }
    return upper.minute;
};
