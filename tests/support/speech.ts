import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from './videos';

const SENTENCES = {
  si: [
    'ආයුබෝවන් යාළුවනේ අද අපි යන්නේ ගාල්ලට.',
    'උදේ පාන්දර කෝච්චියේ සෙනඟ ගොඩක් හිටියා.',
    'මුහුද ළඟ පොඩි කඩේකින් ආප්ප කෑවා.',
    'ශ්‍රී ලංකාවේ ලස්සනම තැනක් තමයි මේක.',
    'හවසට වැස්ස ආපු නිසා ගෙදර ගියා.',
    'ඔයාලට ප්‍රශ්න තියෙනවා නම් පහළින් ලියන්න.',
    'අම්මා හදපු කිරිබත් හරිම රසයි.',
    'ලබන සතියේ නුවර පෙරහැර බලන්න යමු.',
  ],
  en: [
    'Welcome back friends, today we visit Galle.',
    'The morning train was completely packed.',
    'We found breakfast beside the old lighthouse.',
    'Nothing beats fresh mango with chilli.',
    'Heavy rain sent everybody home early.',
    'Please leave your questions under this video.',
    'My mother cooks wonderful coconut rice.',
    'Next weekend brings another mountain journey.',
  ],
  mixed: [
    'අද අපි බලන්නේ අලුත් phone එක.',
    'මේකේ camera quality නම් සුපිරි.',
    'battery එක දවස් දෙකක් තියෙනවා.',
    'මම ඊයේ online order කළා.',
    'ශ්‍රී ලංකාවේ price ටිකක් වැඩියි.',
    'ප්‍රශ්න තියෙනවා නම් comment කරන්න.',
    'screen එකේ පාට හරිම ලස්සනයි.',
    'ලබන සතියේ laptop review බලමු.',
  ],
};

const PER_MS = 16;
const LEAD_MS = 400;
const WORD_GAP_MS = 30;

const spoken = new Map();

/** One word at 16 kHz, trimmed to its sound. */
function speak(text) {
  if (spoken.has(text)) return spoken.get(text);
  const voice = /[\u0d80-\u0dff]/.test(text) ? 'si' : 'en';
  const wav = execFileSync('espeak-ng', ['-v', voice, '-s', '175', '--stdout', text.replace(/[.,]/g, '')]);
  const source = new Int16Array(new Uint8Array(wav.subarray(44)).buffer);
  const step = wav.readUInt32LE(24) / (PER_MS * 1000);
  const first = source.findIndex((sample) => Math.abs(sample) > 250);
  const last = source.findLastIndex((sample) => Math.abs(sample) > 250);
  const samples = new Int16Array(Math.floor((last - first) / step / PER_MS) * PER_MS).map((_, i) => {
    const at = first + i * step;
    return source[Math.floor(at)] * (1 - (at % 1)) + source[Math.floor(at) + 1] * (at % 1);
  });
  spoken.set(text, samples);
  return samples;
}

/** Writes mono 16 kHz samples to a scratch WAV file, and gives its path. */
export function writeWav(samples) {
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  [16, 0x10001, 16_000, 32_000, 0x100002].forEach((value, i) => header.writeUInt32LE(value, 16 + i * 4));
  header.writeUInt32LE(samples.byteLength, 40);
  const path = join(scratchFolder(), 'speech.wav');
  writeFileSync(
    path,
    Buffer.concat([header, Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength)]),
  );
  return path;
}

/**
 * Exactly `seconds` of synthetic speech, spliced word by word so that its word times are true.
 * Nothing is said during `silences`, and `pauseMs` follows each sentence.
 */
export function makeSpeech({ language = 'mixed', seconds = 10, pauseMs = 600, silences = [] } = {}) {
  const sentences = SENTENCES[language];
  const samples = new Int16Array(seconds * 1000 * PER_MS);
  const words = [];
  let startMs = LEAD_MS;
  for (let n = 0; ; n++) {
    // Each round takes the sentences in another order, so that long speech is not one loop.
    const round = Math.floor(n / sentences.length);
    for (const text of sentences[(n * (1 + 2 * (round % 4)) + round) % sentences.length].split(' ')) {
      const sound = speak(text);
      const lengthMs = sound.length / PER_MS;
      const silence = silences.find((span) => startMs + lengthMs > span.startMs && startMs < span.endMs);
      if (silence) startMs = silence.endMs;
      if (startMs + lengthMs > seconds * 1000 - 200) return { wavPath: writeWav(samples), words, samples };
      samples.set(sound, startMs * PER_MS);
      words.push({ text, startMs, endMs: startMs + lengthMs });
      startMs += lengthMs + WORD_GAP_MS;
    }
    startMs += pauseMs;
  }
}
