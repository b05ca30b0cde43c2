import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TimedWord } from '@/captions/model';
import type { FaultRule, LoggedRequest } from './types';

/** Steers the stand-in at `url` for one API key, which is a new one unless it is given. */
export function controlStandIn(url: string, key = `AQ.test-${randomUUID()}`) {
  async function post(action: string, body: object = {}): Promise<LoggedRequest[]> {
    const response = await fetch(new URL(`/control/${action}`, url), {
      method: 'POST',
      headers: { 'x-goog-api-key': key },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`The stand-in refused ${action}: ${await response.text()}`);
    return (await response.json()) as LoggedRequest[];
  }

  const requests = () => post('requests');
  const generations = async () => (await requests()).filter(({ call }) => call === 'generateContent');

  return {
    url,
    key,
    /** Replaces the key's faults. With no rules, calls work again. */
    fail: (...rules: FaultRule[]) => post('faults', { rules }),
    /** Answers the calls that a `hold` fault is keeping. */
    release: () => post('release'),
    offerModels: (models: string[]) => post('models', { models }),
    /** Teaches the stand-in what is said in an audio or video file. Every key shares the clips. */
    addClip: async (path: string, words: TimedWord[]) =>
      post('clips', { media: (await readFile(path)).toString('base64'), words }),
    /** Every call made with the key, ListModels included. */
    requests,
    generations,
    /** Waits until the key has made this many `generateContent` calls. */
    async received(count: number) {
      while ((await generations()).length < count) await sleep(20);
    },
  };
}
