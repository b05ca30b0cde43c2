import { PLAN_LIMITS } from '@contract/plans';
import { EMPTY_LEDGER, planAt } from './ledger';

const ledger = {
  ...EMPTY_LEDGER,
  entitlement: {
    isPro: true,
    plan: 'monthly',
    expiresAt: '2027-01-20T00:00:00.000Z',
    timeZone: 'Asia/Colombo',
    today: { date: '2027-01-06', transcriptions: 2 },
    canPurchase: true,
  },
  unsent: [
    { kind: 'transcribe', at: '2027-01-06T10:00:00Z' },
    { kind: 'export', at: '2027-01-06T10:00:00Z' },
    { kind: 'transcribe', at: '2027-01-05T10:00:00Z' },
  ],
};
const at = (moment) => planAt(ledger, Date.parse(moment));

it('is Free before the server has answered', () => {
  expect(planAt(EMPTY_LEDGER, 0)).toMatchObject({
    isPro: false,
    limits: PLAN_LIMITS.free,
    canPurchase: null,
  });
});

it('holds Pro until it expires', () => {
  expect(at('2027-01-19T23:59:59Z')).toMatchObject({ isPro: true, limits: PLAN_LIMITS.pro });
  expect(at('2027-01-20T00:00:00Z')).toMatchObject({ isPro: false, plan: 'none', limits: PLAN_LIMITS.free });
});

it("adds today's unsent transcriptions, and starts again at the account's midnight", () => {
  expect(at('2027-01-06T18:29:59Z').transcriptionsToday).toBe(3);
  expect(at('2027-01-06T18:30:00Z').transcriptionsToday).toBe(0);
});

it("keeps the server's count when the clock is turned back", () => {
  expect(at('2027-01-01T12:00:00Z').transcriptionsToday).toBe(2);
});
