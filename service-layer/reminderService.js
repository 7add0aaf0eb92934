/**
 * @file Plans the dated morning reminders and keeps the device's schedule equal to the plan.
 */

import pLimit from 'p-limit';
import {addDays} from '../almanac-layer/calendar/civilDate';
import {createLocalInstant, getLocalDate} from './localTime';
import {ReminderScheduleSchema} from './storage/recordSchemas';

/** iOS keeps at most 64 pending notifications for an app. */
const REMINDER_COUNT = 60;

/** Time zones span 26 hours, so a delivered reminder's date can be this far from today's. */
const MAX_ZONE_SHIFT_DAYS = 2;

const SCHEDULE_KEY = 'reminders';

const planReminders = (now, time, deliveredReminders) => {
    const today = getLocalDate(now);
    const candidateCount = REMINDER_COUNT + deliveredReminders.length + 1;

    return Array.from({length: candidateCount}, (_, index) => addDays(today, index))
        .filter(date => !deliveredReminders.some(reminder => reminder.date === date))
        .map(date => ({date, fireAt: createLocalInstant(date, time)}))
        .filter(({fireAt}) => fireAt > now)
        .slice(0, REMINDER_COUNT);
};

export const createReminderService = (store, clock, scheduler) => {
    const enqueue = pLimit(1);

    // The stored schedule only prevents a second reminder on a date that already had one. Storage
    // errors are ignored here, so that a full store cannot stop the reminders.
    const loadDeliveredReminders = async now => {
        const oldestDate = addDays(getLocalDate(now), -MAX_ZONE_SHIFT_DAYS);
        const {data = []} = await store
            .runExclusive(({readRecord}) => readRecord(SCHEDULE_KEY, ReminderScheduleSchema))
            .catch(() => ({}));

        return data.filter(({date, fireAt}) => date >= oldestDate && new Date(fireAt) <= now);
    };

    const saveSchedule = reminders =>
        store
            .runExclusive(({writeRecord, removeRecord}) =>
                reminders.length > 0
                    ? writeRecord(SCHEDULE_KEY, reminders)
                    : removeRecord(SCHEDULE_KEY),
            )
            .catch(() => {});

    const clearSchedule = async () => {
        await scheduler.cancelAll();
        await saveSchedule(await loadDeliveredReminders(clock.now()));
    };

    const replaceSchedule = async ({time, channelName, buildContent}) => {
        if (store.isClosed()) {
            return;
        }
        await scheduler.cancelAll();
        const now = clock.now();
        const deliveredReminders = await loadDeliveredReminders(now);
        const plan = planReminders(now, time, deliveredReminders);
        const reminders = plan.map((reminder, index) => ({
            ...reminder,
            ...buildContent(reminder.date, index === plan.length - 1),
        }));

        // Saved first, because a scheduleAll that rejects can still have scheduled some reminders.
        await saveSchedule([...deliveredReminders, ...plan]);
        await scheduler.scheduleAll(reminders, channelName);
    };

    return {
        isSupported: scheduler.isSupported,
        hasPermission: () => scheduler.hasPermission(),
        requestPermission: channelName => scheduler.requestPermission(channelName),
        subscribeToOpen: listener => scheduler.subscribeToOpen(listener),
        cancelReminders: () => enqueue(clearSchedule),

        /** Replaces all pending reminders. `buildContent(date, isLast)` returns `{title, body}`. */
        scheduleReminders: options => enqueue(replaceSchedule, options),
    };
};
