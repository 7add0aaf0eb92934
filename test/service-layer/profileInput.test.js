/**
 * @file The rules for a profile's names and birth date.
 */

import {createDateInput} from '../../almanac-layer/calendar/dateInput';
import {
    createProfileInput,
    parseProfileInput,
    validateProfileInput,
} from '../../service-layer/profileInput';
import {buildProfileInput} from './testServices';

const TODAY = '2027-01-08';

const parseInput = overrides => parseProfileInput(buildProfileInput(overrides), TODAY);

describe('valid input', () => {
    test('gives the stored fields', () => {
        expect(parseInput({birthTime: '23:15'})).toEqual({
            displayName: 'Lena Moor',
            nameLatin: 'Lena Moor',
            nameGeez: null,
            birthDate: '1990-04-05',
            birthTime: '23:15',
            sunSign: 'aries',
        });
    });

    test('has no field errors', () => {
        expect(validateProfileInput(buildProfileInput(), TODAY)).toEqual({});
    });

    test.each([
        {name: 'Selam', secondName: 'ሰላም', nameLatin: 'Selam', nameGeez: 'ሰላም'},
        {name: 'ሰላም', secondName: 'Selam', nameLatin: 'Selam', nameGeez: 'ሰላም'},
        {name: 'ሰላም', secondName: '  ', nameLatin: null, nameGeez: 'ሰላም'},
    ])('assigns "$name" and "$secondName" by script', ({name, secondName, ...expected}) => {
        expect(parseInput({name, secondName})).toMatchObject({displayName: name, ...expected});
    });

    test.each([
        ['collapses white space', '  Lena \n Moor ', 'Lena Moor'],
        ['composes accents', 'Jose\u0301', 'Jos\u00E9'],
        ['keeps markup', '{{x}} $t(y) <b>&', '{{x}} $t(y) <b>&'],
        ['allows 80 code points', '🌙'.repeat(80), '🌙'.repeat(80)],
    ])('%s in a name', (_, name, expected) => {
        expect(parseInput({name}).displayName).toBe(expected);
    });

    test.each(['1900-01-01', TODAY])('includes the birth date %s', date => {
        expect(parseInput({birthDate: createDateInput('gregorian', date)}).birthDate).toBe(date);
    });

    test('converts an Ethiopian birth date before it derives the sign', () => {
        const birthDate = {calendar: 'ethiopian', day: '1', month: 1, year: '2016'};

        expect(parseInput({birthDate})).toMatchObject({birthDate: '2023-09-12', sunSign: 'virgo'});
    });
});

describe('invalid input', () => {
    describe.each([
        ['name', 'nameMissing', {name: ' \u200B '}],
        ['name', 'nameTooLong', {name: 'a'.repeat(81)}],
        ['secondName', 'nameTooLong', {secondName: 'ሰ'.repeat(81)}],
        ['secondName', 'secondNameNotGeez', {secondName: 'Lena'}],
        ['secondName', 'secondNameNotLatin', {name: 'ሰላም', secondName: 'ሐና'}],
        ['birthDate', 'dateMissing', {birthDate: createDateInput('gregorian')}],
        ['birthDate', 'dateInFuture', {birthDate: createDateInput('gregorian', '2027-01-09')}],
        ['birthDate', 'dateTooEarly', {birthDate: createDateInput('gregorian', '1899-12-31')}],
        [
            'birthDate',
            'dayOutOfRange',
            {birthDate: {calendar: 'gregorian', day: '31', month: 2, year: '1990'}},
        ],
    ])('%s with %s', (field, code, overrides) => {
        test('is reported for that field only', () => {
            expect(validateProfileInput(buildProfileInput(overrides), TODAY)).toEqual({
                [field]: expect.objectContaining({code}),
            });
        });

        test('is thrown by parseProfileInput', () => {
            expect(() => parseInput(overrides)).toThrow(`code=${code},`);
        });
    });

    test('is reported for several fields at once', () => {
        expect(validateProfileInput(createProfileInput(null, 'gregorian'), TODAY)).toMatchObject({
            name: {code: 'nameMissing'},
            birthDate: {code: 'dateMissing'},
        });
    });
});

describe('createProfileInput', () => {
    test.each([
        {calendar: 'gregorian', name: 'Selam', secondName: ''},
        {calendar: 'gregorian', name: 'Selam', secondName: 'ሰላም'},
        {calendar: 'ethiopian', name: 'ሰላም', secondName: 'Selam'},
    ])(
        'round-trips "$name" and "$secondName" in the $calendar calendar',
        ({calendar, ...names}) => {
            const profile = parseInput({...names, birthTime: '06:30'});

            expect(parseProfileInput(createProfileInput(profile, calendar), TODAY)).toEqual(
                profile,
            );
        },
    );
});
