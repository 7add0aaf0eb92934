/**
 * @file All Amharic text, as one i18next resource.
 */

import calendar from './calendar.json';
import errors from './errors.json';
import dayLove from './forecasts/day/love.json';
import dayCareer from './forecasts/day/career.json';
import dayMoney from './forecasts/day/money.json';
import dayVitality from './forecasts/day/vitality.json';
import dayHeadline from './forecasts/day/headline.json';
import weekLove from './forecasts/week/love.json';
import weekCareer from './forecasts/week/career.json';
import weekMoney from './forecasts/week/money.json';
import weekVitality from './forecasts/week/vitality.json';
import monthLove from './forecasts/month/love.json';
import monthCareer from './forecasts/month/career.json';
import monthMoney from './forecasts/month/money.json';
import monthVitality from './forecasts/month/vitality.json';
import yearLove from './forecasts/year/love.json';
import yearCareer from './forecasts/year/career.json';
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

export default {
    ...calendar,
    ...names,
    ...screens,
    errors,
    readings: {chinese, match, numerology, sky, traditionalPairings, traditionalStars},
    forecasts: {
        ...dayLove,
        ...dayCareer,
        ...dayMoney,
        ...dayVitality,
        ...dayHeadline,
        ...weekLove,
        ...weekCareer,
        ...weekMoney,
        ...weekVitality,
        ...monthLove,
        ...monthCareer,
        ...monthMoney,
        ...monthVitality,
        ...yearLove,
        ...yearCareer,
        ...yearMoney,
        ...yearVitality,
    },
};
