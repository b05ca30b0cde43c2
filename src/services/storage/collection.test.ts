import { z } from 'zod';
import { memoryDisk, memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { createCollection } from './collection';
import { createSingleRecord } from './singleRecord';

const schema = z.object({ id: z.string(), count: z.int() });

async function open(disk, format = { schema }) {
  const collection = createCollection(memoryWorkspace(disk), 'things', format);
  await collection.ready;
  return collection;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

test('records survive a restart, and a damaged or newer one is left alone without hiding the rest', async () => {
  const disk = memoryDisk();
  await (await open(disk)).put({ id: 'good', count: 1 });
  disk.records.set('things/cut', '{"version":1,"data":{"id"');
  disk.records.set('things/newer', '{"version":2,"data":{"id":"newer","count":1}}');

  const things = await open(disk);
  expect([...things.get().items.values()]).toEqual([{ id: 'good', count: 1 }]);
  expect(things.get().damaged).toEqual(['cut', 'newer']);
  await expect(things.update('newer', (thing) => thing)).rejects.toMatchObject({
    code: 'common.errors.newerFormat',
  });
  expect(disk.records.size).toBe(3);
});

test('an older record goes through the migrations it has not had', async () => {
  const disk = memoryDisk();
  disk.records.set('things/a', '{"version":1,"data":{"id":"a","total":2}}');
  disk.records.set('things/b', '{"version":2,"data":{"id":"b","count":2}}');
  const migrations = [
    ({ id, total }) => ({ id, count: total }),
    (thing) => ({ ...thing, count: thing.count * 10 }),
  ];
  const things = await open(disk, { schema, migrations });
  expect([...things.get().items.values()].map(({ count }) => count)).toEqual([20, 20]);
});

test("two tabs lose none of each other's changes", async () => {
  const disk = memoryDisk();
  const tabs = [await open(disk), await open(disk)];
  await tabs[0].put({ id: 'a', count: 0 });
  const addOne = (tab) => tab.update('a', (thing) => ({ ...thing, count: thing.count + 1 }));
  await Promise.all([...tabs, ...tabs].map(addOne));
  await disk.withLock('records:things', async () => undefined);
  expect(tabs.map((tab) => tab.get().items.get('a').count)).toEqual([4, 4]);
});

test('a failed write shows no change, and an update never brings back a deleted record', async () => {
  const disk = memoryDisk();
  const things = await open(disk);
  await things.put({ id: 'a', count: 1 });
  disk.full = true;
  await expect(things.put({ id: 'a', count: 2 })).rejects.toMatchObject({
    code: 'common.errors.storageFull',
  });
  expect(things.get().items.get('a').count).toBe(1);
  await things.remove('a');
  expect(await things.update('a', (thing) => thing)).toBeUndefined();
  expect(disk.records.size).toBe(0);
});

test('a damaged single record falls back to its default and is set aside', async () => {
  const workspace = memoryWorkspace();
  workspace.disk.records.set('one', 'broken');
  const record = createSingleRecord(workspace, 'one', { schema }, { id: 'default', count: 0 });
  await record.update((value) => ({ ...value, count: 1 }));
  expect(record.get()).toEqual({ id: 'default', count: 1 });
  expect(workspace.disk.records.get('damaged/one')).toBe('broken');
});
