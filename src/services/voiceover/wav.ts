import { GoogleError } from '@/api/google/errors';
import { sum } from '@/utils/numbers';

/** Mono, 16 bits a sample, little-endian. */
export interface Sound {
  sampleRate: number;
  pcm: Uint8Array;
}

const HEADER_BYTES = 44;
const USUAL_RATE = 24_000;

const tagAt = (bytes: Uint8Array, at: number) => String.fromCharCode(...bytes.subarray(at, at + 4));

export const durationMsOf = ({ sampleRate, pcm }: Sound): number =>
  Math.round((pcm.length * 500) / sampleRate);

function sound(sampleRate: number, pcm: Uint8Array): Sound {
  if (sampleRate < 8000 || sampleRate > 96_000 || pcm.length < 2) throw new GoogleError('badReply');
  return { sampleRate, pcm: pcm.subarray(0, pcm.length & ~1) };
}

export function readWav(bytes: Uint8Array): Sound {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let sampleRate = 0;
  for (let at = 12; at + 8 <= bytes.length;) {
    const [tag, size, body] = [tagAt(bytes, at), view.getUint32(at + 4, true), at + 8];
    // A streamed file's size is zero or far too large.
    if (tag === 'data') return sound(sampleRate, bytes.subarray(body, size ? body + size : undefined));
    if (tag === 'fmt ' && body + 16 <= bytes.length) {
      const [format, channels, bits] = [0, 2, 14].map((offset) => view.getUint16(body + offset, true));
      if (format === 1 && channels === 1 && bits === 16) sampleRate = view.getUint32(body + 4, true);
    }
    at = body + size + (size & 1);
  }
  throw new GoogleError('badReply');
}

/** Current models send a WAV file. Older ones send bare samples, with the rate in the MIME type. */
export function readSpeech(bytes: Uint8Array, mimeType: string): Sound {
  if (tagAt(bytes, 0) === 'RIFF') return readWav(bytes);
  if (!/l16|pcm/i.test(mimeType)) throw new GoogleError('badReply');
  return sound(Number(/rate=(\d+)/.exec(mimeType)?.[1] ?? USUAL_RATE), bytes);
}

/** One WAV file of sounds that share a sample rate. */
export function writeWav(sounds: Sound[], pauseMs = 0): Uint8Array {
  const { sampleRate } = sounds[0]!;
  const pauseBytes = 2 * Math.round((sampleRate * pauseMs) / 1000);
  const dataBytes = sum(sounds.map(({ pcm }) => pcm.length + pauseBytes)) - pauseBytes;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(bytes.buffer);
  const tags = { 0: 'RIFF', 8: 'WAVEfmt ', 36: 'data' };
  const longs = { 4: bytes.length - 8, 16: 16, 24: sampleRate, 28: sampleRate * 2, 40: dataBytes };
  const shorts = { 20: 1, 22: 1, 32: 2, 34: 16 };
  for (const [at, tag] of Object.entries(tags)) bytes.set(new TextEncoder().encode(tag), Number(at));
  for (const [at, value] of Object.entries(longs)) view.setUint32(Number(at), value, true);
  for (const [at, value] of Object.entries(shorts)) view.setUint16(Number(at), value, true);

  let at = HEADER_BYTES;
  for (const { pcm } of sounds) {
    bytes.set(pcm, at);
    at += pcm.length + pauseBytes;
  }
  return bytes;
}
