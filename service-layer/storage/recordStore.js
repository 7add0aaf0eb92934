/**
 * @file Versioned JSON records on top of AsyncStorage, with one operation running at a time.
 */

import pLimit from 'p-limit';
import {is} from 'superstruct';
import {StorageError} from './StorageError';

export const FORMAT_VERSION = 1;

const parseJson = text => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};

const decodeRecord = (text, schema) => {
    const record = parseJson(text);

    if (record?.version > FORMAT_VERSION) {
        return {errorCode: 'newerFormat'};
    }
    return record?.version === FORMAT_VERSION && is(record.data, schema)
        ? {data: record.data}
        : {errorCode: 'recordDamaged', text};
};

const callStorage = async (errorCode, key, operation) => {
    try {
        return await operation();
    } catch (cause) {
        throw new StorageError(errorCode, key, cause);
    }
};

const createOperations = storage => {
    const listKeys = async prefix => {
        const keys = await callStorage('readFailed', prefix, () => storage.getAllKeys());

        return keys.filter(key => key.startsWith(prefix));
    };

    /** Resolves to `{data}`, to `{errorCode}` if it cannot be decoded, or to `{}` if absent. */
    const readRecord = async (key, schema) => {
        const text = await callStorage('readFailed', key, () => storage.getItem(key));

        return text === null ? {} : decodeRecord(text, schema);
    };

    /** Resolves to the record's data. Rejects if it is absent or cannot be decoded. */
    const requireRecord = async (key, schema) => {
        const {data, errorCode = 'recordMissing'} = await readRecord(key, schema);

        if (!data) {
            throw new StorageError(errorCode, key);
        }
        return data;
    };

    const writeRecord = (key, data) =>
        callStorage('writeFailed', key, () =>
            storage.setItem(key, JSON.stringify({version: FORMAT_VERSION, data})),
        );

    /** Merges `changes` into an existing record, so an update never revives a deleted one. */
    const updateRecord = async (key, schema, changes) => {
        const data = {...(await requireRecord(key, schema)), ...changes};

        await writeRecord(key, data);
        return data;
    };

    const removeRecord = key => callStorage('deleteFailed', key, () => storage.removeItem(key));

    // storage.clear() would also drop the flag that excludes the store from iCloud backups.
    const removeAllRecords = () =>
        callStorage('deleteFailed', '*', async () => {
            const keys = await storage.getAllKeys();

            if (keys.length > 0) {
                await storage.multiRemove(keys);
            }
        });

    return {
        listKeys,
        readRecord,
        requireRecord,
        writeRecord,
        updateRecord,
        removeRecord,
        removeAllRecords,
    };
};

export const createRecordStore = storage => {
    const operations = createOperations(storage);
    const enqueue = pLimit(1);
    let isClosed = false;

    /** Runs `task(operations)` after every earlier task has settled. */
    const runExclusive = task =>
        enqueue(() => {
            if (isClosed) {
                throw new StorageError('storeClosed', '*');
            }
            return task(operations);
        });

    /** Removes every key and closes the store, so that no pending work can write afterwards. */
    const clearAndClose = () =>
        runExclusive(async () => {
            await operations.removeAllRecords();
            isClosed = true;
        });

    return {runExclusive, clearAndClose, isClosed: () => isClosed};
};
