/**
 * @file Every InputError of the almanac has a message, and supplies that message's placeholders.
 */

import {
    parseBirthDateInput,
    parseDateInput,
    parseEthiopianYear,
} from '../../almanac-layer/calendar/dateInput';
import {catchInputError} from '../../almanac-layer/InputError';
import {parseNumerologyName} from '../../almanac-layer/numerology/numerology';
import {normalizeLabel, normalizeName} from '../../almanac-layer/text/nameText';
import {sumGeezName} from '../../almanac-layer/zodiac/nameStar';
import {LANGUAGES, listPlaceholders, RESOURCES} from './localeTexts';

const VALID_INPUT = {calendar: 'gregorian', day: '5', month: 4, year: '1990'};

const FAILING_CALLS = {
    dateMissing: () => parseDateInput({...VALID_INPUT, day: '', month: null, year: ''}),
    dayMissing: () => parseDateInput({...VALID_INPUT, day: ''}),
    dayInvalid: () => parseDateInput({...VALID_INPUT, day: 'x'}),
    dayOutOfRange: () => parseDateInput({...VALID_INPUT, day: '31'}),
    monthMissing: () => parseDateInput({...VALID_INPUT, month: null}),
    yearMissing: () => parseDateInput({...VALID_INPUT, year: ''}),
    yearInvalid: () => parseDateInput({...VALID_INPUT, year: 'x'}),
    yearIncomplete: () => parseDateInput({...VALID_INPUT, year: '90'}),
    dateTooEarly: () => parseDateInput({...VALID_INPUT, year: '1899'}),
    dateTooLate: () => parseDateInput({...VALID_INPUT, year: '2101'}),
    dateInFuture: () => parseBirthDateInput(VALID_INPUT, '1990-04-04'),
    yearOutOfRange: () => parseEthiopianYear('1891', '2100-12-31'),
    nameTooLong: () => normalizeName('a'.repeat(81)),
    labelTooLong: () => normalizeLabel('a'.repeat(61)),
    nameHasNoLetters: () => parseNumerologyName('123'),
    nameNotGeez: () => sumGeezName('Selam'),
    letterHasNoValue: () => sumGeezName('ሰላም7'),
};

describe.each(LANGUAGES)('in %s', language => {
    const messages = RESOURCES[language].errors;

    test.each(Object.entries(FAILING_CALLS))(
        '%s has a message whose placeholders are params of the error',
        (code, parse) => {
            const {error} = catchInputError(parse);

            expect(error.code).toBe(code);
            expect(messages).toHaveProperty(code);
            expect(
                listPlaceholders(messages[code]).filter(name => !(name in error.params)),
            ).toEqual([]);
        },
    );
});

test('the English message of nameHasNoLetters is "Enter a name with letters"', () => {
    expect(RESOURCES.en.errors.nameHasNoLetters).toBe('Enter a name with letters');
});
