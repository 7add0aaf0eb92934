/**
 * @file Dates as typed in either calendar: accepted forms and every error code.
 */

import fc from 'fast-check';

import {
    createDateInput,
    parseBirthDateInput,
    parseDateInput,
    parseEthiopianYear,
    swapCalendar,
} from '../../../almanac-layer/calendar/dateInput';
import {catchInputError} from '../../../almanac-layer/InputError';
import {assertProperty, expectInputError} from '../assertions';
import {dateArbitrary, offsetDate} from '../referenceDates';

const calendarArbitrary = fc.constantFrom('gregorian', 'ethiopian');

const createGregorianInput = (day, month, year) => ({calendar: 'gregorian', day, month, year});

const createEthiopianInput = (day, month, year) => ({calendar: 'ethiopian', day, month, year});

describe('createDateInput', () => {
    test.each([
        ['gregorian', createGregorianInput('5', 4, '1990')],
        ['ethiopian', createEthiopianInput('27', 7, '1982')],
    ])('returns the %s fields of a date', (calendar, expected) => {
        expect(createDateInput(calendar, '1990-04-05')).toEqual(expected);
    });

    test('returns empty fields without a date', () => {
        expect(createDateInput('ethiopian')).toEqual(createEthiopianInput('', null, ''));
    });
});

describe('parseDateInput', () => {
    test.each([
        ['a Gregorian date', createGregorianInput('5', 4, '1990')],
        ['an Ethiopian date', createEthiopianInput('27', 7, '1982')],
        ['a leading zero', createGregorianInput('05', 4, '1990')],
        ['surrounding spaces', createGregorianInput(' 5 ', 4, '\u00A01990\t')],
        ['a space between digits', createGregorianInput('5', 4, '1 990')],
        ['full-width digits', createGregorianInput('５', 4, '１９９０')],
        ["Ge'ez numerals", createEthiopianInput('፳፯', 7, '፲፱፻፹፪')],
        ["Ge'ez numerals with spaces", createEthiopianInput(' ፳፯', 7, '፲፱፻ ፹፪')],
    ])('accepts %s', (description, input) => {
        expect(parseDateInput(input)).toBe('1990-04-05');
    });

    test.each([
        ['1900-01-01', createGregorianInput('1', 1, '1900')],
        ['1900-01-01', createEthiopianInput('23', 4, '1892')],
        ['2100-12-31', createGregorianInput('31', 12, '2100')],
        ['2100-12-31', createEthiopianInput('21', 4, '2093')],
    ])('accepts the range limit %s as %j', (expected, input) => {
        expect(parseDateInput(input)).toBe(expected);
    });

    test('accepts 6 Pagume in a leap year', () => {
        expect(parseDateInput(createEthiopianInput('6', 13, '2015'))).toBe('2023-09-11');
    });

    test('inverts createDateInput', () => {
        assertProperty(calendarArbitrary, dateArbitrary, (calendar, date) => {
            expect(parseDateInput(createDateInput(calendar, date))).toBe(date);
        });
    });

    describe.each(['gregorian', 'ethiopian'])('in the %s calendar', calendar => {
        test.each([
            ['', null, '', 'dateMissing'],
            ['', 4, '1990', 'dayMissing'],
            ['  ', 4, '1990', 'dayMissing'],
            ['5th', 4, '1990', 'dayInvalid'],
            ['-5', 4, '1990', 'dayInvalid'],
            ['1.5', 4, '1990', 'dayInvalid'],
            ['፩፩', 4, '1990', 'dayInvalid'],
            ['5', null, '1990', 'monthMissing'],
            ['5', 4, '', 'yearMissing'],
            ['5', 4, '2e3', 'yearInvalid'],
            ['5', 4, '፲፱90', 'yearInvalid'],
            ['5', 4, '90', 'yearIncomplete'],
            ['5', 4, '999', 'yearIncomplete'],
        ])('rejects day %j, month %j, year %j with %s', (day, month, year, code) => {
            expectInputError(() => parseDateInput({calendar, day, month, year}), code);
        });
    });

    test.each([
        [createGregorianInput('31', 2, '1990'), 28],
        [createGregorianInput('30', 2, '2000'), 29],
        [createGregorianInput('0', 1, '1990'), 31],
        [createEthiopianInput('0', 1, '2016'), 30],
        [createEthiopianInput('31', 1, '2016'), 30],
        [createEthiopianInput('6', 13, '2014'), 5],
        [createEthiopianInput('7', 13, '2015'), 6],
    ])('rejects the day of %j and reports a month length of %d', (input, monthLength) => {
        expectInputError(() => parseDateInput(input), 'dayOutOfRange', {
            calendar: input.calendar,
            year: Number(input.year),
            month: input.month,
            monthLength,
        });
    });

    test.each([
        createGregorianInput('31', 12, '1899'),
        createGregorianInput('1', 1, '1000'),
        createEthiopianInput('22', 4, '1892'),
    ])('rejects %j as too early', input => {
        expectInputError(() => parseDateInput(input), 'dateTooEarly', {
            calendar: input.calendar,
            limitDate: '1900-01-01',
        });
    });

    test.each([
        createGregorianInput('1', 1, '2101'),
        createGregorianInput('1', 1, '19900'),
        createEthiopianInput('22', 4, '2093'),
        createEthiopianInput('1', 1, '9999'),
    ])('rejects %j as too late', input => {
        expectInputError(() => parseDateInput(input), 'dateTooLate', {
            calendar: input.calendar,
            limitDate: '2100-12-31',
        });
    });

    test('returns an existing supported date or throws an InputError, for any fields', () => {
        const textArbitrary = fc.string({unit: 'binary'});
        const inputArbitrary = fc.record({
            calendar: calendarArbitrary,
            day: fc.oneof(fc.nat(35).map(String), textArbitrary),
            month: fc.option(fc.integer({min: 1, max: 13})),
            year: fc.oneof(fc.integer({min: 1880, max: 2120}).map(String), textArbitrary),
        });
        const isValidDate = date =>
            offsetDate(date, 0) === date && date >= '1900-01-01' && date <= '2100-12-31';

        assertProperty(inputArbitrary, input => {
            const {value: date, error} = catchInputError(() => parseDateInput(input));

            expect(error !== undefined || isValidDate(date)).toBe(true);
        });
    });
});

