/**
 * @file Ge'ez numerals for the integers 1 to 9999.
 */

const UNITS = ['', ...'፩፪፫፬፭፮፯፰፱'];
const TENS = ['', ...'፲፳፴፵፶፷፸፹፺'];
const HUNDRED = '፻';
const NUMERAL_PATTERN = /^(?:([፲-፺]?)([፩-፱]?)(፻))?([፲-፺]?)([፩-፱]?)$/;

const formatDigitPair = number => TENS[Math.floor(number / 10)] + UNITS[number % 10];

const parseDigitPair = (ten, unit) => 10 * TENS.indexOf(ten) + UNITS.indexOf(unit);

export const formatGeezNumeral = number => {
    const hundredCount = Math.floor(number / 100);
    const multiplier = hundredCount > 1 ? formatDigitPair(hundredCount) : '';

    return (hundredCount > 0 ? multiplier + HUNDRED : '') + formatDigitPair(number % 100);
};

/** Returns the value of `text`, or NaN if it is not a well-formed numeral. */
export const parseGeezNumeral = text => {
    const match = NUMERAL_PATTERN.exec(text);

    if (!match || text === '') {
        return NaN;
    }
    const [, multiplierTen, multiplierUnit, hundred, ten, unit] = match;
    const hundredCount = hundred ? parseDigitPair(multiplierTen, multiplierUnit) || 1 : 0;

    return 100 * hundredCount + parseDigitPair(ten, unit);
};
