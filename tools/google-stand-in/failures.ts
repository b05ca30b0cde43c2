import type { HttpReply } from './types';

const RPC = 'type.googleapis.com/google.rpc';

const failure = (code: number, status: string, message: string, details?: object[]): HttpReply => ({
  status: code,
  body: { error: { code, message, status, details } },
});

const because = (reason: string) => [{ '@type': `${RPC}.ErrorInfo`, reason, domain: 'googleapis.com' }];

function overQuota(model: string, limit: number, periods: ('Day' | 'Minute')[]): HttpReply {
  const violations = periods.map((period) => ({
    quotaId: `GenerateRequestsPer${period}PerProjectPerModel-FreeTier`,
    quotaDimensions: { model },
    quotaValue: limit ? String(limit) : undefined,
  }));
  return failure(429, 'RESOURCE_EXHAUSTED', `Over quota, limit: ${limit}, model: ${model}`, [
    { '@type': `${RPC}.QuotaFailure`, violations },
    // Google advises a wait of seconds even where the day is spent.
    { '@type': `${RPC}.RetryInfo`, retryDelay: '41s' },
  ]);
}

export const candidate = (parts: object[] | undefined, finishReason = 'STOP'): HttpReply => ({
  status: 200,
  body: { candidates: [{ content: { role: 'model', parts }, finishReason }] },
});

export const invalid = (message: string): HttpReply => failure(400, 'INVALID_ARGUMENT', message);

type Failure = (call: { model: string; key: string }) => HttpReply;

/** Failures of the key or its project, which ListModels meets too. Some quote the key, as Google's can. */
export const KEY_FAILURES = {
  keyInvalid: () => failure(400, 'INVALID_ARGUMENT', 'No such API key.', because('API_KEY_INVALID')),
  keyExpired: () => failure(400, 'INVALID_ARGUMENT', 'The API key has lapsed.', because('API_KEY_INVALID')),
  keyWrongType: () =>
    failure(401, 'UNAUTHENTICATED', 'Unusable credentials.', because('ACCESS_TOKEN_TYPE_UNSUPPORTED')),
  keyLeaked: ({ key }) => failure(403, 'PERMISSION_DENIED', `The key ${key} has leaked.`),
  keyRestricted: () =>
    failure(403, 'PERMISSION_DENIED', 'Not from this caller.', because('API_KEY_HTTP_REFERRER_BLOCKED')),
  projectDenied: ({ key }) => failure(403, 'PERMISSION_DENIED', `The project of ${key} is denied access.`),
  serviceDisabled: () => failure(403, 'PERMISSION_DENIED', 'The API is off.', because('SERVICE_DISABLED')),
  region: () => failure(400, 'FAILED_PRECONDITION', 'No service at this location.'),
} satisfies Record<string, Failure>;

export const FAILURES = {
  ...KEY_FAILURES,
  modelGone: ({ model }) => failure(404, 'NOT_FOUND', `There is no models/${model}.`),
  zeroQuota: ({ model }) => overQuota(model, 0, ['Day', 'Minute']),
  dailyQuota: ({ model }) => overQuota(model, 20, ['Day']),
  perMinute: ({ model }) => overQuota(model, 5, ['Minute']),
  internal: () => failure(500, 'INTERNAL', 'Something broke.'),
  overloaded: () => failure(503, 'UNAVAILABLE', 'Too many callers.'),
  empty: () => candidate([{}]),
  blocked: () => ({ status: 200, body: { promptFeedback: { blockReason: 'PROHIBITED_CONTENT' } } }),
  safety: () => candidate(undefined, 'SAFETY'),
  recitation: () => candidate(undefined, 'RECITATION'),
  accountRestricted: () => candidate(undefined, 'PUP_LIMITED_DISABLED'),
  malformed: () => candidate(undefined, 'MALFORMED_RESPONSE'),
  thoughtsOnly: () => candidate([{ text: 'Let me think.', thought: true }], 'MAX_TOKENS'),
  captivePortal: () => ({ status: 403, body: '<html>Sign in to this network</html>' }),
} satisfies Record<string, Failure>;

export const failureNamed = (name = ''): Failure | undefined => (FAILURES as Record<string, Failure>)[name];
