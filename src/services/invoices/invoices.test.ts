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

it.each([
  ['INV-0041', 'INV-0042'],
  ['KS-99', 'KS-100'],
  ['2027/009', '2027/010'],
  ['014/2027', '015/2027'],
  ['බිල 7 ', 'බිල 8'],
  ['First', 'INV-0002'],
])('follows the number "%s" with "%s", whether or not that invoice is kept', async (number, next) => {
  for (const deleted of [false, true]) {
    disk = memoryDisk();
    const invoices = start();
    const id = await invoices.create();
    await type(invoices, id, { number });
    if (deleted) await invoices.remove(id);
    expect((await nextDraft(start())).number).toBe(next);
  }
});

it('steps over a number that an older invoice was given', async () => {
  const invoices = start();
  const older = await invoices.create();
  await invoices.create();
  await type(invoices, older, { number: 'inv-0003' });
  expect((await nextDraft(start())).number).toBe('INV-0004');
});

it('opens what version 1 stored, and counts on from its deleted invoices', async () => {
  const { bankDetails, discount, advance, ...old } = draftOf({ number: 'INV-0007' });
  const stored = (data) => JSON.stringify({ version: 1, data });
  const summary = {
    id: 'a',
    sequence: 7,
    date: old.date,
    client: old.client,
    currency: 'LKR',
    totalCents: 330_000,
    revision: 3,
  };
  disk.records.set('invoices/a', stored(summary));
  disk.records.set('invoice-sequence', stored(8));
  disk.records.set('invoice-sender', stored({ sender: 'Example Studio', senderDetails: 'Galle' }));
  disk.files.set('invoices/a/draft.json', Buffer.from(stored(old)));

  const invoices = start();
  expect(await draftIn(invoices, 'a')).toEqual({ ...old, bankDetails: '', discount: '', advance: '' });
  expect(invoices.summaries.get().items.get('a')).toEqual({ ...summary, number: 'INV-0007' });
  expect(await nextDraft(invoices)).toMatchObject({
    number: 'INV-0009',
    sender: 'Example Studio',
    bankDetails: '',
  });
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

it("starts each invoice with the newest one's sender and bank, whatever is done to older ones", async () => {
  const invoices = start();
  const older = await invoices.create();
  await type(invoices, await invoices.create(), {
    sender: 'Example Studio',
    senderDetails: 'Galle',
    bankDetails: 'BOC 123',
    client: 'A',
    discount: '5%',
    advance: '100',
  });
  await type(invoices, older, { sender: 'Old name', bankDetails: 'Closed account' });
  expect(await nextDraft(start())).toMatchObject({
    sender: 'Example Studio',
    senderDetails: 'Galle',
    bankDetails: 'BOC 123',
    client: '',
    discount: '',
    advance: '',
  });
  expect((await draftIn(start(), older)).senderDetails).toBe('');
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
