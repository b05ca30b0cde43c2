import { transcribe } from '../transcribe';

const clock = (ms) => `${Math.floor(ms / 60_000)}:${((ms % 60_000) / 1000).toFixed(3).padStart(6, '0')}`;

/** Words as the lines of a reply, six at most to a line, with their true times. */
export function linesOf(words) {
  const lines = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (line?.length < 6 && word.startMs - line.at(-1).endMs < 300) line.push(word);
    else lines.push([word]);
  }
  return lines.map((line) => ({
    text: line.map(({ text }) => text).join(' '),
    start: clock(line[0].startMs),
    end: clock(line.at(-1).endMs),
  }));
}

/** A client that gives these replies in turn, and then `[]` for ever. */
export const answering = (...replies) => ({
  generate: async () => ({
    text: JSON.stringify(replies.shift() ?? []),
    parts: [],
    finishReason: 'STOP',
    model: 'any',
    lighter: false,
  }),
});

export const transcribeWith = (client, samples, languageMode = 'mixed') =>
  transcribe({
    client,
    guide: { languageMode },
    span: { startMs: 0, endMs: Math.floor(samples.length / 16) },
    readAudio: async ({ startMs, endMs }) => samples.subarray(startMs * 16, endMs * 16),
    encodeSpeech: async () => ({ bytes: new Uint8Array(), mimeType: 'audio/wav' }),
  });
