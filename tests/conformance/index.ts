import { PICTURE_CASES } from './picture';
import { SOUND_CASES } from './sound';
import { TIMING_CASES } from './timing';

/**
 * What every media engine must do, by name. Each case makes its footage and reads the result back with the FFmpeg on
 * the PATH, and takes an engine as three functions of a file's path:
 *
 * - `probe(path)` gives its `VideoInfo`.
 * - `decodeAudio(path, span, track)` gives its samples.
 * - `burn(path, job)` runs a `ConformanceJob` through `burnCounting`, and gives `{ path, stored, held }`.
 */
export const CONFORMANCE_CASES = { ...TIMING_CASES, ...PICTURE_CASES, ...SOUND_CASES };
