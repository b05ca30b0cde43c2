import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { GenerateRequest } from '@/api/google/wire';
import { candidate, failureNamed, FAILURES, invalid, KEY_FAILURES } from './failures';
import type { ClipLibrary } from './hearing/library';
import type { KeyState } from './keys';
import type { Call, HttpReply, Responder } from './types';

/** Written apart from the app's preference list, so that a mistyped id there meets a 404 here. */
const OFFERED = [
  'gemini-4-hydrogen',
  'gemini-4-neon',
  'gemini-3.8-flash',
  'gemini-3.6-flash',
  'gemini-3.5-flash-lite',
  'gemini-flash-latest',
  'gemini-flash-lite-latest',
  'gemini-3.5-transcribe',
  'gemini-3.8-flash-tts',
  'gemini-3.8-flash-lite-tts',
  'gemini-nano-banana-2.1',
];
const PAGE_SIZE = 8;
const REJECTED_SETTINGS = ['presencePenalty', 'frequencyPenalty'];

const load = createRequire(__filename);
const responders = readdirSync(join(__dirname, 'answers'))
  .filter((file) => /^[^.]+\.ts$/.test(file))
  .map((file) => (load(join(__dirname, 'answers', file)) as { responder: Responder }).responder);

/** Any key works, unless it calls itself invalid or wrong. */
const isRejected = (key: string) => !key || /invalid|wrong/i.test(key);

export function listModels(key: string, state: KeyState, pageToken: string | null): HttpReply {
  const entry = state.log({ call: 'listModels' });
  const lasting = state.rules.find(
    ({ fault, times, after }) => fault in KEY_FAILURES && !times && times !== 0 && !after,
  );
  const failure = isRejected(key) ? FAILURES.keyInvalid : failureNamed(lasting?.fault);
  const offered = state.models ?? OFFERED;
  const from = Number(pageToken);
  const reply = failure?.({ key, model: '' }) ?? {
    status: 200,
    body: {
      models: offered
        .slice(from, from + PAGE_SIZE)
        .map((id) => ({ name: `models/${id}`, supportedGenerationMethods: ['generateContent'] })),
      nextPageToken: from + PAGE_SIZE < offered.length ? String(from + PAGE_SIZE) : undefined,
    },
  };
  entry.status = reply.status;
  return reply;
}

async function answer(call: Call): Promise<HttpReply> {
  const rejected = REJECTED_SETTINGS.find((name) => name in (call.body.generationConfig ?? {}));
  if (rejected) return invalid(`${rejected} is not enabled for this model.`);
  const responder = responders.find((each) => each.matches(call));
  const given = (await responder?.answer(call)) ?? { parts: [{ text: 'This is the stand-in, not Google.' }] };
  return 'status' in given ? given : candidate(given.parts, given.finishReason);
}

interface Generation {
  key: string;
  state: KeyState;
  model: string;
  body: GenerateRequest;
  clips: ClipLibrary;
  hungUp: Promise<void>;
}

/** Answers one `generateContent` call. Null means that the connection is to be dropped. */
export async function generateContent({ key, state, model, body, clips, hungUp }: Generation) {
  if (!Array.isArray(body.contents) || !body.contents.length) return invalid('contents is missing.');
  const parts = [body.systemInstruction, ...body.contents].flatMap((content) => content?.parts ?? []);
  const prompt = parts.flatMap(({ text }) => text ?? []).join('\n');
  const rule = state.takeRule(model);
  const fault = rule?.fault;
  const earlier = [...state.requests];
  const entry = state.log({ call: 'generateContent', model, prompt, config: body.generationConfig, fault });
  void hungUp.then(() => (entry.abandoned = true));

  async function reply(): Promise<HttpReply | null> {
    if (isRejected(key)) return FAILURES.keyInvalid();
    if (!(state.models ?? OFFERED).includes(model)) return FAILURES.modelGone({ key, model });
    if (fault === 'drop') return null;
    if (fault === 'say') return candidate([{ text: rule?.text }], rule?.finishReason);
    if (fault === 'replay') return { status: rule?.status ?? 200, body: rule?.body };
    if (fault === 'hold') await Promise.race([state.hold(), hungUp]);
    return (
      failureNamed(fault)?.({ key, model }) ?? answer({ model, body, prompt, fault, clips, entry, earlier })
    );
  }

  const result = await reply();
  entry.status = result?.status;
  return result;
}
