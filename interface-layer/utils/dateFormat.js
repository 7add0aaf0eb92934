/**
 * @file Formats dates and times from bundled month and weekday names, without Intl.
 */

import {getWeekdayIndex} from '../../almanac-layer/calendar/civilDate';
import {CALENDARS} from '../../almanac-layer/calendar/dateInput';
import {convertToEthiopianTime} from '../../almanac-layer/calendar/ethiopianClock';
import {getLocalDate, getLocalTime} from '../../service-layer/localTime';
import {getI18n} from '../locales/i18n';

/** The `calendar` parameter of each formatter defaults to the usual calendar of `language`. */
export const createDateFormat = language => {
    const {t} = getI18n(language);
    const primaryCalendar = language === 'am' ? 'ethiopian' : 'gregorian';

    const createFormatter =
        (pattern, monthNames) =>
        (date, calendar = primaryCalendar) => {
            const {year, month, day} = CALENDARS[calendar].getParts(date);

            return t(`dateFormats.${pattern}`, {
                context: calendar,
                year,
                day,
                month: t([`${monthNames}.${calendar}.${month}`, `months.${calendar}.${month}`]),
            });
        };

    const formatLongDate = createFormatter('long', 'months');
    const formatShortDate = createFormatter('short', 'shortMonths');
    const formatDayMonth = createFormatter('dayMonth', 'shortMonths');

    const formatWeekday = date => t(`weekdays.${getWeekdayIndex(date)}`);

    const formatRange = ({startDate, endDate}, calendar = primaryCalendar) => {
        const end = formatShortDate(endDate, calendar);

        if (startDate === endDate) {
            return end;
        }
        const {getParts} = CALENDARS[calendar];
        const isSameYear = getParts(startDate).year === getParts(endDate).year;
        const formatStart = isSameYear ? formatDayMonth : formatShortDate;

        return `${formatStart(startDate, calendar)} – ${end}`;
    };

    const formatEthiopianTime = time => {
        const ethiopianTime = convertToEthiopianTime(time);

        return t(`ethiopianClock.${ethiopianTime.period}`, {time: ethiopianTime.time});
    };

    /** Formats an ISO instant in the device's time zone. Amharic adds the Ethiopian clock. */
    const formatInstant = isoInstant => {
        const instant = new Date(isoInstant);
        const time = getLocalTime(instant);
        const text = t('dateFormats.dateTime', {date: formatDayMonth(getLocalDate(instant)), time});

        return language === 'am' ? `${text} (${formatEthiopianTime(time)})` : text;
    };

    return {
        primaryCalendar,
        secondaryCalendar: CALENDARS[primaryCalendar].other,
        formatLongDate,
        formatShortDate,
        formatDayMonth,
        formatWeekday,
        formatRange,
        formatEthiopianTime,
        formatInstant,
    };
};
