import { LIGHTER_MODELS, MODEL_ALIASES, MODELS, type ModelUse } from '@/config/models';
import { failedAs, GoogleError, type GoogleErrorKind } from './errors';
import { type Content, readReply } from './readReply';
import { createTransport } from './transport';
import { type GenerateRequest, modelPageSchema } from './wire';

export interface Generated extends Content {
  model: string;
  /** The better models were unavailable, so a lighter one answered. */
  lighter: boolean;
}

/** Remembers which of a key's models have used up their day, and until when. */
export interface QuotaMemory {
  spentUntilMs(model: string): number | undefined;
  markSpent(model: string, untilMs: number): Promise<unknown>;
}

export interface ClientOptions {
  baseUrl: string;
  key: string;
  now?: () => number;
  quotas?: QuotaMemory;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** The share of the request that has left the device. */
  onUpload?: (share: number) => void;
  /** An empty or garbled reply is asked for once more, unless this is false. */
  retryBadReply?: boolean;
  /** The caller has another way, so models that failed lately are not tried even as a last resort. */
  hasAlternative?: boolean;
  /** Calls this model alone, in place of the preference list. */
  model?: string;
}

const SHORT_CALL_MS = 20_000;
const LONG_CALL_MS = 180_000;
const MODEL_LIST_LIFE_MS = 6 * 3_600_000;
const MAX_MODEL_PAGES = 10;
/** How long a model that failed where another may work stays at the back of the list. */
const SET_BACK_MS = 5 * 60_000;

/** Failures of one model alone. When every model fails, the first of these is reported: it passes soonest. */
export const MODEL_FAILURES: GoogleErrorKind[] = [
  'overloaded',
  'outage',
  'dailyQuota',
  'needsBilling',
  'noModel',
];

function forgetfulQuotas(): QuotaMemory {
  const spent = new Map<string, number>();
  return { spentUntilMs: (model) => spent.get(model), markSpent: async (model, at) => spent.set(model, at) };
}

export function createGoogleClient(options: ClientOptions) {
  const { baseUrl, key, now = Date.now, quotas = forgetfulQuotas() } = options;
  const send = createTransport(baseUrl, key.trim(), now);
  const setBackUntilMs = new Map<string, number>();
  let offered: { ids: string[]; untilMs: number } | undefined;

  /** The models that Google offers this key. Being listed proves nothing about quota. */
  async function listModels(signal?: AbortSignal): Promise<string[]> {
    if (offered && now() < offered.untilMs) return offered.ids;
    const ids: string[] = [];
    let pageToken: string | undefined;
    for (let pages = 0; pages < MAX_MODEL_PAGES && (pages === 0 || pageToken); pages++) {
      const params = { pageSize: 1000, pageToken };
      const body = await send({ url: '/models', params, signal, timeout: SHORT_CALL_MS });
      const page = modelPageSchema.safeParse(body).data;
      if (!page) throw new GoogleError('badReply');
      for (const { name, supportedGenerationMethods: methods } of page.models) {
        if (methods?.includes('generateContent') ?? true) ids.push(name.replace(/^models\//, ''));
      }
      pageToken = page.nextPageToken;
    }
    offered = { ids, untilMs: now() + MODEL_LIST_LIFE_MS };
    return ids;
  }

  async function modelsFor(use: ModelUse, signal?: AbortSignal): Promise<readonly string[]> {
    try {
      const ids = await listModels(signal);
      const preferred = MODELS[use].filter((model) => ids.includes(model));
      return preferred.length ? preferred : (MODEL_ALIASES[use] ?? []);
    } catch (error) {
      // The list only saves requests, so the models are still worth trying without it.
      if (failedAs(error, [...MODEL_FAILURES, 'rateLimited', 'badReply', 'badRequest', 'unreachable']))
        return MODELS[use];
      throw error;
    }
  }

  async function call(model: string, data: GenerateRequest, options: CallOptions): Promise<Generated> {
    const { signal, timeoutMs = LONG_CALL_MS, onUpload, retryBadReply = true } = options;
    const body = await send({
      method: 'POST',
      url: `/models/${model}:generateContent`,
      data,
      signal,
      timeout: timeoutMs,
      onUploadProgress: onUpload && (({ progress = 0 }) => onUpload(progress)),
    });
    try {
      return { ...readReply(body), model, lighter: LIGHTER_MODELS.includes(model) };
    } catch (error) {
      if (!retryBadReply || !failedAs(error, ['emptyReply', 'badReply'])) throw error;
      return call(model, data, { ...options, retryBadReply: false });
    }
  }

  /** Asks the best model that will answer. Throws GoogleError, or Cancelled. */
  async function generate(use: ModelUse, request: GenerateRequest, options: CallOptions = {}) {
    const models = options.model ? [options.model] : await modelsFor(use, options.signal);
    const spentUntilMs = (model: string) => quotas.spentUntilMs(model) ?? 0;
    const isSetBack = (model: string) => Number((setBackUntilMs.get(model) ?? 0) > now());
    const spent = models.filter((model) => spentUntilMs(model) > now());
    const usable = models.filter((model) => !spent.includes(model));
    usable.sort((a, b) => isSetBack(a) - isSetBack(b));

    const failures = spent.map((model) => new GoogleError('dailyQuota', spentUntilMs(model)));
    // With nothing left, one try shows whether the user has turned billing on since.
    const hopes = usable.length ? usable : spent.slice(0, 1);
    for (const model of options.hasAlternative ? usable.filter((each) => !isSetBack(each)) : hopes) {
      try {
        const generated = await call(model, request, options);
        if (spent.includes(model)) await quotas.markSpent(model, 0);
        return generated;
      } catch (error) {
        if (!failedAs(error, MODEL_FAILURES)) throw error;
        // No image model is free, so the photo is not uploaded again to hear the same answer.
        if (use === 'image' && error.kind === 'needsBilling') throw error;
        failures.push(error);
        if (error.retryAtMs) await quotas.markSpent(model, error.retryAtMs);
        else setBackUntilMs.set(model, now() + SET_BACK_MS);
      }
    }
    failures.sort((a, b) => MODEL_FAILURES.indexOf(a.kind) - MODEL_FAILURES.indexOf(b.kind));
    throw failures[0] ?? new GoogleError('noModel');
  }

  /** Sends a tiny text request, and resolves when Google serves it. */
  async function testKey({ signal }: Pick<CallOptions, 'signal'> = {}): Promise<void> {
    const request: GenerateRequest = {
      contents: [{ role: 'user', parts: [{ text: 'Reply with OK.' }] }],
      generationConfig: { maxOutputTokens: 16, thinkingConfig: { thinkingLevel: 'LOW' } },
    };
    try {
      await generate('keyTest', request, { signal, timeoutMs: SHORT_CALL_MS, retryBadReply: false });
    } catch (error) {
      if (!failedAs(error, ['emptyReply', 'refused'])) throw error;
    }
  }

  return { generate, testKey, listModels };
}
export type GoogleClient = ReturnType<typeof createGoogleClient>;
