/**
 * @file The Today tab: periods, browsing other signs, the date rollover and the language switch.
 */

import {screen} from '@testing-library/react-native';
import {forecastOf} from '../../almanac-layer/forecast/forecast';
import {createFakeClock} from '../standIns/fakeClock';
import {
    flushUpdates,
    listStoredRecords,
    renderWithSamples,
    returnToForeground,
} from '../support/renderApp';
import {listAreaTexts, pressButton, selectOption} from '../support/userActions';

const listRatingLabels = pattern =>
    screen.getAllByLabelText(pattern).map(({props}) => props['aria-label']);

const listExpectedTexts = (lang, span, date) =>
    forecastOf('sagittarius', span, date).areas.map(
        ({area, templateId}) =>
            require(`../../interface-layer/locales/${lang}/forecasts/${span}/${area}.json`)[
                templateId
            ],
    );

test.each([
    ['Day', 'Friday, 8 Jan 2027', '30 Tahsas 2019'],
    ['Week', '4 Jan – 10 Jan 2027', '26 Tahsas – 2 Tir 2019'],
    ['Month', '1 Jan – 31 Jan 2027', '23 Tahsas – 23 Tir 2019'],
    ['Year', '1 Jan – 31 Dec 2027', '23 Tahsas 2019 – 21 Tahsas 2020'],
])(
    '%s shows its forecast, and its range in both calendars',
    async (spanName, gregorianRange, ethiopianRange) => {
        await renderWithSamples();
        await selectOption(spanName);

        expect(screen.getByText(gregorianRange)).toBeOnTheScreen();
        expect(screen.getByText(ethiopianRange)).toBeOnTheScreen();
        expect(listAreaTexts()).toEqual(
            listExpectedTexts('en', spanName.toLowerCase(), '2027-01-08'),
        );
    },
);

test('names the planet and house that the forecast follows', async () => {
    await renderWithSamples();

    expect(
        screen.getByText('Follows the Moon in Capricorn, your 2nd house: resources.'),
    ).toBeOnTheScreen();
});

test.each([
    ['Previous week', '2027-01-01'],
    ['Next week', '2027-01-15'],
])('"%s" shows the week of %s', async (buttonName, date) => {
    await renderWithSamples();
    await selectOption('Week');
    await pressButton(buttonName);

    expect(listAreaTexts()).toEqual(listExpectedTexts('en', 'week', date));
});

test('with a profile, Change sign only browses and offers the way back', async () => {
    const {storage} = await renderWithSamples();

    await pressButton('Change sign');
    await selectOption('Leo');
    await pressButton('Back to Sagittarius');

    expect(screen.getByRole('heading', {name: 'Sagittarius'})).toBeOnTheScreen();
    expect(listStoredRecords(storage, 'settings')).toMatchObject([{pickedSign: null}]);
});

test.each([
    ['America/Los_Angeles', '2027-01-08T23:59:30-08:00'],
    ['Africa/Addis_Ababa', '2027-01-08T23:59:30+03:00'],
    ['Pacific/Kiritimati', '2027-01-08T23:59:30+14:00'],
])('rolls over at midnight in %s while open', async (timeZone, instant) => {
    setTimeZone(timeZone);
    const {clock} = await renderWithSamples({clock: createFakeClock(instant)});

    expect(listAreaTexts()).toEqual(listExpectedTexts('en', 'day', '2027-01-08'));

    clock.advanceBy(30000);
    await flushUpdates(30000);
    expect(listAreaTexts()).toEqual(listExpectedTexts('en', 'day', '2027-01-09'));
});

test('rolls over on return to the app', async () => {
    const {clock} = await renderWithSamples();

    clock.setInstant('2027-01-11T05:00:00Z');
    await returnToForeground();

    expect(screen.getByText('11 Jan 2027 · 3 Tir 2019')).toBeOnTheScreen();
});

test('switching language keeps the reading and its stars', async () => {
    await renderWithSamples();
    const englishRatings = listRatingLabels(/of 5 stars/).map(label => label[0]);

    await pressButton('Switch to Amharic');

    expect(listAreaTexts()).toEqual(listExpectedTexts('am', 'day', '2027-01-08'));
    expect(listRatingLabels(/^ከ5/).map(label => label.at(-1))).toEqual(englishRatings);
});

test('the Amharic sign picker gives Ethiopian dates', async () => {
    await renderWithSamples();
    await pressButton('Switch to Amharic');
    await pressButton('ኮከብ ቀይር');

    expect(screen.getByRole('radio', {name: 'ኤሪስ'})).toHaveTextContent(/መጋቢት 12 – ሚያዝያ 11/);
});
