import * as v from 'valibot';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { RecordStore } from './RecordStore';

const schema = v.object({ count: v.number() });
const NEWER_TEXT = '{"version":2,"data":{"total":1}}';

function createRecordStore() {
  const keyValueStore = new FakeKeyValueStore();
  return { keyValueStore, records: new RecordStore(keyValueStore) };
}

it('stores a record with its format version', async () => {
  const { keyValueStore, records } = createRecordStore();

  await records.write({ a: { count: 1 } });

  expect(keyValueStore.entries.get('a')).toBe('{"version":1,"data":{"count":1}}');
});

it('applies the writes to one key in order, also when the first is slow', async () => {
  const { keyValueStore, records } = createRecordStore();
  const setMany = keyValueStore.setMany.bind(keyValueStore);
  jest.spyOn(keyValueStore, 'setMany').mockImplementationOnce(async entries => {
    await new Promise(resolve => setTimeout(resolve, 5));
    await setMany(entries);
  });

  await Promise.all([1, 2].map(count => records.write({ a: { count } })));

  expect(await records.read('a', schema)).toEqual({ count: 2 });
});

it('keeps a background change that is made during a write to the same key', async () => {
  const { keyValueStore, records } = createRecordStore();
  const setMany = keyValueStore.setMany.bind(keyValueStore);
  jest.spyOn(keyValueStore, 'setMany').mockImplementationOnce(entries => {
    void records.writeInBackground({ a: { count: 2 } });
    return setMany(entries);
  });

  await records.writeInBackground({ a: { count: 1 } });

  expect(await records.read('a', schema)).toEqual({ count: 2 });
});

it('rejects a failed read, and does not return it as empty', async () => {
  const { keyValueStore, records } = createRecordStore();
  keyValueStore.failure = 'reads';

  await expect(records.read('a', schema)).rejects.toThrow();
  await expect(records.listKeys('')).rejects.toThrow();
});

it('never applies a rejected write later', async () => {
  const { keyValueStore, records } = createRecordStore();
  keyValueStore.failure = 'writes';
  await expect(records.write({ a: { count: 1 } })).rejects.toThrow();

  keyValueStore.failure = null;
  await records.write({ b: { count: 2 } });

  expect([...keyValueStore.entries.keys()]).toEqual(['b']);
});

it('reads and lists the background changes that could not be stored', async () => {
  const { keyValueStore, records } = createRecordStore();
  await records.write({ a: { count: 1 } });
  keyValueStore.failure = 'writes';

  await records.writeInBackground({ a: null, b: { count: 2 } });

  expect(await records.listKeys('')).toEqual(['b']);
  expect(await records.readMany(['a', 'b'], schema)).toEqual([{ count: 2 }]);
});

it('reads and deletes in batches under the limit of 999 keys', async () => {
  const { keyValueStore, records } = createRecordStore();
  const keys = Array.from({ length: 1200 }, (_, index) => `key/${index}`);
  await records.write(Object.fromEntries(keys.map(key => [key, { count: 1 }])));
  const spies = [jest.spyOn(keyValueStore, 'getMany'), jest.spyOn(keyValueStore, 'removeMany')];

  expect(await records.readMany(keys, schema)).toHaveLength(1200);
  await records.write(Object.fromEntries(keys.map(key => [key, null])));

  const batchSizes = spies.flatMap(spy => spy.mock.calls.map(([batch]) => batch.length));
  expect(Math.max(...batchSizes)).toBeLessThan(999);
  expect(keyValueStore.entries.size).toBe(0);
});

describe('an unreadable record', () => {
  it('stays at its key when it is from a newer version', async () => {
    const { keyValueStore, records } = createRecordStore();
    keyValueStore.entries.set('a', NEWER_TEXT);

    await records.read('a', schema);
    await records.retryPendingChanges();

    expect(keyValueStore.entries.get('a')).toBe(NEWER_TEXT);
  });

  it('is reported only once when it is corrupt', async () => {
    const { keyValueStore, records } = createRecordStore();
    keyValueStore.entries.set('a', '{');
    await records.read('a', schema);

    records.dismissReadProblem();
    await records.read('a', schema);

    expect(records.store.getState().readProblem).toBeNull();
  });

  it('survives an overwrite, also when the first attempt to set it aside failed', async () => {
    const { keyValueStore, records } = createRecordStore();
    keyValueStore.entries.set('a', NEWER_TEXT);
    keyValueStore.failure = 'writes';
    await records.read('a', schema);
    await records.retryPendingChanges();

    keyValueStore.failure = null;
    await records.write({ a: { count: 1 } });

    expect(JSON.parse(keyValueStore.entries.get('unreadable/a')).data.text).toBe(NEWER_TEXT);
  });
});
