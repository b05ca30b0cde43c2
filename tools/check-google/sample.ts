import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TimedWord } from '@/captions/model';

const FOLDER = join(__dirname, '../../src/assets/sample');

/** The app's sample: synthetic speech in Sinhala and English, whose true words and times are known. */
export const SAMPLE_VIDEO = join(FOLDER, 'sample.mp4');

export const sampleWords = () =>
  JSON.parse(readFileSync(join(FOLDER, 'sample.words.json'), 'utf8')) as TimedWord[];
