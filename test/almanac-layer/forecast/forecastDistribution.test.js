/**
 * @file Repetition, coverage and ratings of the forecasts of all 12 signs over 20 years.
 */

import {AREAS, forecastOf} from '../../../almanac-layer/forecast/forecast';
import {SPANS} from '../../../almanac-layer/forecast/periods';
import {TEMPLATES} from '../../../almanac-layer/forecast/templates';
import {SIGN_IDS} from '../../../almanac-layer/zodiac/signs';
import {expectEveryRow} from '../assertions';
import {getReferenceWeekdayIndex, listDates, listIntegers} from '../referenceDates';

const YEARS = listIntegers(2026, 2045);
const PERIOD_COUNTS = {day: 7305, week: 1043, month: 240, year: 20};

const dates = listDates('2026-01-01', '2045-12-31');
const startDates = {
    day: dates,
    week: dates.filter(date => getReferenceWeekdayIndex(date) === 0),
    month: dates.filter(date => date.endsWith('-01')),
    year: dates.filter(date => date.endsWith('-01-01')),
};

/** Returns one array per sign, of its forecasts in period order. */
const listForecastSeries = span =>
    SIGN_IDS.map(sign => startDates[span].map(date => forecastOf(sign, span, date)));

const seriesBySpan = Object.fromEntries(SPANS.map(span => [span, listForecastSeries(span)]));

const listTemplates = span => Object.values(TEMPLATES[span]).flat();

const listTextIds = ({areas, headlineId}) =>
    areas.map(({templateId}) => templateId).concat(headlineId ?? []);

/** Returns the number of periods between each use of a text and its previous use. */
const listRepeatIntervals = forecasts => {
    const lastIndexById = new Map();
    const intervals = [];

    forecasts.forEach((forecast, index) => {
        for (const id of listTextIds(forecast)) {
            if (lastIndexById.has(id)) {
                intervals.push(index - lastIndexById.get(id));
            }
            lastIndexById.set(id, index);
        }
    });
    return intervals;
};

describe('repetition', () => {
    test.each([
        ['day', 54],
        ['week', 12],
        ['month', 12],
    ])('no sign gets the same %s text again within %d periods', (span, minInterval) => {
        const intervals = new Set(seriesBySpan[span].flatMap(listRepeatIntervals));

        expect(intervals.size).toBeGreaterThan(0);
        expect(Math.min(...intervals)).toBeGreaterThanOrEqual(minInterval);
    });

    // There is no minimum, because Jupiter can be in one sign on two consecutive 1 Januaries.
    test('a year text returns after a median of 12 years', () => {
        const intervals = seriesBySpan.year
            .flatMap(listRepeatIntervals)
            .sort((first, second) => first - second);

        expect(intervals[Math.floor(intervals.length / 2)]).toBe(12);
    });

    test.each(SPANS)('no two signs share a text in one %s', span => {
        expectEveryRow(startDates[span], {rowCount: PERIOD_COUNTS[span]}, (date, index) => {
            const ids = seriesBySpan[span].flatMap(forecasts => listTextIds(forecasts[index]));

            return new Set(ids).size === ids.length;
        });
    });
});

describe('coverage', () => {
    test.each(SPANS)('every %s text is selected', span => {
        const selectedIds = new Set(seriesBySpan[span].flat().flatMap(listTextIds));

        expect([...selectedIds].sort()).toEqual(
            listTemplates(span)
                .map(({id}) => id)
                .sort(),
        );
    });
});

describe('ratings', () => {
    const summarizeRatings = (forecasts, area) => {
        const ratings = forecasts.map(({areas}) => areas.find(entry => entry.area === area).rating);

        return {
            distinctRatings: [...new Set(ratings)].sort(),
            mean: ratings.reduce((sum, rating) => sum + rating) / ratings.length,
        };
    };

    const yearlySummaries = seriesBySpan.day.flatMap(series =>
        YEARS.flatMap(year => {
            const forecasts = series.filter(({periodKey}) => periodKey.startsWith(`${year}-`));

            return AREAS.map(area => ({
                sign: series[0].sign,
                year,
                area,
                ...summarizeRatings(forecasts, area),
            }));
        }),
    );

    test.each(SPANS)("every %s rating is inside its template's tone range", span => {
        const templatesById = new Map(listTemplates(span).map(template => [template.id, template]));
        const selections = seriesBySpan[span].flat().flatMap(({areas}) => areas);

        expectEveryRow(
            selections,
            {rowCount: 12 * 4 * PERIOD_COUNTS[span]},
            ({rating, templateId}) => {
                const {toneMin, toneMax} = templatesById.get(templateId);

                return rating >= toneMin && rating <= toneMax;
            },
        );
    });

    test('each sign gets every day rating from 1 to 5 in every area and year', () => {
        expectEveryRow(
            yearlySummaries,
            {rowCount: 12 * 20 * 4},
            ({distinctRatings}) => distinctRatings.join() === '1,2,3,4,5',
        );
    });

    test('each sign has a mean day rating from 3.2 to 3.8 in every area and year', () => {
        expectEveryRow(
            yearlySummaries,
            {rowCount: 12 * 20 * 4},
            ({mean}) => mean >= 3.2 && mean <= 3.8,
        );
    });
});
