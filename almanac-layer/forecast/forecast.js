/**
 * @file Selects a forecast: the ruling planet's house narrows the templates, and a seed picks one.
 */

import {getPlanetSign} from '../sky/planets';
import {getHouse} from '../zodiac/signs';
import {hashString} from './hashString';
import {getPeriod} from './periods';
import {TEMPLATES} from './templates';

export const AREAS = ['love', 'career', 'money', 'vitality'];

const RULING_PLANETS = {day: 'moon', week: 'moon', month: 'sun', year: 'jupiter'};

/** Returns `{planet, sign, house}` of the span's ruler at 12:00 UTC on the period's first day. */
export const getForecastRuler = (sign, span, period) => {
    const planet = RULING_PLANETS[span];
    const planetSign = getPlanetSign(planet, new Date(`${period.startDate}T12:00:00Z`));

    return {planet, sign: planetSign, house: getHouse(sign, planetSign)};
};

const selectTemplate = ({sign, span, period, house}, area) => {
    const candidates = TEMPLATES[span][area].filter(template => template.house === house);
    const pairIndex = period.ordinal % (candidates.length / 2);
    const seed = hashString(sign + span + period.key + area);

    // The lowest bit selects within the pair; the remaining bits select the rating.
    return {template: candidates[2 * pairIndex + (seed % 2)], ratingSeed: seed >>> 1};
};

const selectArea = (selection, area) => {
    const {template, ratingSeed} = selectTemplate(selection, area);
    const {id, toneMin, toneMax} = template;

    return {area, rating: toneMin + (ratingSeed % (toneMax - toneMin + 1)), templateId: id};
};

/** Returns `{sign, span, periodKey, areas}`, plus `headlineId` for the 'day' span. */
export const forecastOf = (sign, span, date) => {
    const period = getPeriod(span, date);
    const selection = {sign, span, period, house: getForecastRuler(sign, span, period).house};
    const areas = AREAS.map(area => selectArea(selection, area));
    const forecast = {sign, span, periodKey: period.key, areas};

    return span === 'day'
        ? {...forecast, headlineId: selectTemplate(selection, 'headline').template.id}
        : forecast;
};
