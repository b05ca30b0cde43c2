import { GoogleError } from '@/api/google/errors';
import { throwIfCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { checkText } from '../assets/checkText';
import { makeAsset } from '../assets/jobs';
import type { Asset } from '../assets/model';
import { createSingleRecord } from '../storage/singleRecord';
import { perWorkspace, type Workspace } from '../workspace/workspace';
import { splitText } from './pieces';
import { type Reading, readingSchema, speak, type Take } from './speak';
import { takesOf } from './takes';
import { durationMsOf, readWav, writeWav } from './wav';

const PAUSE_MS = 250;
/** A piece this short that is still cut off has another fault, and halving it would only spend requests. */
const LEAST_HALVED = 1000;

export const voiceoverFormOf = perWorkspace((workspace) =>
  createSingleRecord<Reading>(
    workspace,
    'voiceover-form',
    { schema: readingSchema },
    { text: '', voice: 'Kore', language: 'si' },
  ),
);

export const languageOf = (text: string): Reading['language'] =>
  /[\u0d80-\u0dff]/.test(text) ? (/[a-z]/i.test(text) ? 'mixed' : 'si') : 'en';

/** Puts text from elsewhere into the form, in its own language. It asks before it replaces other text. */
export async function receiveText(workspace: Workspace, text: string, mayReplace: () => Promise<boolean>) {
  const form = voiceoverFormOf(workspace);
  await form.ready;
  const held = form.get().text;
  if (held === text || (held.trim() && !(await mayReplace()))) return;
  await form.update((reading) => ({ ...reading, text, language: languageOf(text) }));
}

/** Reads the text into one WAV file. After a failure or a cancel, the same reading carries on where it stopped. */
export async function makeVoiceover(workspace: Workspace, reading: Reading): Promise<Asset> {
  checkText(reading.text);
  const kept = takesOf(workspace);
  const asked: Reading[] = [];

  const asset = await makeAsset(workspace, 'voiceover', async (client, { signal, onProgress }) => {
    const waiting = splitText(reading.text);
    const takes: Take[] = [];
    while (waiting.length) {
      throwIfCancelled(signal);
      const piece = { ...reading, text: waiting.shift()! };
      asked.push(piece);
      const take = await kept.recall(piece, async () => {
        const answer = await speak(client, piece, signal);
        const rate = answer?.sound.sampleRate;
        const usable = answer
          ? takes.every(({ sound }) => sound.sampleRate === rate)
          : piece.text.length > LEAST_HALVED;
        if (!usable) throw new GoogleError('badReply');
        return answer;
      });
      if (take) takes.push(take);
      else waiting.unshift(...splitText(piece.text, Math.ceil(piece.text.length * 0.6)));
      onProgress?.(takes.length / (takes.length + waiting.length));
    }
    const content = writeWav(
      takes.map(({ sound }) => sound),
      PAUSE_MS,
    );
    return {
      kind: 'voiceover',
      input: reading.text,
      text: reading.text,
      voice: reading.voice,
      extension: 'wav',
      content,
      durationMs: durationMsOf(readWav(content)),
      notes: { lighterModel: takes.some(({ lighter }) => lighter) },
    };
  });

  await kept.forget(asked).catch((error) => logFailure('forget takes', error));
  return asset;
}
