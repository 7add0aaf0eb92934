/**
 * @file The record store's encoding, error reporting and task order.
 */

import {string, type} from 'superstruct';
import {createRecordStore} from '../../../service-layer/storage/recordStore';
import {createFakeStorage} from '../../standIns/fakeStorage';
import {flushPromises, suspendNextCall} from '../testServices';

const KEY = 'note';
const NoteSchema = type({title: string()});

let storage;
let store;

const readNote = () => store.runExclusive(({readRecord}) => readRecord(KEY, NoteSchema));

const writeNote = note => store.runExclusive(({writeRecord}) => writeRecord(KEY, note));

beforeEach(() => {
    storage = createFakeStorage();
    store = createRecordStore(storage);
});

test('writes a record with its format version', async () => {
    await writeNote({title: 'ኮከቤ'});

    expect(storage.entries.get(KEY)).toBe('{"version":1,"data":{"title":"ኮከቤ"}}');
});

test.each([
    ['invalid JSON', '{"version":1,'],
    ['null', 'null'],
    ['a record without a version', '{"data":{"title":"A"}}'],
    ['a record without data', '{"version":1}'],
    ['data that violates the schema', '{"version":1,"data":{"title":7}}'],
])('reads %s as damaged', async (_, text) => {
    storage.entries.set(KEY, text);

    expect(await readNote()).toEqual({errorCode: 'recordDamaged', text});
});

test('does not decode a newer format, even if it matches the schema', async () => {
    storage.entries.set(KEY, '{"version":2,"data":{"title":"A"}}');

    expect(await readNote()).toEqual({errorCode: 'newerFormat'});
});

test('keeps unknown fields in an update', async () => {
    await writeNote({title: 'A', isPinned: true});

    await store.runExclusive(({updateRecord}) => updateRecord(KEY, NoteSchema, {title: 'B'}));

    expect(await readNote()).toEqual({data: {title: 'B', isPinned: true}});
});

test('wraps a failure in a StorageError with its cause', async () => {
    const cause = new Error('Disk is full');
    jest.spyOn(storage, 'setItem').mockRejectedValue(cause);

    await expect(writeNote({title: 'A'})).rejects.toMatchObject({
        name: 'StorageError',
        code: 'writeFailed',
        cause,
    });
});

test('runs a read after an earlier, slower write', async () => {
    const resumeWrite = suspendNextCall(storage, 'setItem');
    const tasks = Promise.all([writeNote({title: 'A'}), readNote()]);
    await flushPromises();

    resumeWrite();
    const [, record] = await tasks;

    expect(record).toEqual({data: {title: 'A'}});
});
