/**
 * @file The Ethiopian tab: converter, month view, traditional star and pairing.
 */

import {screen} from '@testing-library/react-native';
import {getI18n} from '../../interface-layer/locales/i18n';
import {flushUpdates, renderWithSamples} from '../support/renderApp';
import {
    enterDate,
    fillField,
    getField,
    openTab,
    pressButton,
    selectOption,
} from '../support/userActions';

const openSection = async name => {
    const services = await renderWithSamples();

    await openTab('Ethiopian');
    await selectOption(name);
    return services;
};

describe('the converter', () => {
    beforeEach(() => openSection('Convert'));

    test('shows the weekday, Ge’ez numerals, evangelist and holiday', async () => {
        await enterDate('12', 'September', '2023');

        expect(
            screen.getAllByText(/^(Tuesday|መስከረም ፩ ቀን ፳፻፲፮ ዓ.ም.|Year of John|Enkutatash.*)$/),
        ).toHaveLength(4);
    });

    test('carries the date into the reverse direction', async () => {
        await pressButton('Swap direction');

        expect(screen.getByRole('button', {name: 'Month: Tahsas'})).toBeOnTheScreen();
        expect(screen.getByText('2027-01-08')).toBeOnTheScreen();
    });

    test('takes a day from the Ethiopian picker', async () => {
        await pressButton('Swap direction');
        await pressButton('Pick a date');
        await selectOption(/29 Tahsas 2019/);

        expect(screen.getByText('2027-01-07')).toBeOnTheScreen();
    });

    test.each([
        ['7', 'Pagume', '2015', /Pagume 2015 has 6 days/],
        ['0', 'Tir', '2015', /Enter a day from 1 to 30/],
        ['31', 'Tir', '2015', /Tir 2015 has 30 days/],
        ['1', 'Tir', '', /Enter the year/],
        ['22', 'Tahsas', '1892', /The earliest is 23 Tahsas 1892/],
        ['22', 'Tahsas', '2093', /The latest is 21 Tahsas 2093/],
    ])('replaces the result with the cause for %s %s %s', async (day, month, year, message) => {
        await pressButton('Swap direction');
        await enterDate(day, month, year);

        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(screen.queryByText('Evangelist')).toBeNull();
    });
});

describe('the month view', () => {
    const jumpToMonth = async (monthName, year) => {
        await pressButton('Tahsas 2019');
        fillField('Year', year);
        await selectOption(monthName);
    };

    const countEnabledDays = name => screen.getAllByRole('radio', {name, disabled: false}).length;

    beforeEach(() => openSection('Month'));

    test('offers five days in Pagume 2016', async () => {
        await jumpToMonth('Pagume', '2016');

        expect(countEnabledDays(/Pagume 2016/)).toBe(5);
    });

    test.each([
        ['1892', 8, 'Previous month'],
        ['2093', 21, 'Next month'],
    ])(
        'draws Tahsas %s with its %i supported days, and stops there',
        async (year, dayCount, buttonName) => {
            await jumpToMonth('Tahsas', year);

            expect(countEnabledDays(/Tahsas/)).toBe(dayCount);
            expect(screen.getByRole('button', {name: buttonName})).toBeDisabled();
        },
    );

    test('refuses a year outside the range', async () => {
        await jumpToMonth('Tir', '2094');

        expect(screen.getByRole('alert')).toHaveTextContent('Enter a year from 1892 to 2093.');
    });

    test('returns to today', async () => {
        await pressButton('Next month');
        await pressButton('Back to today');

        expect(
            screen.getByRole('radio', {name: /30 Tahsas 2019, 8 January 2027, Today/}),
        ).toBeChecked();
    });

    test('lists the next holidays, with Muslim ones marked as expected', () => {
        expect(
            screen.getByText(/11 Tir · 19 Jan 2027 Public holiday · In 11 days/),
        ).toBeOnTheScreen();
        expect(screen.getByText('Eid al-Fitr (expected)')).toBeOnTheScreen();
    });
});

describe('the star by name', () => {
    const enterNames = async (name, motherName) => {
        const services = await openSection('Star');

        await selectOption('By name');
        fillField(/^Given name/, name);
        fillField(/^Mother’s name/, motherName);
        return services;
    };

    test('shows the star and its calculation', async () => {
        await enterNames('ሰላም', 'አልማዝ');

        expect(screen.getByRole('heading', {name: 'Mizan'})).toBeOnTheScreen();
        expect(screen.getByText('139 = 12 × 11 + 7')).toBeOnTheScreen();
    });

    test('says that every word of a name is counted', async () => {
        await enterNames('ሰላም', 'አልማዝ በቀለ');

        expect(screen.getByText(/Every word is counted/)).toBeOnTheScreen();
    });

    test('refuses a Latin name', async () => {
        await enterNames('Selam', 'አልማዝ');

        expect(screen.getByRole('alert')).toHaveTextContent(/Ge’ez letters only/);
        expect(screen.queryByText('Temperament')).toBeNull();
    });

    test('stores the mother’s name only when the reading is saved', async () => {
        const {storage} = await enterNames('ሰላም', 'ዘውዲቱ');

        await flushUpdates();
        expect([...storage.entries.values()].join()).not.toContain('ዘውዲቱ');

        await pressButton('Save reading');
        expect([...storage.entries.values()].join()).toContain('ዘውዲቱ');
    });

    test('keeps the typed names while another section is open', async () => {
        await enterNames('ሰላም', 'አልማዝ');
        await selectOption('Convert');
        await selectOption('Star');

        expect(getField(/^Mother’s name/)).toHaveDisplayValue('አልማዝ');
    });
});

test('the traditional reading starts at the user’s sign', async () => {
    await openSection('Star');

    expect(
        screen.getByText(getI18n('en').t('readings.traditionalStars.sagittarius.counsel')),
    ).toBeOnTheScreen();
});

test('a pairing shows the note of its two stars', async () => {
    await openSection('Pairing');
    await pressButton('Second star');
    await selectOption('Hamel');

    expect(
        screen.getByText(getI18n('en').t('readings.traditionalPairings.aries-sagittarius')),
    ).toBeOnTheScreen();
});
