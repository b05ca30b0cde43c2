import { clamp } from '@/utils/numbers';

export type HdrTransfer = 'hlg' | 'pq';

/** Y from 0 to 1, then Cb and Cr from -0.5 to 0.5. */
export type YCbCr = [number, number, number];

/** ITU-R BT.2408 puts a white sheet of paper at 203 nits. Phones master for a peak of 1,000. */
const PAPER_WHITE_NITS = 203;
const PEAK = 1000 / PAPER_WHITE_NITS;
/** Light below this share of paper white, which takes in faces, is kept as it is. */
const KNEE = 0.4;

/** The transfer functions of ITU-R BT.2100. */
function pqToLight(signal: number): number {
  const power = signal ** (1 / 78.84375);
  const ratio = Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power);
  return (ratio ** (1 / 0.1593017578125) * 10_000) / PAPER_WHITE_NITS;
}

const hlgToScene = (signal: number): number =>
  signal <= 0.5 ? (signal * signal) / 3 : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;

/** Bends light above the knee so that the peak lands on 1, with no kink where the bend starts. */
function compress(light: number): number {
  if (light <= KNEE) return light;
  const above = light - KNEE;
  return Math.min(1, KNEE + above / (1 + above * (1 / (1 - KNEE) - 1 / (PEAK - KNEE))));
}

/** One BT.2020 HDR colour as BT.709 for a standard screen. The three channels dim together, which keeps hue. */
export function toStandardRange(transfer: HdrTransfer, [y, cb, cr]: YCbCr): YCbCr {
  const toLight = transfer === 'pq' ? pqToLight : hlgToScene;
  const r = toLight(clamp(y + 1.4746 * cr, 0, 1));
  const g = toLight(clamp(y - 0.16455 * cb - 0.57135 * cr, 0, 1));
  const b = toLight(clamp(y + 1.8814 * cb, 0, 1));
  const gain = transfer === 'pq' ? 1 : PEAK * (0.2627 * r + 0.678 * g + 0.0593 * b) ** 0.2;

  const red = gain * Math.max(0, 1.6605 * r - 0.5876 * g - 0.0729 * b);
  const green = gain * Math.max(0, -0.1246 * r + 1.1329 * g - 0.0083 * b);
  const blue = gain * Math.max(0, -0.0182 * r - 0.1006 * g + 1.1188 * b);
  const brightest = Math.max(red, green, blue, 1e-9);
  const dim = compress(brightest) / brightest;

  const redSignal = (red * dim) ** (1 / 2.4);
  const blueSignal = (blue * dim) ** (1 / 2.4);
  const luma = 0.2126 * redSignal + 0.7152 * (green * dim) ** (1 / 2.4) + 0.0722 * blueSignal;
  return [luma, (blueSignal - luma) / 1.8556, (redSignal - luma) / 1.5748];
}