describe('parseBirthDateInput', () => {
    const TODAY = '2023-09-12';

    test.each([createGregorianInput('12', 9, '2023'), createEthiopianInput('1', 1, '2016')])(
        'accepts today as %j',
        input => {
            expect(parseBirthDateInput(input, TODAY)).toBe(TODAY);
        },
    );

    test.each([
        createGregorianInput('13', 9, '2023'),
        createEthiopianInput('2', 1, '2016'),
        createGregorianInput('1', 1, '2101'),
    ])('rejects %j as a future date', input => {
        expectInputError(() => parseBirthDateInput(input, TODAY), 'dateInFuture');
    });

    test.each([
        ['dateMissing', createGregorianInput('', null, '')],
        ['dayOutOfRange', createGregorianInput('31', 2, '1990')],
        ['dateTooEarly', createGregorianInput('31', 12, '1899')],
    ])('propagates %s', (code, input) => {
        expectInputError(() => parseBirthDateInput(input, TODAY), code);
    });
});

describe('parseEthiopianYear', () => {
    test.each([
        ['1892', 1892],
        [' 2093 ', 2093],
        ['፳፻፲፮', 2016],
    ])('parses %j as %d', (text, expected) => {
        expect(parseEthiopianYear(text, '2100-12-31')).toBe(expected);
    });

    test.each([
        ['', 'yearMissing'],
        ['year', 'yearInvalid'],
        ['1891', 'yearOutOfRange'],
        ['2094', 'yearOutOfRange'],
    ])('rejects %j with %s', (text, code) => {
        expectInputError(() => parseEthiopianYear(text, '2100-12-31'), code);
    });

    test('ends the range at the year of maxDate', () => {
        expectInputError(() => parseEthiopianYear('2017', '2023-09-12'), 'yearOutOfRange', {
            min: 1892,
            max: 2016,
        });
    });
});

describe('swapCalendar', () => {
    test('converts a valid date to the other calendar', () => {
        expect(swapCalendar(createGregorianInput('12', 9, '2023'))).toEqual(
            createEthiopianInput('1', 1, '2016'),
        );
    });

    test('is its own inverse for a valid date', () => {
        assertProperty(calendarArbitrary, dateArbitrary, (calendar, date) => {
            const input = createDateInput(calendar, date);

            expect(swapCalendar(swapCalendar(input))).toEqual(input);
        });
    });

    test('keeps the day and year of an invalid date and clears its month', () => {
        expect(swapCalendar(createEthiopianInput('6', 13, '2014'))).toEqual(
            createGregorianInput('6', null, '2014'),
        );
    });
});
