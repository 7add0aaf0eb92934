/**
 * @file Seeded sequences of overlapping writes on a store that fails or stops, checked against a
 * model after reopening.
 *
 * The model tracks one value for each item: a reading's label, a profile's name or a setting. In
 * call order, a confirmed operation must have taken effect, and any other may or may not have.
 */

import fc from 'fast-check';
import {createDateInput} from '../../../almanac-layer/calendar/dateInput';
import {addDays} from '../../../almanac-layer/calendar/civilDate';
import {joinTime} from '../../../almanac-layer/calendar/ethiopianClock';
import {openAppData} from '../../../service-layer/appData';
import {createProfileInput} from '../../../service-layer/profileInput';
import {getReadingKey} from '../../../service-layer/readingService';
import {StorageError} from '../../../service-layer/storage/StorageError';
import {buildProfileInput, buildReadingDraft, createServices} from '../testServices';
import {createUnreliableStorage, waitForTicks} from './unreliableStorage';

const SEED = 2027;
const SEQUENCE_COUNT = 2000;
const ABSENT = null;

// An unconfirmed creation returns no id, so items are identified by a unique, constant field.
const getReadingItem = ({payload}) => `reading ${payload.text}`;
const getProfileItem = ({birthDate}) => `profile ${birthDate}`;

// A transition maps an item's value to `[nextValue]`, or to `[]` if the operation must reject.
const setValue = value => () => [value];
const updateValue = value => current => (current === ABSENT ? [] : [value]);
const insertValue = value => current => [current === ABSENT ? value : current];

/** Each starts one service call, made unique by `stepIndex`, and returns its model. */
const OPERATIONS = {
    saveReading: ({appData, readings, stepIndex}) => {
        const draft = buildReadingDraft({text: String(stepIndex)});

        return {
            item: getReadingItem(draft),
            transition: setValue(draft.label),
            result: appData.readingService.saveReading(draft).then(saved => readings.push(saved)),
        };
    },
    renameReading: ({appData, reading, stepIndex}) => {
        const label = `Label ${stepIndex}`;

        return {
            item: getReadingItem(reading),
            transition: updateValue(label),
            result: appData.readingService.renameReading(getReadingKey(reading), label, 'Default'),
        };
    },
    deleteReading: ({appData, reading}) => ({
        item: getReadingItem(reading),
        transition: setValue(ABSENT),
        result: appData.readingService.deleteReading(getReadingKey(reading)),
    }),
    restoreReading: ({appData, reading}) => ({
        item: getReadingItem(reading),
        transition: insertValue(reading.label),
        result: appData.readingService.restoreReading(reading),
    }),
    createProfile: ({appData, profiles, stepIndex}) => {
        const birthDate = addDays('1990-01-01', stepIndex);
        const input = buildProfileInput({birthDate: createDateInput('gregorian', birthDate)});

        return {
            item: getProfileItem({birthDate}),
            transition: setValue(input.name),
            result: appData.profileService.createProfile(input).then(saved => profiles.push(saved)),
        };
    },
    updateProfile: ({appData, profile, stepIndex}) => {
        const input = {...createProfileInput(profile, 'gregorian'), name: `Name ${stepIndex}`};

        return {
            item: getProfileItem(profile),
            transition: updateValue(input.name),
            result: appData.profileService.updateProfile(profile.id, input),
        };
    },
    deleteProfile: ({appData, profile}) => ({
        item: getProfileItem(profile),
        transition: setValue(ABSENT),
        result: appData.profileService.deleteProfile(profile.id),
    }),
    setActiveProfile: ({appData, profile}) => ({
        item: 'activeProfileId',
        transition: setValue(profile.id),
        result: appData.preferenceService.updateSettings({activeProfileId: profile.id}),
    }),
    setReminderTime: ({appData, stepIndex}) => {
        const reminderTime = joinTime({hours: 8, minutes: stepIndex});

        return {
            item: 'reminderTime',
            transition: setValue(reminderTime),
            result: appData.preferenceService.updateSettings({reminderTime}),
        };
    },
};

/** These run without faults, so that every generated step has a target. */
const SETUP_OPERATIONS = ['saveReading', 'saveReading', 'createProfile', 'setReminderTime'];

const stepArbitrary = fc.record({
    operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
    targetIndex: fc.nat(5),
    delayTicks: fc.oneof(fc.nat(5), fc.nat(100)),
});

