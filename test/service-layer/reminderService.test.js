/**
 * @file The reminder service with the phone's scheduler, on a mock of expo-notifications.
 */

import * as Notifications from 'expo-notifications';
import {addDays} from '../../almanac-layer/calendar/civilDate';
import {notificationScheduler} from '../../service-layer/device/notificationScheduler';
import {getLocalDate, getLocalTime} from '../../service-layer/localTime';
import {createReminderService} from '../../service-layer/reminderService';
import {createRecordStore} from '../../service-layer/storage/recordStore';
import {advanceDeviceTo, device, resetDevice} from './device/mockNotifications';
import {buildReminderOptions, createServices, DAMAGED_TEXT, flushPromises} from './testServices';

jest.mock('expo-notifications', () => require('./device/mockNotifications'));

let storage;
let clock;
let reminderService;

const openReminderService = () => {
    reminderService = createReminderService(
        createRecordStore(storage),
        clock,
        notificationScheduler,
    );
};

const scheduleReminders = time => reminderService.scheduleReminders(buildReminderOptions({time}));

const listSixtyDates = startDate =>
    Array.from({length: 60}, (_, index) => addDays(startDate, index));

const listPendingContent = () => [...device.pending.values()].map(({content}) => content);

const listPendingInstants = () => [...device.pending.values()].map(({trigger}) => trigger.date);

const listPendingDates = () => listPendingInstants().map(getLocalDate);

const listDistinctPendingTimes = () => [...new Set(listPendingInstants().map(getLocalTime))];

beforeEach(() => {
    ({storage, clock} = createServices());
    resetDevice(clock);
    clock.setInstant('2027-01-08T06:00Z');
    openReminderService();
});

describe('scheduleReminders', () => {
    test('at 10:00 for 07:00, delivers nothing until the next morning', async () => {
        setTimeZone('Africa/Addis_Ababa');
        clock.setInstant('2027-01-08T10:00+03:00');
        await scheduleReminders('07:00');

        advanceDeviceTo('2027-01-09T06:59:59+03:00');
        expect(device.delivered).toEqual([]);

        advanceDeviceTo('2027-01-09T07:00+03:00');
        expect(device.delivered).toMatchObject([{content: {title: '2027-01-09'}}]);
    });

    test.each([
        ['UTC', '2027-01-08T06:59:59Z', '2027-01-08'],
        ['UTC', '2027-01-08T07:00:00Z', '2027-01-09'],
        ['America/Los_Angeles', '2027-12-31T23:59-08:00', '2028-01-01'],
        ['Pacific/Kiritimati', '2027-01-08T00:00+14:00', '2027-01-08'],
    ])('in %s at %s, schedules 60 future dates from %s', async (timeZone, now, firstDate) => {
        setTimeZone(timeZone);
        clock.setInstant(now);

        await scheduleReminders('07:00');

        expect(listPendingDates()).toEqual(listSixtyDates(firstDate));
        expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(60);
    });

    test('gives each reminder the content of its local date', async () => {
        setTimeZone('Pacific/Kiritimati');

        await scheduleReminders('07:00');

        expect(listPendingDates()).toHaveLength(60);
        expect(listPendingContent().map(({title}) => title)).toEqual(listPendingDates());
    });

    test('flags only the last reminder', async () => {
        await scheduleReminders('07:00');

        expect(listPendingContent().map(({body}) => body)).toEqual([
            ...Array(59).fill('Headline'),
            'Last',
        ]);
    });

    test('extends the schedule to 60 reminders on a later launch', async () => {
        await scheduleReminders('07:00');
        advanceDeviceTo('2027-02-20T12:00Z');

        openReminderService();
        await scheduleReminders('07:00');

        expect(listPendingDates()).toEqual(listSixtyDates('2027-02-21'));
    });

    test('requests no push token', async () => {
        await reminderService.requestPermission('Morning reminder');
        await scheduleReminders('07:00');

        expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
        expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
    });
});

describe('daylight saving time', () => {
    test.each([
        ['America/Los_Angeles', '2027-03-01', '07:00', ['07:00']],
        ['America/Los_Angeles', '2027-11-01', '07:00', ['07:00']],
        // 02:00 to 03:00 is skipped on 14 March, and 01:00 to 02:00 is repeated on 7 November.
        ['America/Los_Angeles', '2027-03-01', '02:30', ['02:30', '03:30']],
        ['America/Los_Angeles', '2027-11-01', '01:30', ['01:30']],
        // The first hour of 5 September is skipped, and the last hour of 3 April is repeated.
        ['America/Santiago', '2027-09-01', '00:00', ['00:00', '01:00']],
        ['America/Santiago', '2027-04-01', '23:30', ['23:30']],
    ])('%s from %s has one %s reminder a day', async (timeZone, firstDate, time, expectedTimes) => {
        setTimeZone(timeZone);
        clock.setInstant(`${addDays(firstDate, -1)}T23:59`);

        await scheduleReminders(time);

        expect(listPendingDates()).toEqual(listSixtyDates(firstDate));
        expect(listDistinctPendingTimes()).toEqual(expectedTimes);
    });

    test('a rebuild in the repeated hour adds no second reminder', async () => {
        setTimeZone('America/Los_Angeles');
        clock.setInstant('2027-11-07T00:00-07:00');
        await scheduleReminders('01:30');
        advanceDeviceTo('2027-11-07T01:10-08:00');

        await scheduleReminders('01:30');
        advanceDeviceTo('2027-11-07T23:59-08:00');

        expect(device.delivered).toHaveLength(1);
    });
});

