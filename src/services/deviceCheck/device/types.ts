import type { CaptionRenderer } from '@/rendering/types';
import type { LocalFile } from '@/types/files';
import type { Storage } from '../../storage/types';
import type { Check, SampleTools } from '../types';

export interface DeviceTools extends SampleTools {
  storage: Storage;
  /** With every bundled font. */
  renderer: () => Promise<CaptionRenderer>;
  /** The sample with its captions burned in, made at the first call. */
  burned: () => Promise<{ file: LocalFile; lastResortEncoder: boolean }>;
  signal?: AbortSignal;
}

export type DeviceCheck = Check<DeviceTools>;

/** Gives the line, as a finding if all is well and as the failure if not. */
export function verdict(isWell: boolean, line: string): string {
  if (!isWell) throw new Error(line);
  return line;
}
