import type { ReplyPart } from '@/api/google/wire';
import { SAMPLE_RATE, type TimedWord } from '@/captions/model';
import { invalid } from '../failures';
import { decode } from '../hearing/decode';
import { estimated, phrasesOf, spoil, writeTranscript } from '../transcripts';
import type { Call, Responder } from '../types';

const AUDIO_TYPES = /^audio\/(wav|mp3|mpeg|aac|m4a|ogg|opus|flac|aiff|webm|l16|alaw|mulaw)$/;
const UNKNOWN = 'Stand-in text: this recording is unknown, so nothing was transcribed.';
const UNKNOWN_LINE_MS = 4000;
const WORDS_PER_PART = 40;

const mediaOf = ({ body }: Call) =>
  body.contents
    .flatMap(({ parts }) => parts)
    .find(({ inlineData }) => /^(audio|video)\//.test(inlineData?.mimeType ?? ''))?.inlineData;

/** Says on every line that it is no transcript. */
function unknownWords(durationMs: number): TimedWord[] {
  const texts = UNKNOWN.split(' ');
  const count = Math.max(1, Math.round(durationMs / UNKNOWN_LINE_MS)) * texts.length;
  return Array.from({ length: count }, (_, i) => ({
    text: texts[i % texts.length]!,
    startMs: Math.round((i * durationMs) / count),
    endMs: Math.round(((i + 1) * durationMs) / count),
  }));
}

/** The dedicated model: word times in tenths of a second, in several parts, and deaf to Sinhala. */
function dedicatedParts(heard: TimedWord[]): ReplyPart[] {
  const offset = (timeMs: number) => `${(Math.round(timeMs / 100) / 10).toFixed(3)}s`;
  const words = heard
    .filter(({ text }) => !/[\u0d80-\u0dff]/.test(text))
    .map(({ text, startMs, endMs }) => ({
      word: text,
      startOffset: offset(startMs),
      endOffset: offset(endMs),
    }));
  if (!words.length) return [{}];
  return Array.from({ length: Math.ceil(words.length / WORDS_PER_PART) }, (_, i) => ({
    audioTranscription: { words: words.slice(i * WORDS_PER_PART, (i + 1) * WORDS_PER_PART) },
  }));
}

const lastWordBefore = ({ earlier }: Call) => earlier.flatMap(({ audio }) => audio?.words ?? []).at(-1) ?? '';

export const responder: Responder = {
  matches: (call) => mediaOf(call) !== undefined,

  async answer(call) {
    const { model, body, fault, clips, entry } = call;
    const { mimeType, data } = mediaOf(call)!;
    if (!AUDIO_TYPES.test(mimeType)) return invalid(`Unsupported MIME type: ${mimeType}`);
    const bytes = Buffer.from(data, 'base64');
    const { samples, channels, sampleRate, hasVideo } = await decode(bytes);
    if (hasVideo) return invalid('The audio holds a video stream.');

    const durationMs = Math.round((samples.length * 1000) / SAMPLE_RATE);
    const known = await clips.hear(samples);
    const words = (known ?? []).map(({ text }) => text);
    entry.audio = { mimeType, bytes: bytes.length, durationMs, channels, sampleRate, words };
    const isSilent = samples.every((sample) => Math.abs(sample) < 100);
    const heard = known ?? (isSilent ? [] : unknownWords(durationMs));

    if (model.includes('transcribe')) {
      const config = body.generationConfig ?? {};
      if (config.responseJsonSchema || call.prompt) return invalid('This model takes audio alone.');
      if (!config.audioTranscriptionConfig?.wordTimestamp) {
        return { parts: [{ text: heard.map(({ text }) => text).join(' ') }] };
      }
      return { parts: dedicatedParts(spoil(heard, durationMs, fault)) };
    }

    const phrases = spoil(estimated(phrasesOf(heard)), durationMs, fault);
    if (fault === 'echo' && phrases[0]) phrases[0].text = `${lastWordBefore(call)} ${phrases[0].text}`;
    const { text, finishReason } = writeTranscript(phrases, fault);
    const middle = text.length >> 1;
    const thought = { text: 'Listening for the pauses.', thought: true };
    return { parts: [thought, { text: text.slice(0, middle) }, { text: text.slice(middle) }], finishReason };
  },
};
