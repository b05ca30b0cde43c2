import type { GoogleClient } from '@/api/google/client';
import type { TimedWord } from '@/captions/model';
import type { en } from '@/locales/en';
import type { Graphics } from '@/rendering/types';
import type { LocalFile } from '@/types/files';
import type { MediaEngine } from '../media/types';

export type CheckId = keyof typeof en.deviceCheck.checks;

/** A check fails by throwing. What it finds is for developers, so it is in English. */
export interface Check<Tools> {
  id: CheckId;
  /** If it fails, those after it are not tried. */
  essential?: boolean;
  /** Gives what it found, a line each. */
  run(tools: Tools): Promise<string[]>;
}

export interface Result {
  id: CheckId;
  passed: boolean;
  lines: string[];
  ms: number;
}

export interface SampleTools {
  media: MediaEngine;
  /** Synthetic speech in Sinhala and English, whose true words and times are known. */
  sample: { file: LocalFile; words: readonly TimedWord[] };
}

export type GoogleCheck = Check<
  SampleTools & { client: GoogleClient; graphics: Graphics; newId: () => string }
>;
