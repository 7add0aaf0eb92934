/**
 * @file All English text, as one i18next resource.
 */

import calendar from './calendar.json';
import errors from './errors.json';
import dayCareer from './forecasts/day/career.json';
import dayHeadline from './forecasts/day/headline.json';
import dayLove from './forecasts/day/love.json';
import dayMoney from './forecasts/day/money.json';
import dayVitality from './forecasts/day/vitality.json';
import monthCareer from './forecasts/month/career.json';
import monthLove from './forecasts/month/love.json';
import monthMoney from './forecasts/month/money.json';
import monthVitality from './forecasts/month/vitality.json';
import weekCareer from './forecasts/week/career.json';
import weekLove from './forecasts/week/love.json';
import weekMoney from './forecasts/week/money.json';
import weekVitality from './forecasts/week/vitality.json';
import yearCareer from './forecasts/year/career.json';
import yearLove from './forecasts/year/love.json';
import yearMoney from './forecasts/year/money.json';
import yearVitality from './forecasts/year/vitality.json';
import names from './names.json';
import chinese from './readings/chinese.json';
import match from './readings/match.json';
import numerology from './readings/numerology.json';
import sky from './readings/sky.json';
import traditionalPairings from './readings/traditionalPairings.json';
import traditionalStars from './readings/traditionalStars.json';
import screens from './screens.json';

// With inline requires, each getter loads its files on first use instead of at start-up.
export default {
    ...calendar,
    ...names,
    ...screens,
    errors,
    get readings() {
        return {chinese, match, numerology, sky, traditionalPairings, traditionalStars};
    },
    forecasts: {
        get day() {
            return {
                love: dayLove,
                career: dayCareer,
                money: dayMoney,
                vitality: dayVitality,
                headline: dayHeadline,
            };
        },
        get week() {
            return {love: weekLove, career: weekCareer, money: weekMoney, vitality: weekVitality};
        },
        get month() {
            return {
                love: monthLove,
                career: monthCareer,
                money: monthMoney,
                vitality: monthVitality,
            };
        },
        get year() {
            return {love: yearLove, career: yearCareer, money: yearMoney, vitality: yearVitality};
        },
    },
};
