/**
 * @file Builds the payload of each result: its inputs, numbers and rendered text. Screens, Saved
 * and sharing all read the same payload, so its shape is part of the stored format.
 */

import {listHolidaysOn} from '../../almanac-layer/calendar/holidays';
import {chineseSignOf, getHourAnimal, getLunarYear} from '../../almanac-layer/chinese/chineseSign';
import {forecastOf, getForecastRuler} from '../../almanac-layer/forecast/forecast';
import {getPeriod} from '../../almanac-layer/forecast/periods';
import {getBalanceKey, getElementPair, matchOf} from '../../almanac-layer/match/match';
import {
    calculateNumerologySteps,
    numerologyOf,
    POSITIONS,
} from '../../almanac-layer/numerology/numerology';
import {normalizeName} from '../../almanac-layer/text/nameText';
import {calculateNameStar} from '../../almanac-layer/zodiac/nameStar';
import {getSignPairKey} from '../../almanac-layer/zodiac/signs';

const STAR_SECTIONS = ['temperament', 'love', 'work', 'counsel'];

export const buildForecastPayload = (t, {sign, span, date}) => {
    const period = getPeriod(span, date);
    const forecast = forecastOf(sign, span, date);

    return {
        type: 'forecast',
        ...forecast,
        startDate: period.startDate,
        endDate: period.endDate,
        ruler: getForecastRuler(sign, span, period),
        headline: forecast.headlineId ? t(`forecasts.day.headline.${forecast.headlineId}`) : null,
        areas: forecast.areas.map(entry => ({
            ...entry,
            text: t(`forecasts.${span}.${entry.area}.${entry.templateId}`),
        })),
    };
};

export const buildConversionPayload = ({date, sourceCalendar}) => ({
    type: 'conversion',
    date,
    sourceCalendar,
    holidayIds: listHolidaysOn(date).map(({id}) => id),
});

export const buildTraditionalStarPayload = (t, {sign}) => ({
    type: 'traditionalStar',
    sign,
    sections: STAR_SECTIONS.map(id => ({id, text: t(`readings.traditionalStars.${sign}.${id}`)})),
});

export const buildNameStarPayload = (t, {name, motherName}) => {
    const {sign, ...sums} = calculateNameStar(name, motherName);

    return {
        ...buildTraditionalStarPayload(t, {sign}),
        nameStar: {name: normalizeName(name), motherName: normalizeName(motherName), ...sums},
    };
};

export const buildPairingPayload = (t, {signA, signB}) => ({
    type: 'pairing',
    signA,
    signB,
    text: t(`readings.traditionalPairings.${getSignPairKey(signA, signB)}`),
});

export const buildNumerologyPayload = (t, {name, birthDate}) => {
    const result = numerologyOf(name, birthDate);

    const getMeaning = position => {
        const number = result[position];
        const key =
            number === 0 ? 'numerology.noVowel' : `readings.numerology.${position}.${number}`;

        return {position, summary: t(`${key}.summary`), text: t(`${key}.text`)};
    };

    return {
        type: 'numerology',
        name: normalizeName(name),
        birthDate,
        ...result,
        steps: calculateNumerologySteps(name, birthDate),
        meanings: POSITIONS.map(getMeaning),
    };
};

/** Each person is `{sign, label, birthDate}`, where `birthDate` is null for a picked sign. */
export const buildMatchPayload = (t, {personA, personB}) => {
    const match = matchOf(personA.sign, personB.sign);
    const {key, relation} = getElementPair(personA.sign, personB.sign);

    return {
        type: 'match',
        personA,
        personB,
        ...match,
        relation,
        title: t(`readings.match.elementPairs.${key}.title`),
        balance: t(`readings.match.balance.${getBalanceKey(match)}`),
        tips: match.tipIds.map(id => t(`readings.match.elementPairs.${id}`)),
    };
};

export const buildChinesePayload = (t, {birthDate, birthTime}) => {
    const result = chineseSignOf(birthDate);
    const hourAnimal = birthTime && getHourAnimal(birthTime);

    return {
        type: 'chinese',
        birthDate,
        birthTime,
        ...result,
        lunarYear: getLunarYear(birthDate),
        hourAnimal,
        animalText: t(`readings.chinese.animals.${result.animal}`),
        elementText: t(`readings.chinese.elements.${result.element}`),
        hourText: hourAnimal && t(`readings.chinese.hours.${hourAnimal}`),
    };
};
