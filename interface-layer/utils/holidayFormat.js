/**
 * @file The display name and colour of a holiday.
 */

import {getHolidayCategory, isHolidayEstimated} from '../../almanac-layer/calendar/holidays';
import {COLORS} from './constants';

export const HOLIDAY_CATEGORY_COLORS = {public: COLORS.rose, feast: COLORS.sky, fast: COLORS.mint};

export const getHolidayColor = id => HOLIDAY_CATEGORY_COLORS[getHolidayCategory(id)];

export const formatHolidayName = (t, id) =>
    isHolidayEstimated(id)
        ? t('month.expected', {holiday: t(`holidays.${id}`)})
        : t(`holidays.${id}`);
