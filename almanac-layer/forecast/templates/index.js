/**
 * @file The template tables by span and area. Within a house, consecutive rows form a pair.
 */

import dayLove from './day/love.json';
import dayCareer from './day/career.json';
import dayMoney from './day/money.json';
import dayVitality from './day/vitality.json';
import dayHeadline from './day/headline.json';
import weekLove from './week/love.json';
import weekCareer from './week/career.json';
import weekMoney from './week/money.json';
import weekVitality from './week/vitality.json';
import monthLove from './month/love.json';
import monthCareer from './month/career.json';
import monthMoney from './month/money.json';
import monthVitality from './month/vitality.json';
import yearLove from './year/love.json';
import yearCareer from './year/career.json';
import yearMoney from './year/money.json';
import yearVitality from './year/vitality.json';

export const TEMPLATES = {
    day: {
        love: dayLove,
        career: dayCareer,
        money: dayMoney,
        vitality: dayVitality,
        headline: dayHeadline,
    },
    week: {love: weekLove, career: weekCareer, money: weekMoney, vitality: weekVitality},
    month: {love: monthLove, career: monthCareer, money: monthMoney, vitality: monthVitality},
    year: {love: yearLove, career: yearCareer, money: yearMoney, vitality: yearVitality},
};
