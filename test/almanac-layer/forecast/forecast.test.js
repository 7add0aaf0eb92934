/**
 * @file The selection rule of one forecast: its ruler, house, template pair and rating.
 */

import fc from 'fast-check';

import {forecastOf, getForecastRuler} from '../../../almanac-layer/forecast/forecast';
import {hashString} from '../../../almanac-layer/forecast/hashString';
import {getPeriod, SPANS} from '../../../almanac-layer/forecast/periods';
import {TEMPLATES} from '../../../almanac-layer/forecast/templates';
import {SIGN_IDS} from '../../../almanac-layer/zodiac/signs';
import {assertProperty, expectInputError} from '../assertions';
import {dateArbitrary, listDates, TIME_ZONES} from '../referenceDates';
import {getReferenceLongitude} from '../sky/referenceEphemeris';

/** The largest error of the app's longitudes. Closer to a cusp, either sign is acceptable. */
const CUSP_TOLERANCE_DEGREES = 0.15;

const signArbitrary = fc.constantFrom(...SIGN_IDS);

const isNearCusp = longitude =>
    Math.min(longitude % 30, 30 - (longitude % 30)) < CUSP_TOLERANCE_DEGREES;

/** Returns `[{area, templateId}]`, with the headline as a fifth area. */
const listSelections = ({areas, headlineId}) =>
    headlineId ? [...areas, {area: 'headline', templateId: headlineId}] : areas;

/** Returns the selected template's `house`, and its `index` among the templates of that house. */
const locateTemplate = (span, {area, templateId}) => {
    const {house} = TEMPLATES[span][area].find(({id}) => id === templateId);
    const houseTemplates = TEMPLATES[span][area].filter(template => template.house === house);

    return {house, index: houseTemplates.findIndex(({id}) => id === templateId)};
};

describe('getForecastRuler', () => {
    test.each([
        ['day', 'moon'],
        ['week', 'moon'],
        ['month', 'sun'],
        ['year', 'jupiter'],
    ])(
        'of a %s is the %s at 12:00 UTC on its first day, as in Astronomy Engine',
        (span, planet) => {
            assertProperty(signArbitrary, dateArbitrary, (sign, date) => {
                const period = getPeriod(span, date);
                const longitude = getReferenceLongitude(
                    planet,
                    new Date(`${period.startDate}T12:00Z`),
                );

                fc.pre(!isNearCusp(longitude));
                expect(getForecastRuler(sign, span, period)).toMatchObject({
                    planet,
                    sign: SIGN_IDS[Math.floor(longitude / 30)],
                });
            });
        },
    );

    test.each([
        ['capricorn', 1],
        ['aries', 10],
        ['aquarius', 12],
    ])('counts the Sun in Capricorn from %s as house %d', (sign, house) => {
        expect(getForecastRuler(sign, 'month', getPeriod('month', '2027-01-31'))).toEqual({
            planet: 'sun',
            sign: 'capricorn',
            house,
        });
    });
});

describe('forecastOf', () => {
    const expectedAreas = ['love', 'career', 'money', 'vitality'].map(area => ({
        area,
        rating: expect.any(Number),
        templateId: expect.stringContaining(area),
    }));

    test('returns four areas and a headline for a day', () => {
        expect(forecastOf('aries', 'day', '2027-01-01')).toStrictEqual({
            sign: 'aries',
            span: 'day',
            periodKey: '2027-01-01',
            areas: expectedAreas,
            headlineId: expect.stringContaining('headline'),
        });
    });

    test.each([
        ['week', '2026-W53'],
        ['month', '2027-01'],
        ['year', '2027'],
    ])('returns four areas and no headline for a %s', (span, periodKey) => {
        expect(forecastOf('aries', span, '2027-01-01')).toStrictEqual({
            sign: 'aries',
            span,
            periodKey,
            areas: expectedAreas,
        });
    });

    test.each(SPANS)('returns a %s forecast at both ends of the supported range', span => {
        expect(forecastOf('pisces', span, '1900-01-01').areas).toEqual(expectedAreas);
        expect(forecastOf('pisces', span, '2100-12-31').areas).toEqual(expectedAreas);
    });

    test.each(TIME_ZONES)('returns the same forecasts in %s as in UTC', timeZone => {
        const listForecasts = () =>
            listDates('2026-12-01', '2027-03-31').flatMap(date =>
                SPANS.map(span => forecastOf('leo', span, date)),
            );
        const expected = listForecasts();

        setTimeZone(timeZone);

        expect(listForecasts()).toEqual(expected);
    });

    test('rejects an unknown sign', () => {
        expect(() => forecastOf('ophiuchus', 'day', '2027-01-01')).toThrow('Unknown sign');
    });

    test('rejects an impossible date', () => {
        expectInputError(() => forecastOf('aries', 'day', '2027-02-31'), 'dayOutOfRange');
    });
});

describe.each([
    ['day', 6],
    ['week', 3],
    ['month', 1],
    ['year', 1],
])('a %s forecast', (span, pairCount) => {
    /** Runs `assertSelection` on every selected template of seeded forecasts. */
    const assertSelectionProperty = assertSelection =>
        assertProperty(signArbitrary, dateArbitrary, (sign, date) => {
            const period = getPeriod(span, date);

            for (const selection of listSelections(forecastOf(sign, span, date))) {
                assertSelection({
                    sign,
                    period,
                    area: selection.area,
                    ...locateTemplate(span, selection),
                });
            }
        });

    test('is the same on every day of its period', () => {
        assertProperty(signArbitrary, dateArbitrary, (sign, date) => {
            expect(forecastOf(sign, span, date)).toEqual(
                forecastOf(sign, span, getPeriod(span, date).startDate),
            );
        });
    });

    test("selects templates from the ruler's house", () => {
        assertSelectionProperty(({sign, period, house}) => {
            expect(house).toBe(getForecastRuler(sign, span, period).house);
        });
    });

    test("selects the pair by the period's ordinal", () => {
        assertSelectionProperty(({period, index}) => {
            expect(Math.floor(index / 2)).toBe(period.ordinal % pairCount);
        });
    });

    test('selects within the pair by the hash of sign, span, period key and area', () => {
        assertSelectionProperty(({sign, period, area, index}) => {
            expect(index % 2).toBe(hashString(sign + span + period.key + area) % 2);
        });
    });
});
