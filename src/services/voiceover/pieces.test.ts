import fc from 'fast-check';
import { INPUT_LIMITS } from '@/config/limits';
import { splitText } from './pieces';
import { readSpeech, writeWav } from './wav';

test('cuts at the last sentence that fits, but not at a price or an abbreviation', () => {
  expect(splitText('It is new and good. Pay Rs. 1.50 to Dr. Silva now.', 30)).toEqual([
    'It is new and good.',
    'Pay Rs. 1.50 to Dr. Silva now.',
  ]);
});

test('never cuts inside a Sinhala letter', () => {
  expect(splitText('ශ්‍රී'.repeat(3), 12)).toEqual(['ශ්‍රී'.repeat(2), 'ශ්‍රී']);
});

test('the longest text takes seven requests', () => {
  const text = 'අද අපි කතා කරන්නේ අලුත් දුරකථනයක් ගැන. '.repeat(600).slice(0, INPUT_LIMITS.textCharacters);
  expect(splitText(text)).toHaveLength(7);
});

test('keeps every word, in order, within the limit', () => {
  const words = fc.array(fc.constantFrom('ලංකාව', 'phone,', 'end.', 'ඇයි?\n', 'Rs.', '2.5'), {
    size: 'medium',
  });
  fc.assert(
    fc.property(words, fc.integer({ min: 12, max: 80 }), (given, limit) => {
      const pieces = splitText(given.join(' '), limit);
      expect(pieces.flatMap((piece) => piece.split(/\s+/))).toEqual(given.map((word) => word.trim()));
      expect(pieces.filter((piece) => piece.length > limit)).toEqual([]);
    }),
  );
});

test('speech is read from a WAV file or bare samples, and from nothing else', () => {
  const sound = { sampleRate: 16_000, pcm: Uint8Array.of(1, 2, 3, 4) };
  const wav = writeWav([sound]);
  expect(readSpeech(wav, 'audio/L16;rate=24000')).toEqual(sound);
  expect(readSpeech(sound.pcm, 'audio/L16;codec=pcm;rate=16000')).toEqual(sound);
  expect(() => readSpeech(sound.pcm, 'audio/mpeg')).toThrow('badReply');
  for (let length = 4; length < 46; length++) {
    expect(() => readSpeech(wav.slice(0, length), 'audio/wav')).toThrow('badReply');
  }
});
