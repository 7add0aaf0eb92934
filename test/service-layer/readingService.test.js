/**
 * @file Saving, listing, renaming, deleting and restoring readings, and the limit of 1,000.
 */

import {
    createReadingService,
    getReadingKey,
    getReadingKind,
} from '../../service-layer/readingService';
import {createRecordStore} from '../../service-layer/storage/recordStore';
import {
    buildReadingDraft,
    createServices,
    encodeRecord,
    START_INSTANT,
    UNDECODABLE_RECORDS,
} from './testServices';

let storage;
let clock;
let readingService;

const saveReading = overrides => readingService.saveReading(buildReadingDraft(overrides));

const renameReading = (reading, label) =>
    readingService.renameReading(getReadingKey(reading), label, 'Default label');

const deleteReading = reading => readingService.deleteReading(getReadingKey(reading));

const listReadings = async () =>
    Promise.all((await readingService.listReadingKeys()).map(readingService.loadReading));

beforeEach(() => {
    ({storage, clock} = createServices());
    readingService = createReadingService(createRecordStore(storage), clock);
});

describe('saveReading', () => {
    test('stores the draft with an id, a kind and the creation time', async () => {
        const reading = await saveReading();

        expect(reading).toEqual({
            ...buildReadingDraft(),
            id: expect.any(String),
            kind: 'match',
            createdAt: START_INSTANT,
        });
        expect(await listReadings()).toEqual([reading]);
    });

    test.each([
        ['forecast', 'horoscope'],
        ['conversion', 'ethiopian'],
        ['traditionalStar', 'ethiopian'],
        ['pairing', 'ethiopian'],
        ['numerology', 'numerology'],
        ['match', 'match'],
        ['chinese', 'chinese'],
    ])('lists a %s payload under the kind %s', async (type, kind) => {
        await saveReading({type});

        expect((await readingService.listReadingKeys()).map(getReadingKind)).toEqual([kind]);
    });

    test('stores a double save once', async () => {
        const [first, second] = await Promise.all([saveReading(), saveReading()]);

        expect(second).toEqual(first);
        expect(await listReadings()).toEqual([first]);
    });

    test('stores a double save once after the clock is set back', async () => {
        await saveReading({text: 'Saved while the clock was ahead'});
        clock.setInstant('2026-01-08T09:00Z');

        await saveReading();
        clock.advanceBy(200);
        await saveReading();

        expect(await listReadings()).toHaveLength(2);
    });

    test.each([{text: 'Other'}, {lang: 'am'}, {profileId: 'other'}])(
        'stores a second reading that differs by %j',
        async overrides => {
            await Promise.all([saveReading(), saveReading(overrides)]);

            expect(await listReadings()).toHaveLength(2);
        },
    );

    test('stores the content of a deleted reading again', async () => {
        await deleteReading(await saveReading());

        const reading = await saveReading();

        expect(await listReadings()).toEqual([reading]);
    });
});

test('listReadingKeys sorts newest first across kinds', async () => {
    const readings = [];

    for (const type of ['match', 'numerology', 'chinese']) {
        readings.push(await saveReading({type}));
        clock.advanceBy(1);
    }

    expect(await listReadings()).toEqual(readings.toReversed());
});

describe('labels', () => {
    test('saveReading trims the label', async () => {
        expect(await saveReading({label: '  Family  '})).toMatchObject({label: 'Family'});
    });

    test('saveReading rejects 61 characters', async () => {
        await expect(saveReading({label: 'a'.repeat(61)})).rejects.toMatchObject({
            code: 'labelTooLong',
        });
        expect(storage.entries.size).toBe(0);
    });

    test.each([
        ['trims the label', ' \tFamily\n', 'Family'],
        ['replaces a blank label with the default', ' \u200B ', 'Default label'],
        ['keeps markup', '{{x}} $t(y) <b>&', '{{x}} $t(y) <b>&'],
        ['allows 60 code points after trimming', ` ${'🌙'.repeat(60)} `, '🌙'.repeat(60)],
    ])('renameReading %s', async (_, label, expected) => {
        const reading = await saveReading();

        await renameReading(reading, label);

        expect(await listReadings()).toEqual([{...reading, label: expected}]);
    });

    test('renameReading rejects 61 characters', async () => {
        const reading = await saveReading();

        await expect(renameReading(reading, 'ሀ'.repeat(61))).rejects.toMatchObject({
            code: 'labelTooLong',
            params: {max: 60},
        });
        expect(await listReadings()).toEqual([reading]);
    });
});

