import { CONFORMANCE_CASES } from '../../../../tests/conformance';
import { conformingEngine } from './testing/conformingEngine';

const folder = process.env.LGPL_FFMPEG_DIR;

(folder ? test : test.skip).each(Object.keys(CONFORMANCE_CASES))('on LGPL FFmpeg, %s', (name) =>
  CONFORMANCE_CASES[name](conformingEngine(folder)),
);
