/**
 * @file Formats a payload as a one-line title and as text to share. Neither contains a birth date.
 */

import {CALENDARS} from '../../almanac-layer/calendar/dateInput';
import {DIMENSIONS} from '../../almanac-layer/match/match';
import {getSignInfo} from '../../almanac-layer/zodiac/signs';
import {KIND_BY_PAYLOAD_TYPE} from '../../service-layer/storage/recordSchemas';
import {getI18n} from '../locales/i18n';
import {createDateFormat} from './dateFormat';
import {formatHolidayName} from './holidayFormat';

export const formatElementPair = (t, {signA, signB}) =>
    [signA, signB].map(sign => t(`elements.${getSignInfo(sign).element}`)).join('–');

const formatField = (t, labelKey, value) => t('common.field', {label: t(labelKey), value});

const describeForecast = (payload, t, {formatRange, secondaryCalendar}) => ({
    title: `${t(`signs.${payload.sign}`)} · ${formatRange(payload)}`,
    paragraphs: [
        formatRange(payload, secondaryCalendar),
        payload.headline,
        ...payload.areas.map(
            ({area, rating, text}) => `${formatField(t, `areas.${area}`, `${rating}/5`)}\n${text}`,
        ),
    ],
});

const describeConversion = (
    {date, sourceCalendar, holidayIds},
    t,
    {formatLongDate, formatWeekday},
) => ({
    title: [sourceCalendar, CALENDARS[sourceCalendar].other]
        .map(calendar => formatLongDate(date, calendar))
        .join(' = '),
    paragraphs: [formatWeekday(date), ...holidayIds.map(id => formatHolidayName(t, id))],
});

const describeTraditionalStar = ({sign, sections}, t) => ({
    title: t(`traditionalStars.${sign}`),
    paragraphs: sections.map(({id, text}) => `${t(`star.sections.${id}`)}\n${text}`),
});

const describePairing = ({signA, signB, text}, t) => ({
    title: [signA, signB].map(sign => t(`traditionalStars.${sign}`)).join(' + '),
    paragraphs: [text],
});

const describeNumerology = (payload, t) => ({
    title: payload.name,
    paragraphs: payload.meanings
        .filter(({position}) => payload[position] > 0)
        .map(
            ({position, summary}) =>
                `${formatField(t, `numerology.positions.${position}`, payload[position])}\n${summary}`,
        ),
});

const describeMatch = (payload, t) => ({
    title: [payload.personA, payload.personB]
        .map(({sign, label}) => (label ? `${label} (${t(`signs.${sign}`)})` : t(`signs.${sign}`)))
        .join(' + '),
    paragraphs: [
        ['overall', ...DIMENSIONS]
            .map(score => formatField(t, `match.scores.${score}`, payload[score]))
            .join('\n'),
        payload.balance,
        `${payload.title} (${formatElementPair(t, payload)})`,
        ...payload.tips,
    ],
});

const describeChinese = (payload, t) => ({
    title: [
        t(`animals.${payload.animal}`),
        t(`elements.${payload.element}`),
        t(`polarities.${payload.polarity}`),
    ].join(' · '),
    paragraphs: [
        payload.animalText,
        payload.elementText,
        formatField(
            t,
            'chinese.luckyColors',
            payload.luckyColors.map(color => t(`colors.${color}`)).join(t('common.listSeparator')),
        ),
        formatField(
            t,
            'chinese.luckyNumbers',
            payload.luckyNumbers.join(t('common.listSeparator')),
        ),
        formatField(t, 'chinese.luckyDirection', t(`directions.${payload.direction}`)),
    ],
});

const DESCRIBERS = {
    forecast: describeForecast,
    conversion: describeConversion,
    traditionalStar: describeTraditionalStar,
    pairing: describePairing,
    numerology: describeNumerology,
    match: describeMatch,
    chinese: describeChinese,
};

const describePayload = (lang, payload) =>
    DESCRIBERS[payload.type](payload, getI18n(lang).t, createDateFormat(lang));

export const formatReadingTitle = (lang, payload) => describePayload(lang, payload).title;

export const formatShareText = (lang, payload) => {
    const {title, paragraphs} = describePayload(lang, payload);

    return [title, ...paragraphs, getI18n(lang).t('share.signature')].filter(Boolean).join('\n\n');
};

/** Returns the label of an unnamed reading: its kind and the `date` on which it was saved. */
export const formatDefaultLabel = (lang, payload, date) => {
    const kindName = getI18n(lang).t(`kinds.${KIND_BY_PAYLOAD_TYPE[payload.type]}`);

    return `${kindName} · ${createDateFormat(lang).formatShortDate(date)}`;
};