describe('a deleted reading', () => {
    let reading;

    beforeEach(async () => {
        reading = await saveReading();
        await deleteReading(reading);
    });

    test('is not recreated by a rename', async () => {
        await expect(renameReading(reading, 'New')).rejects.toMatchObject({code: 'recordMissing'});
        expect(storage.entries.size).toBe(0);
    });

    test('is restored at its original index', async () => {
        clock.advanceBy(1000);
        const newerReading = await saveReading({text: 'Newer'});

        await readingService.restoreReading(reading);

        expect(await listReadings()).toEqual([newerReading, reading]);
    });

    test('keeps a later rename if it is restored a second time', async () => {
        await readingService.restoreReading(reading);
        const renamedReading = await renameReading(reading, 'New');

        await readingService.restoreReading(reading);

        expect(await listReadings()).toEqual([renamedReading]);
    });
});

describe('with 1,000 readings', () => {
    const limitError = {code: 'tooManyReadings', params: {max: 1000}};
    let newestReading;

    beforeEach(async () => {
        const firstReading = await saveReading();

        while (storage.entries.size < 999) {
            const reading = {...firstReading, id: String(storage.entries.size)};

            storage.entries.set(getReadingKey(reading), encodeRecord(reading));
        }
        clock.advanceBy(1000);
        newestReading = await saveReading({text: 'Newest'});
    });

    test('the 1,001st is rejected and nothing is removed', async () => {
        const expectedEntries = [...storage.entries];

        await expect(saveReading({text: 'Extra'})).rejects.toMatchObject(limitError);
        expect([...storage.entries]).toEqual(expectedEntries);
    });

    test('a double save of the 1,000th succeeds', async () => {
        expect(await saveReading({text: 'Newest'})).toEqual(newestReading);
    });

    test('a deletion admits only one of two overlapping saves', async () => {
        await deleteReading(newestReading);

        const results = await Promise.allSettled([
            saveReading({text: 'A'}),
            saveReading({text: 'B'}),
        ]);

        expect(results).toMatchObject([{status: 'fulfilled'}, {reason: limitError}]);
    });

    test('a restore cannot exceed the limit', async () => {
        await deleteReading(newestReading);
        await saveReading({text: 'Replacement'});

        await expect(readingService.restoreReading(newestReading)).rejects.toMatchObject(
            limitError,
        );
    });
});

describe('on a full store', () => {
    let reading;

    beforeEach(async () => {
        reading = await saveReading();
        storage.failingMethods.add('setItem');
    });

    test.each([
        ['save', () => saveReading({text: 'Other'})],
        ['rename', () => renameReading(reading, 'New')],
    ])('a %s rejects and changes nothing', async (_, writeReading) => {
        await expect(writeReading()).rejects.toMatchObject({code: 'writeFailed'});
        expect(await listReadings()).toEqual([reading]);
    });

    test('a reading can still be deleted', async () => {
        await deleteReading(reading);

        expect(storage.entries.size).toBe(0);
    });
});

describe.each(UNDECODABLE_RECORDS)('a reading with $errorCode', ({errorCode, text}) => {
    let reading;
    let key;

    beforeEach(async () => {
        reading = await saveReading();
        key = getReadingKey(reading);
        storage.entries.set(key, text);
        clock.advanceBy(1000);
    });

    test('is reported on loading and stays listed', async () => {
        await expect(readingService.loadReading(key)).rejects.toMatchObject({code: errorCode});
        expect(await readingService.listReadingKeys()).toEqual([key]);
    });

    test('is not overwritten by a rename', async () => {
        await expect(renameReading(reading, 'New')).rejects.toMatchObject({code: errorCode});
        expect(storage.entries.get(key)).toBe(text);
    });

    test('does not block a new reading of its kind', async () => {
        const newReading = await saveReading();

        expect(await readingService.loadReading(getReadingKey(newReading))).toEqual(newReading);
        expect(storage.entries.get(key)).toBe(text);
    });

    test('can be deleted', async () => {
        await readingService.deleteReading(key);

        expect(storage.entries.size).toBe(0);
    });
});
