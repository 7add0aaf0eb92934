/**
 * @file The rules for a profile's fields, shared by the form and the profile service.
 */

import {createDateInput, parseBirthDateInput} from '../almanac-layer/calendar/dateInput';
import {catchInputError, InputError} from '../almanac-layer/InputError';
import {hasEthiopic, normalizeName} from '../almanac-layer/text/nameText';
import {sunSignOf} from '../almanac-layer/zodiac/signs';

const parseName = name => {
    const normalized = normalizeName(name);

    if (normalized === '') {
        throw new InputError('nameMissing');
    }
    return normalized;
};

const parseSecondName = (secondName, name) => {
    const normalized = normalizeName(secondName);

    if (normalized !== '' && hasEthiopic(normalized) === hasEthiopic(name)) {
        throw new InputError(hasEthiopic(name) ? 'secondNameNotLatin' : 'secondNameNotGeez');
    }
    return normalized || null;
};

/** Returns the profile's name in the script that `displayName` does not use, or null. */
const getSecondName = ({displayName, nameLatin, nameGeez}) =>
    displayName === nameGeez ? nameLatin : nameGeez;

/** Returns the form input for `profile`, or an empty input if `profile` is null. */
export const createProfileInput = (profile, calendar) => ({
    name: profile?.displayName ?? '',
    secondName: (profile && getSecondName(profile)) ?? '',
    birthDate: createDateInput(calendar, profile?.birthDate),
    birthTime: profile?.birthTime ?? null,
});

/** Returns the InputError of each validated field, or undefined where the field is valid. */
export const validateProfileInput = (input, today) => ({
    name: catchInputError(() => parseName(input.name)).error,
    secondName: catchInputError(() => parseSecondName(input.secondName, input.name)).error,
    birthDate: catchInputError(() => parseBirthDateInput(input.birthDate, today)).error,
});

/** Returns the stored fields for `input`. Throws the InputError of the first invalid field. */
export const parseProfileInput = (input, today) => {
    const displayName = parseName(input.name);
    const secondName = parseSecondName(input.secondName, displayName);
    const birthDate = parseBirthDateInput(input.birthDate, today);
    const isGeez = hasEthiopic(displayName);

    return {
        displayName,
        nameLatin: isGeez ? secondName : displayName,
        nameGeez: isGeez ? displayName : secondName,
        birthDate,
        birthTime: input.birthTime,
        sunSign: sunSignOf(birthDate),
    };
};