describe("before today's reminder is delivered", () => {
    test('a later time moves it', async () => {
        await scheduleReminders('07:00');

        await scheduleReminders('20:00');

        expect(listPendingDates()).toEqual(listSixtyDates('2027-01-08'));
        expect(listDistinctPendingTimes()).toEqual(['20:00']);
    });

    test('a cancelled reminder does not count as delivered', async () => {
        await scheduleReminders('07:00');
        await reminderService.cancelReminders();
        advanceDeviceTo('2027-01-08T08:00Z');

        await scheduleReminders('20:00');

        expect(listPendingDates()).toEqual(listSixtyDates('2027-01-08'));
    });
});

describe("after today's reminder is delivered", () => {
    beforeEach(async () => {
        setTimeZone('Africa/Addis_Ababa');
        clock.setInstant('2027-01-08T06:00+03:00');
        await scheduleReminders('07:00');
        advanceDeviceTo('2027-01-08T08:00+03:00');
        openReminderService();
    });

    test('repeated time changes add no second one', async () => {
        await scheduleReminders('20:00');
        await scheduleReminders('21:00');

        expect(listPendingDates()).toEqual(listSixtyDates('2027-01-09'));
    });

    test('turning it off and on for a later time adds no second one', async () => {
        await reminderService.cancelReminders();
        await scheduleReminders('20:00');

        expect(listPendingDates()).toEqual(listSixtyDates('2027-01-09'));
    });

    test.each([
        ['the same date', '2027-01-08T05:00-08:00'],
        ['the previous date', '2027-01-07T22:00-08:00'],
    ])('a time zone change to %s adds no second one', async (_, now) => {
        setTimeZone('America/Los_Angeles');
        advanceDeviceTo(now);

        await scheduleReminders('07:00');

        expect(listPendingDates()).toEqual(listSixtyDates('2027-01-09'));
        expect(listDistinctPendingTimes()).toEqual(['07:00']);
    });
});

describe('overlapping calls', () => {
    test('on, off, on leaves only the last schedule', async () => {
        await Promise.all([
            scheduleReminders('07:00'),
            reminderService.cancelReminders(),
            scheduleReminders('05:00'),
        ]);

        expect(listPendingDates()).toEqual(listSixtyDates('2027-01-09'));
        expect(listDistinctPendingTimes()).toEqual(['05:00']);
    });

    test('on, off leaves no reminder', async () => {
        await Promise.all([scheduleReminders('07:00'), reminderService.cancelReminders()]);

        expect(listPendingDates()).toEqual([]);
    });
});

describe('when the system rejects one reminder', () => {
    const error = new Error('Failed to schedule notification');

    beforeEach(() => {
        const schedule = Notifications.scheduleNotificationAsync;

        // The second reminder fails, so today's is still scheduled.
        schedule.mockImplementationOnce(schedule.getMockImplementation());
        schedule.mockRejectedValueOnce(error);
    });

    test('scheduleReminders rejects', async () => {
        await expect(scheduleReminders('07:00')).rejects.toBe(error);
    });

    test('a following cancellation removes all the others', async () => {
        await Promise.allSettled([scheduleReminders('07:00'), reminderService.cancelReminders()]);
        await flushPromises();

        expect(listPendingDates()).toEqual([]);
    });

    test('a later time adds no second reminder to a date that had one', async () => {
        await Promise.allSettled([scheduleReminders('07:00')]);
        await flushPromises();
        advanceDeviceTo('2027-01-08T08:00Z');

        await scheduleReminders('20:00');
        advanceDeviceTo('2027-01-08T23:59Z');

        expect(device.delivered).toHaveLength(1);
    });
});

describe('storage errors', () => {
    test.each(['getItem', 'setItem'])('reminders are scheduled if %s fails', async methodName => {
        storage.failingMethods.add(methodName);

        await scheduleReminders('07:00');

        expect(listPendingDates()).toEqual(listSixtyDates('2027-01-08'));
    });

    test('reminders are scheduled if the stored schedule is damaged', async () => {
        storage.entries.set('reminders', DAMAGED_TEXT);

        await scheduleReminders('07:00');

        expect(listPendingDates()).toEqual(listSixtyDates('2027-01-08'));
    });

    test('reminders are cancelled if removeItem fails', async () => {
        await scheduleReminders('07:00');
        storage.failingMethods.add('removeItem');

        await reminderService.cancelReminders();

        expect(listPendingDates()).toEqual([]);
    });
});
