import { memoryDisk, memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { invoicesOf } from './invoices';
import { draftOf } from './testing/drafts';

let disk;
let workspaces;
beforeEach(() => {
  disk = memoryDisk();
  workspaces = [];
});
afterEach(() => workspaces.forEach((workspace) => workspace.close()));

function start() {
  workspaces.push(memoryWorkspace(disk));
  return invoicesOf(workspaces.at(-1));
}
const draftIn = async (invoices, id) => (await invoices.sessions.open(id)).get().draft;
const nextDraft = async (invoices) => draftIn(invoices, await invoices.create());
async function type(invoices, id, changes) {
  const session = await invoices.sessions.open(id);
  session.edit((draft) => ({ ...draft, ...changes }));
  await session.flush();
  return session;
}

it('never gives a number twice: after a deletion, a restart, or from two tabs at once', async () => {
  const first = start();
  await first.remove(await first.create());
  const drafts = await Promise.all([first, start(), first, start()].map(nextDraft));
  expect(drafts.map(({ number }) => number).sort()).toEqual(['INV-0002', 'INV-0003', 'INV-0004', 'INV-0005']);
});

it('counts on from the list when the counter is lost', async () => {
  await start().create();
  disk.records.delete('invoice-sequence');
  expect(await nextDraft(start())).toMatchObject({ number: 'INV-0002', currency: 'LKR' });
});

it('keeps what was typed while it is invalid, and lists a total only once it is valid', async () => {
  const invoices = start();
  const id = await invoices.create();
  const typed = draftOf({ items: [{ id: 'a', desc: 'සංස්කරණය', qty: '0', unitPrice: '1,5' }] });
  await type(invoices, id, typed);
  expect(await draftIn(start(), id)).toEqual(typed);
  expect(invoices.summaries.get().items.get(id).totalCents).toBeNull();
  await type(invoices, id, draftOf());
  expect(invoices.summaries.get().items.get(id).totalCents).toBe(330_000);
});

it('starts each invoice with the sender last typed, and leaves older ones alone', async () => {
  const invoices = start();
  const older = await invoices.create();
  await type(invoices, await invoices.create(), {
    sender: 'Example Studio',
    senderDetails: 'Galle',
    client: 'A',
  });
  await type(invoices, older, { notes: 'Paid' });
  expect(await nextDraft(start())).toMatchObject({
    sender: 'Example Studio',
    senderDetails: 'Galle',
    client: '',
  });
  expect((await draftIn(start(), older)).sender).toBe('');
});

it('reports a full disk, and saves the same edits once there is room', async () => {
  const invoices = start();
  const id = await invoices.create();
  disk.full = true;
  const session = await type(invoices, id, { client: 'Kept' });
  expect(session.get().saveError.code).toBe('common.errors.storageFull');
  disk.full = false;
  await session.flush();
  expect((await draftIn(start(), id)).client).toBe('Kept');
});

it('does not bring back a deleted invoice with a late autosave', async () => {
  const invoices = start();
  const id = await invoices.create();
  const session = await invoices.sessions.open(id);
  session.edit((draft) => ({ ...draft, client: 'Late' }));
  await invoices.remove(id);
  await session.flush();
  expect([invoices.summaries.get().items.size, disk.files.size]).toEqual([0, 0]);
});

it('opens a damaged invoice from its spare copy, or else under its own number and client', async () => {
  const invoices = start();
  const id = await invoices.create();
  await type(invoices, id, { client: 'Listed' });
  const path = `invoices/${id}/draft.json`;
  disk.files.set(path, Buffer.from('{'));
  expect((await start().sessions.open(id)).get().recovered).toBe('copy');

  for (const name of [path, `${path}.spare`]) disk.files.set(name, Buffer.from('{'));
  const { client } = invoices.summaries.get().items.get(id);
  expect((await start().sessions.open(id)).get()).toMatchObject({
    recovered: 'nothing',
    draft: { number: 'INV-0001', client },
  });
});

it('lists an invoice again when its record is damaged', async () => {
  const id = await start().create();
  disk.records.set(`invoices/${id}`, '{');
  const invoices = start();
  await invoices.summaries.ready;
  await invoices.relist();
  expect(invoices.summaries.get().items.get(id).sequence).toBe(1);
});
