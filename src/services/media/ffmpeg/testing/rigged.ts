import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { scratchFolder } from '../../../../../tests/support/videos';
import { desktopRunner, programPath } from '../../../../../tools/ffmpeg/desktopRunner';

/** A desktop runner whose encodes go through `intercept(args, start, attempt)`. */
export function rigged(intercept, encoders = desktopRunner().encoders) {
  const folder = scratchFolder();
  const real = desktopRunner(folder);
  let attempt = 0;
  const start = (program, args, onProgress) =>
    args.includes('-enc_time_base:v')
      ? intercept(args, (changed) => real.start(program, changed, onProgress), attempt++)
      : real.start(program, args, onProgress);
  return { runner: { ...real, encoders, start }, left: () => readdirSync(folder), attempts: () => attempt };
}

export const ended = (exitCode, log = '') => ({
  finished: Promise.resolve({ exitCode, log }),
  write: async () => false,
  endInput() {},
  stop() {},
});

export const editGraph = (args, filter) =>
  args.map((arg) => arg.replace(/\[out\]$/, (end) => (arg === end ? end : `,${filter}${end}`)));

export const damaging = (filter) => (args, start) =>
  start([...args.slice(0, -1), '-bsf:v', filter, args.at(-1)]);

const hasX264 = spawnSync(programPath('ffmpeg'), ['-v', 'error', '-encoders']).stdout.includes('libx264');

const CHIP_OPTIONS = ['-bitrate_mode', '-allow_sw', '-profile:v'];

/** The phone's table with the chip swapped for software, so that everything else about its arguments runs. */
export const asSoftware = (args) => {
  const at = args.findIndex((arg) => /^h264_(mediacodec|videotoolbox)$/.test(arg));
  const name = hasX264 ? 'libx264' : 'libopenh264';
  return args.flatMap((arg, index) =>
    index === at ? name : CHIP_OPTIONS.includes(arg) || CHIP_OPTIONS.includes(args[index - 1]) ? [] : arg,
  );
};
