import * as v from 'valibot';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { RecordStore } from '../storage/RecordStore';
import { PagedList } from './PagedList';

const ITEMS = {
  prefix: 'item/',
  schema: v.object({ index: v.number() }),
  getKey: ({ index }) => `item/${String(index).padStart(3, '0')}`,
};

async function createList(itemCount) {
  const keyValueStore = new FakeKeyValueStore();
  const records = new RecordStore(keyValueStore);
  const items = Array.from({ length: itemCount }, (_, index) => ({ index }));
  await records.write(Object.fromEntries(items.map(item => [ITEMS.getKey(item), item])));
  return { keyValueStore, items, list: new PagedList(records, ITEMS) };
}

it('loads the newest 20 items first', async () => {
  const { list, items } = await createList(45);

  await list.reload();

  expect(list.store.getState()).toEqual({ status: 'ready', items: items.reverse().slice(0, 20) });
});

it('loads each item once, however often the next page is requested', async () => {
  const { list, items } = await createList(45);
  await list.reload();

  for (let count = 0; count < 3; count++) {
    await Promise.all([list.loadNextPage(), list.loadNextPage()]);
  }

  expect(list.store.getState().items).toEqual(items.reverse());
});

it('loads each item once when two reloads overlap', async () => {
  const { list } = await createList(5);

  await Promise.all([list.reload(), list.reload()]);

  expect(list.store.getState().items).toHaveLength(5);
});

it('skips a page of only unreadable records', async () => {
  const { list, items, keyValueStore } = await createList(22);
  for (const item of items.slice(2)) keyValueStore.entries.set(ITEMS.getKey(item), '{');

  await list.reload();

  expect(list.store.getState().items).toEqual([{ index: 1 }, { index: 0 }]);
});

it('reports a failed read as failed, and not as an empty list', async () => {
  const { list, keyValueStore } = await createList(5);
  keyValueStore.failure = 'reads';

  await list.reload();

  expect(list.store.getState().status).toBe('failed');
});

it('ignores the failure of a page that was requested before the list closed', async () => {
  const { list, keyValueStore } = await createList(45);
  await list.reload();
  keyValueStore.failure = 'reads';

  const pageLoad = list.loadNextPage();
  list.unload();
  await pageLoad;

  expect(list.store.getState()).toEqual({ status: 'loading', items: [] });
});