const callPlanArbitrary = fc.record({
    latencyTicks: fc.nat(20),
    fault: fc.oneof(
        {arbitrary: fc.constant(null), weight: 42},
        {arbitrary: fc.constant('fail'), weight: 7},
        {arbitrary: fc.constant('stop'), weight: 1},
    ),
    isApplied: fc.boolean(),
});

const sequenceArbitrary = fc.noBias(
    fc.record({
        steps: fc.array(stepArbitrary, {minLength: 2, maxLength: 16, size: 'max'}),
        // An operation makes at most three storage calls.
        callPlans: fc.array(callPlanArbitrary, {minLength: 48, maxLength: 48}),
    }),
);

/** Resolves to the started operations, each with `isConfirmed` or `error` if it settled. */
const runSequence = async (services, {steps, callPlans}) => {
    const storage = createUnreliableStorage(services.storage);
    const appData = await openAppData({...services, storage});
    const readings = [];
    const profiles = [];
    const operations = [];

    const startOperation = async (operationName, targetIndex) => {
        services.clock.advanceBy(1);
        const operation = OPERATIONS[operationName]({
            appData,
            readings,
            profiles,
            reading: readings[targetIndex % readings.length],
            profile: profiles[targetIndex % profiles.length],
            stepIndex: operations.length,
        });

        operations.push(operation);
        try {
            await operation.result;
            operation.isConfirmed = true;
        } catch (error) {
            operation.error = error;
        }
    };

    for (const operationName of SETUP_OPERATIONS) {
        await startOperation(operationName, 0);
    }
    storage.callPlans.push(...callPlans);
    const completions = [];

    for (const {operationName, targetIndex, delayTicks} of steps) {
        await waitForTicks(delayTicks);
        completions.push(startOperation(operationName, targetIndex));
    }
    await Promise.race([Promise.all(completions), storage.stopped]);
    return operations;
};

/** Returns a Map from each item to the values that it may have after `operations`. */
const computeAllowedValues = operations => {
    const allowedValues = new Map();

    for (const {item, transition, isConfirmed} of operations) {
        const previousValues = allowedValues.get(item) ?? [ABSENT];
        const nextValues = previousValues.flatMap(transition);

        allowedValues.set(item, isConfirmed ? nextValues : [...previousValues, ...nextValues]);
    }
    return allowedValues;
};

/** Reopens the data, asserts that it is undamaged, and resolves to a Map of each item's value. */
const loadStoredValues = async services => {
    const {initialState, readingService} = await openAppData(services);
    const readingKeys = await readingService.listReadingKeys();
    const readings = await Promise.all(readingKeys.map(readingService.loadReading));
    const entries = [
        ...readings.map(reading => [getReadingItem(reading), reading.label]),
        ...initialState.profiles.map(profile => [getProfileItem(profile), profile.displayName]),
        ['activeProfileId', initialState.settings.activeProfileId],
        ['reminderTime', initialState.settings.reminderTime],
    ];
    const storedValues = new Map(entries);

    expect(initialState.errorCode).toBeUndefined();
    expect(storedValues.size).toBe(entries.length);
    return storedValues;
};

test('nothing confirmed is lost and nothing deleted returns, in 2,000 sequences', async () => {
    const allOperations = [];

    await fc.assert(
        fc.asyncProperty(sequenceArbitrary, async sequence => {
            const services = createServices();
            const operations = await runSequence(services, sequence);
            const allowedValues = computeAllowedValues(operations);
            const storedValues = await loadStoredValues(services);

            const violations = [...new Set([...allowedValues.keys(), ...storedValues.keys()])]
                .map(item => ({
                    item,
                    stored: storedValues.get(item) ?? ABSENT,
                    allowed: allowedValues.get(item) ?? [ABSENT],
                }))
                .filter(({stored, allowed}) => !allowed.includes(stored));

            expect(violations).toEqual([]);
            allOperations.push(...operations.slice(SETUP_OPERATIONS.length));
        }),
        {seed: SEED, numRuns: SEQUENCE_COUNT},
    );

    // The property holds vacuously unless operations are confirmed, rejected and interrupted.
    const errors = allOperations.flatMap(({error}) => error ?? []);
    const confirmedCount = allOperations.filter(({isConfirmed}) => isConfirmed).length;
    const interruptedCount = allOperations.length - confirmedCount - errors.length;

    expect(Math.min(confirmedCount, errors.length, interruptedCount)).toBeGreaterThan(
        SEQUENCE_COUNT,
    );
    expect(errors.filter(error => !(error instanceof StorageError))).toEqual([]);
});
