import MurmurHash3 from 'imurmurhash';
import { type Captions, textOf } from '@/captions/model';
import type { Job } from './jobs';

/** A fingerprint of the captions' text and times: all that a transcription would take from the user. */
export function wordingOf({ segments }: Pick<Captions, 'segments'>): number {
  const hash = new MurmurHash3();
  for (const segment of segments) hash.hash(`${segment.startMs} ${segment.endMs} ${textOf(segment)}\n`);
  return hash.result();
}

/** Whether these captions are still the ones that the user agreed to have replaced. */
export const mayReplace = ({ replaces }: Pick<Job, 'replaces'>, captions: Captions): boolean =>
  replaces === null || captions.segments.length === 0 || replaces === wordingOf(captions);
