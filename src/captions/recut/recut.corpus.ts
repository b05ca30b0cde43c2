import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeWav } from '../../../tests/support/speech';
import { ffmpeg } from '../../../tests/support/videos';
import { decode, mix } from '../alignment/testing/fixtures';
import { recut } from './testing/recut';

const data = (path) => join(__dirname, '../../../../shared/data', path);
const audio = (path) => decode(['-i', data(`${path}.flac`)]);

function throughAac(samples) {
  const path = `${writeWav(samples)}.m4a`;
  ffmpeg(['-i', path.slice(0, -4), '-ar', '44100', '-b:a', '48k', path]);
  return decode(['-i', path]);
}

/** An editor's tight cut: every pause shortened, and four words in every twenty dropped. */
function tightened(words) {
  const parts = [];
  for (const [index, { startMs, endMs }] of words.entries()) {
    if (index % 20 >= 16) continue;
    const last = parts.at(-1);
    if (last && index % 20 > 0 && startMs - last[1] < 150) last[1] = Math.max(last[1], endMs);
    else parts.push([startMs, endMs]);
  }
  return parts;
}

describe.each(['read-libri-2033', 'read-lj050', 'meeting-es2003b'])('a tight cut of %s', (clip) => {
  const words = JSON.parse(readFileSync(data(`speech/${clip}.words.json`), 'utf8'));
  const talk = { samples: audio(`speech/${clip}`), words };

  test.each([
    ['encoded again', throughAac, 0.95],
    ['under music', (samples) => throughAac(mix(samples, audio('noise/music-reno'), 12)), 0.9],
  ])('%s', async (_, change, least) => {
    const { onTime, ghosts } = await recut(talk, tightened(words), { change });
    expect(onTime).toBeGreaterThan(least);
    // In the meeting, people speak over each other.
    expect(ghosts / words.length).toBeLessThan(0.05);
  });
});
