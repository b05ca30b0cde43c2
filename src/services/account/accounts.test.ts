import { randomUUID } from 'node:crypto';
import { createBackend } from '@/api/backend/client';
import { Cancelled } from '@/utils/errors';
import { call, newEmail, zoneAtNoon } from '../../../server/testing/client';
import { startOpenServer } from '../../../server/testing/processes';
import { memoryDisk, memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { startLocalIssuer } from '../../../tools/local-issuer/issuer';
import { billingOf } from '../billing/billing';
import { planOf } from '../plan/plan';
import { aiKeyOf } from '../settings/aiKey';
import { createAccounts } from './accounts';
import { startNetwork } from './testing/network';

// The app's side of accounts, plans and billing, against the real server.

let issuer, server;
const networks = [];

beforeAll(async () => {
  issuer = await startLocalIssuer();
  server = await startOpenServer({ GOOGLE_ISSUER: issuer.url });
});
afterAll(async () => {
  networks.forEach((network) => network.close());
  await Promise.all([server.stop(), issuer.close()]);
});

async function newDevice(email = newEmail(), timeoutMs?) {
  const disks = new Map();
  const network = await startNetwork(server.url);
  networks.push(network);
  const device = {
    email,
    network,
    timeZone: zoneAtNoon(),
    diskOf: (scope) => disks.get(scope) ?? disks.set(scope, memoryDisk()).get(scope),
    requestIdToken: jest.fn(() => issuer.idToken(device.email)),
    /** Starts the app on what the device has stored. Twice without a pause is two tabs. */
    async launch() {
      const backend = createBackend({ baseUrl: network.url, timeoutMs });
      const accounts = createAccounts({
        backend: {
          ...backend,
          signIn: (request) => backend.signIn({ ...request, timeZone: request.timeZone && device.timeZone }),
        },
        openStorage: (scope) => memoryWorkspace(device.diskOf(scope)),
        newId: randomUUID,
        requestIdToken: device.requestIdToken,
      });
      await accounts.ready;
      return accounts;
    },
  };
  return device;
}

async function opened(accounts) {
  const { workspace } = accounts.get();
  await planOf(workspace).refresh();
  return { accounts, workspace, plan: planOf(workspace), billing: billingOf(workspace) };
}

async function signedIn(email?) {
  const device = await newDevice(email);
  const accounts = await device.launch();
  await accounts.signIn();
  return Object.assign(device, await opened(accounts));
}

const until = (store, holds) =>
  new Promise((resolve) =>
    holds(store.get()) ? resolve() : store.subscribe(() => holds(store.get()) && resolve()),
  );
const rowsOf = (table, { accountId }) =>
  server.query(`select * from ${table} where user_id = '${accountId}'`);
const isEmpty = ({ records, files, secrets }) => records.size + files.size + secrets.size === 0;

describe('signing in', () => {
  it.each([
    ['down', 'account.errors.unreachable'],
    ['portal', 'account.errors.server'],
    ['silent', 'account.errors.slow'],
  ])('explains a network that is %s', async (mode, code) => {
    const device = await newDevice(newEmail(), mode === 'silent' ? 50 : undefined);
    const accounts = await device.launch();
    device.network.mode = mode;
    await expect(accounts.signIn()).rejects.toMatchObject({ code });
    expect(accounts.get().status).toBe('signedOut');
  });

  it('can be cancelled, and asks once for a double tap', async () => {
    const device = await newDevice();
    const accounts = await device.launch();
    device.requestIdToken.mockRejectedValueOnce(new Cancelled());
    await expect(accounts.signIn()).rejects.toBeInstanceOf(Cancelled);
    await Promise.all([accounts.signIn(), accounts.signIn()]);
    expect(device.requestIdToken).toHaveBeenCalledTimes(2);
    expect(accounts.get()).toMatchObject({ status: 'signedIn', account: { email: device.email } });
  });

  it('works from a time zone that the server does not know', async () => {
    const accounts = await Object.assign(await newDevice(), { timeZone: 'GMT+05:30' }).launch();
    await accounts.signIn();
    expect(accounts.get().status).toBe('signedIn');
  });

  it('carries on, with its plan, when the server is down at launch', async () => {
    const device = await signedIn();
    await device.billing.purchase('yearly');
    device.network.mode = 'down';
    const { accounts, plan } = await opened(await device.launch());
    expect(accounts.get()).toMatchObject({ status: 'signedIn', sessionExpired: false });
    expect(plan.get()).toMatchObject({ isPro: true, plan: 'yearly' });
  });

  it('keeps the workspace and its unsent use through an expired session', async () => {
    const { accounts, workspace, plan } = await signedIn();
    await server.query(`update sessions set expires_at = now() where user_id = '${workspace.accountId}'`);
    await plan.recordUsage('transcribe', 30);
    await plan.refresh();
    expect(accounts.get()).toMatchObject({ status: 'signedIn', sessionExpired: true });

    await accounts.signIn();
    await until(plan, ({ unsentEvents }) => unsentEvents === 0);
    expect(accounts.get().sessionExpired).toBe(false);
    expect(accounts.get().workspace).toBe(workspace);
    expect(await rowsOf('usage_events', workspace)).toHaveLength(1);
  });
});

describe('leaving', () => {
  it("keeps an account's work for that account alone", async () => {
    const device = await signedIn();
    const { accounts, workspace, email } = device;
    await workspace.files.write('video', 'mine');
    await aiKeyOf(workspace).save('key', { remember: true });
    device.network.mode = 'down';
    await accounts.signOut();
    expect(workspace.closed.aborted).toBe(true);
    expect((await device.launch()).get().status).toBe('signedOut');

    device.network.mode = 'up';
    const seenBy = async (address) => {
      device.email = address;
      await accounts.signIn();
      const { files, secrets } = accounts.get().workspace;
      return [await files.readText('video'), await secrets.get('ai-key')];
    };
    expect(await seenBy(newEmail())).toEqual([null, null]);
    expect(await seenBy(email)).toEqual(['mine', 'key']);
  });

  it('ends the session on the server, and in the other tab', async () => {
    const device = await signedIn();
    const otherTab = await device.launch();
    const token = await device.workspace.secrets.get('session');
    await device.accounts.signOut();
    await until(otherTab, ({ status }) => status === 'signedOut');
    while (!device.network.arrived.includes('POST /auth/sign-out')) await new Promise(setImmediate);
    expect((await call(server.url, 'GET /entitlement', { token })).status).toBe(401);
  });

  it('wipes the device only once the server has deleted the account', async () => {
    const device = await signedIn();
    const { accounts, workspace } = device;
    const disk = device.diskOf(workspace.accountId);
    await workspace.files.write('projects/1/video', 'mine');
    await aiKeyOf(workspace).save('key', { remember: true });
    device.network.mode = 'down';
    await expect(accounts.deleteAccount()).rejects.toMatchObject({ failure: 'unreachable' });
    expect(disk.files.size).toBe(1);

    device.network.mode = 'up';
    await accounts.deleteAccount();
    expect(accounts.get().status).toBe('signedOut');
    expect(isEmpty(disk)).toBe(true);
    expect(await rowsOf('sessions', workspace)).toEqual([]);

    await workspace.files.write('late', 'from a job that was still running');
    await device.launch();
    expect(isEmpty(disk)).toBe(true);
  });

  it('ends Pro on a device whose account was deleted elsewhere, and lets it erase its data', async () => {
    const phone = await signedIn();
    await phone.billing.purchase('yearly');
    const laptop = await signedIn(phone.email);
    await laptop.workspace.files.write('projects/1/video', 'mine');
    expect(laptop.plan.get().isPro).toBe(true);

    await phone.accounts.deleteAccount();
    expect(await laptop.plan.current()).toMatchObject({ isPro: false, expiresAt: null });
    laptop.network.mode = 'down';
    const { accounts, workspace, plan } = await opened(await laptop.launch());
    expect([plan.get().isPro, accounts.get().sessionExpired]).toEqual([false, true]);
    expect(await workspace.files.readText('projects/1/video')).toBe('mine');

    await accounts.eraseDevice();
    expect([accounts.get().status, isEmpty(laptop.diskOf(workspace.accountId))]).toEqual(['signedOut', true]);
  });

  it('deletes an account from a full device', async () => {
    const device = await signedIn();
    const [own, shared] = [device.diskOf(device.workspace.accountId), device.diskOf('device')];
    await device.workspace.files.write('projects/1/video', 'takes the last of the room');
    Object.defineProperty(shared, 'full', { get: () => own.files.size > 0 });
    await device.accounts.deleteAccount();
    expect([device.accounts.get().status, isEmpty(own)]).toEqual(['signedOut', true]);
  });

  it('does not wipe an account that was made again', async () => {
    const device = await signedIn();
    await device.accounts.deleteAccount();
    await device.accounts.signIn();
    await device.accounts.get().workspace.files.write('video', 'new');
    expect(await (await device.launch()).get().workspace.files.readText('video')).toBe('new');
  });
});

describe('usage', () => {
  it.each(['down', 'loseReplies', 'portal'])(
    'arrives exactly once after a network that is %s',
    async (mode) => {
      const device = await signedIn();
      device.network.mode = mode;
      const id = randomUUID();
      await device.plan.recordUsage('transcribe', 59.6, id);
      await device.plan.recordUsage('transcribe', 59.6, id);
      await device.plan.recordUsage('export', NaN);
      expect(await device.plan.refresh()).toBe(false);
      expect(device.plan.get()).toMatchObject({ transcriptionsToday: 1, unsentEvents: 2 });

      device.network.mode = 'up';
      const { plan } = await opened(await device.launch());
      await plan.recordUsage('transcribe', 59.6, id);
      expect(plan.get()).toMatchObject({ transcriptionsToday: 1, unsentEvents: 0 });
      const rows = await rowsOf('usage_events', device.workspace);
      expect(rows.map(({ kind, seconds }) => [kind, seconds]).sort()).toEqual([
        ['export', 0],
        ['transcribe', 60],
      ]);
    },
  );

  it('drops an event over the limit, and sends those behind it', async () => {
    const phone = await signedIn();
    const laptop = await signedIn(phone.email);
    for (let i = 0; i < 3; i++) await phone.plan.recordUsage('transcribe', 10);
    await phone.plan.refresh();
    await laptop.plan.recordUsage('transcribe', 10);
    await laptop.plan.recordUsage('script', 0);
    await laptop.plan.refresh();
    expect(laptop.plan.get()).toMatchObject({ transcriptionsToday: 3, unsentEvents: 0 });
    expect(await rowsOf('usage_events', laptop.workspace)).toHaveLength(4);
  });

  it("learns another device's count when asked, and goes by its own when the server is silent", async () => {
    const phone = await signedIn();
    const laptop = await signedIn(phone.email);
    for (let i = 0; i < 3; i++) await phone.plan.recordUsage('transcribe', 10);
    await phone.plan.refresh();
    expect(laptop.plan.get().transcriptionsToday).toBe(0);
    expect((await laptop.plan.current()).transcriptionsToday).toBe(3);
    laptop.network.mode = 'silent';
    expect((await laptop.plan.current()).transcriptionsToday).toBe(3);
  });

  it('never throws, even on a full disk', async () => {
    const device = await signedIn();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    device.diskOf(device.workspace.accountId).full = true;
    await expect(device.plan.recordUsage('export', 5)).resolves.toBeUndefined();
    warn.mockRestore();
  });
});

describe('billing', () => {
  it('sells once for a double tap, and restores on another device', async () => {
    const phone = await signedIn();
    const laptop = await signedIn(phone.email);
    expect((await phone.billing.getProducts()).map(({ plan }) => plan)).toEqual(['monthly', 'yearly']);
    await Promise.all([phone.billing.purchase('monthly'), phone.billing.purchase('monthly')]);
    expect(await rowsOf('purchases', phone.workspace)).toHaveLength(1);
    expect((await laptop.billing.currentStatus()).isPro).toBe(false);
    expect(await laptop.billing.restore()).toMatchObject({ isPro: true, plan: 'monthly' });
  });

  it('finishes, through Restore, a purchase that was cut off', async () => {
    const { billing, network, plan } = await signedIn();
    Object.assign(network, { mode: 'down', only: '/entitlement/verify' });
    await expect(billing.purchase('yearly')).rejects.toMatchObject({
      code: 'account.errors.purchaseUnconfirmed',
    });
    expect(plan.get().isPro).toBe(false);
    network.mode = 'up';
    expect(await billing.restore()).toMatchObject({ isPro: true, plan: 'yearly' });
  });

  it.each(['down', 'loseReplies'])(
    'sells nothing more after a purchase met a network that is %s',
    async (mode) => {
      const { billing, network, workspace } = await signedIn();
      Object.assign(network, { mode, only: '/entitlement/verify' });
      await expect(billing.purchase('monthly')).rejects.toThrow();
      await expect(billing.purchase('monthly')).rejects.toThrow();
      network.mode = 'up';
      expect(await billing.purchase('yearly')).toMatchObject({ isPro: true, plan: 'monthly' });
      expect(JSON.parse(await workspace.records.get('receipts')).data).toHaveLength(1);
      expect(await rowsOf('purchases', workspace)).toHaveLength(1);
    },
  );

  it('sells no other plan to an account that bought Pro on another device', async () => {
    const phone = await signedIn();
    const laptop = await signedIn(phone.email);
    await phone.billing.purchase('yearly');
    expect(await laptop.billing.purchase('monthly')).toMatchObject({ isPro: true, plan: 'yearly' });
    expect(await rowsOf('purchases', phone.workspace)).toHaveLength(1);
  });

  it("stays on Free, with the reason, for another account's receipt", async () => {
    const buyer = await signedIn();
    await buyer.billing.purchase('monthly');
    const device = await signedIn();
    await device.workspace.records.set('receipts', await buyer.workspace.records.get('receipts'));
    const { billing } = await opened(await device.launch());
    await expect(billing.restore()).rejects.toMatchObject({ code: 'account.errors.receiptUsed' });
    expect((await billing.restore()).isPro).toBe(false);
  });
});
