/**
 * @file The text of one reminder. It names the sign and never the person, as it shows on a lock
 * screen.
 */

import {forecastOf} from '../../almanac-layer/forecast/forecast';

export const buildReminderContent = (t, {sign, date, isLast}) => {
    const headline = sign
        ? t(`forecasts.day.headline.${forecastOf(sign, 'day', date).headlineId}`)
        : t('reminder.noSignBody');

    return {
        title: sign ? t('reminder.notificationTitle', {sign: t(`signs.${sign}`)}) : t('app.name'),
        body: isLast ? `${headline}\n${t('reminder.lastBody')}` : headline,
    };
};
