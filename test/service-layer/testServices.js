/**
 * @file Fake device services, valid inputs and call control for the service layer's tests.
 */

import {createDateInput} from '../../almanac-layer/calendar/dateInput';
import {FORMAT_VERSION} from '../../service-layer/storage/recordStore';
import {createFakeClock} from '../standIns/fakeClock';
import {createFakeMoonPhaseSource} from '../standIns/fakeMoonPhaseSource';
import {createFakeReminderScheduler} from '../standIns/fakeReminderScheduler';
import {createFakeStorage} from '../standIns/fakeStorage';

export const START_INSTANT = '2027-01-08T09:00:00.000Z';

export const DAMAGED_TEXT = '{"version":1,"data":{"la';
export const NEWER_FORMAT_TEXT = JSON.stringify({version: FORMAT_VERSION + 1, data: {}});

export const UNDECODABLE_RECORDS = [
    {errorCode: 'recordDamaged', text: DAMAGED_TEXT},
    {errorCode: 'newerFormat', text: NEWER_FORMAT_TEXT},
];

export const encodeRecord = data => JSON.stringify({version: FORMAT_VERSION, data});

/** Returns the argument of openAppData. */
export const createServices = overrides => ({
    moonPhaseSource: createFakeMoonPhaseSource(),
    reminderScheduler: createFakeReminderScheduler(),
    storage: createFakeStorage(),
    clock: createFakeClock(START_INSTANT),
    ...overrides,
});

export const buildProfileInput = overrides => ({
    name: 'Lena Moor',
    secondName: '',
    birthDate: createDateInput('gregorian', '1990-04-05'),
    birthTime: null,
    ...overrides,
});

/** Drafts with the same `text` and `type` have the same content. */
export const buildReadingDraft = ({text = 'Text', type = 'match', ...overrides} = {}) => ({
    label: 'Label',
    profileId: null,
    lang: 'en',
    payload: {type, text},
    ...overrides,
});

export const buildReminderOptions = overrides => ({
    time: '07:00',
    channelName: 'Morning reminder',
    buildContent: (date, isLast) => ({title: date, body: isLast ? 'Last' : 'Headline'}),
    ...overrides,
});

/** Resolves after all pending promise callbacks have run. */
export const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** Suspends the next call of `object[methodName]`, and returns a function that resumes it. */
export const suspendNextCall = (object, methodName) => {
    const method = object[methodName].bind(object);
    let resumeCall;
    const resumed = new Promise(resolve => {
        resumeCall = resolve;
    });

    jest.spyOn(object, methodName).mockImplementationOnce((...args) =>
        resumed.then(() => method(...args)),
    );
    return resumeCall;
};
