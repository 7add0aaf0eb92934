/**
 * @file Every id that the almanac can return has a text, and no such text lacks its id.
 */

import {CALENDARS} from '../../almanac-layer/calendar/dateInput';
import {getEvangelist} from '../../almanac-layer/calendar/ethiopianCalendar';
import {convertToEthiopianTime, joinTime} from '../../almanac-layer/calendar/ethiopianClock';
import {getHolidayCategory, holidaysOf} from '../../almanac-layer/calendar/holidays';
import {ANIMALS, chineseSignOf} from '../../almanac-layer/chinese/chineseSign';
import {AREAS} from '../../almanac-layer/forecast/forecast';
import {SPANS} from '../../almanac-layer/forecast/periods';
import {TEMPLATES} from '../../almanac-layer/forecast/templates';
import {DIMENSIONS, getBalanceKey, getElementPair, matchOf} from '../../almanac-layer/match/match';
import {POSITIONS} from '../../almanac-layer/numerology/numerology';
import {hasStations} from '../../almanac-layer/sky/ephemeris';
import {PRINCIPAL_PHASES} from '../../almanac-layer/sky/moonPhase';
import {PLANET_IDS} from '../../almanac-layer/sky/planets';
import {getSignInfo, getSignPairKey, SIGN_IDS} from '../../almanac-layer/zodiac/signs';
import {listIntegers} from '../almanac-layer/referenceDates';
import {SIGN_PAIRS} from '../almanac-layer/zodiac/signPairs';
import {LANGUAGES, listTexts} from './localeTexts';

const HOUSES = listIntegers(1, 12);
const WEEKDAY_INDEXES = listIntegers(0, 6);
const STAR_SECTIONS = ['temperament', 'love', 'work', 'counsel'];

/** Returns every `parent.child` path. */
const joinPaths = (parents, children) =>
    parents.flatMap(parent => children.map(child => `${parent}.${child}`));

/** No day of a month reduces to 33. */
const listPositionNumbers = position =>
    position === 'birthday' ? [...listIntegers(1, 9), 11, 22] : [...listIntegers(1, 9), 11, 22, 33];

const monthIds = Object.entries(CALENDARS).flatMap(([calendar, {monthCount}]) =>
    joinPaths([calendar], listIntegers(1, monthCount)),
);
const clockPeriods = listIntegers(0, 23).map(
    hours => convertToEthiopianTime(joinTime({hours, minutes: 0})).period,
);
const holidayIds = holidaysOf(2016).map(({id}) => id);
const stationPlanets = PLANET_IDS.filter(hasStations);
const numberIds = POSITIONS.flatMap(position =>
    joinPaths([position], listPositionNumbers(position)),
);
const matches = SIGN_PAIRS.map(pair => matchOf(...pair));
const elementPairs = SIGN_PAIRS.map(pair => getElementPair(...pair));
const elementPairIds = [
    ...elementPairs.map(({key}) => `${key}.title`),
    ...matches.flatMap(({tipIds}) => tipIds),
];
const chineseSigns = listIntegers(1984, 2043).map(year => chineseSignOf(`${year}-06-01`));
const chineseElements = chineseSigns.map(({element}) => element);
const signElements = SIGN_IDS.map(sign => getSignInfo(sign).element);
const templateTables = Object.entries(TEMPLATES).flatMap(([span, tables]) =>
    Object.entries(tables).map(([area, templates]) => ({
        span,
        area,
        ids: templates.map(({id}) => id),
    })),
);

describe.each(LANGUAGES)('in %s', language => {
    const listTextIds = group =>
        listTexts(language, `${group}.`).map(({id}) => id.slice(group.length + 1));

    test.each([
        ['calendars', 2, Object.keys(CALENDARS)],
        ['months', 25, monthIds],
        ['shortMonths.gregorian', 12, listIntegers(1, 12)],
        ['weekdays', 7, WEEKDAY_INDEXES],
        ['shortWeekdays', 7, WEEKDAY_INDEXES],
        ['ethiopianClock', 4, clockPeriods],
        ['evangelists', 4, listIntegers(2013, 2016).map(getEvangelist)],
        ['holidays', 25, holidayIds],
        ['month.categories', 3, holidayIds.map(getHolidayCategory)],
        ['signs', 12, SIGN_IDS],
        ['traditionalStars', 12, SIGN_IDS],
        ['elements', 6, [...signElements, ...chineseElements]],
        ['houses', 12, HOUSES],
        ['readings.traditionalStars', 48, joinPaths(SIGN_IDS, STAR_SECTIONS)],
        ['readings.traditionalPairings', 78, SIGN_PAIRS.map(pair => getSignPairKey(...pair))],
        ['spans', 4, SPANS],
        ['areas', 4, AREAS],
        ['today.ruler', 4, SPANS],
        [
            'forecasts',
            1200,
            templateTables.flatMap(({span, area, ids}) => joinPaths([`${span}.${area}`], ids)),
        ],
        ['planets', 7, PLANET_IDS],
        ['phases', 4, PRINCIPAL_PHASES],
        ['intermediatePhases', 4, PRINCIPAL_PHASES],
        ['sky.enters', 7, PLANET_IDS],
        ['sky.turnsRetrograde', 5, stationPlanets],
        ['sky.turnsDirect', 5, stationPlanets],
        ['readings.sky.planets', 84, joinPaths(PLANET_IDS, HOUSES)],
        ['readings.sky.retrograde', 5, stationPlanets],
        ['readings.sky.phases', 4, PRINCIPAL_PHASES],
        ['numerology.positions', 4, POSITIONS],
        ['numerology.sources', 4, POSITIONS],
        ['readings.numerology', 94, joinPaths(numberIds, ['summary', 'text'])],
        ['match.scores', 5, [...DIMENSIONS, 'overall']],
        ['match.relations', 4, elementPairs.map(({relation}) => relation)],
        ['readings.match.elementPairs', 40, elementPairIds],
        ['animals', 12, ANIMALS],
        ['polarities', 2, chineseSigns.map(({polarity}) => polarity)],
        ['colors', 14, chineseSigns.flatMap(({luckyColors}) => luckyColors)],
        ['readings.chinese.animals', 12, ANIMALS],
        ['readings.chinese.elements', 5, chineseElements],
        ['readings.chinese.hours', 12, ANIMALS],
    ])('%s has exactly the %d ids of the almanac', (group, idCount, almanacIds) => {
        const expectedIds = [...new Set(almanacIds.map(String))].sort();

        expect(expectedIds).toHaveLength(idCount);
        expect(listTextIds(group).sort()).toEqual(expectedIds);
    });

    // These groups also have texts for values that the current tables never produce.
    test.each([
        ['directions', chineseSigns.map(({direction}) => direction)],
        ['readings.match.balance', matches.map(getBalanceKey)],
    ])('%s includes every id of the almanac', (group, almanacIds) => {
        expect(listTextIds(group)).toEqual(expect.arrayContaining(almanacIds));
    });

    test.each(templateTables)(
        'forecasts/$span/$area.json has the ids of its template table, in order',
        ({span, area, ids}) => {
            const texts = require(
                `../../interface-layer/locales/${language}/forecasts/${span}/${area}.json`,
            );

            expect(Object.keys(texts)).toEqual(ids);
        },
    );
});
