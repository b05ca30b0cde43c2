/**
 * The speech sounds that the aligner tells apart, described from general phonetics. They only have to be
 * roughly right: each recording then teaches the aligner how its own speaker makes them.
 */
export type Manner = 'quiet' | 'vowel' | 'glide' | 'nasal' | 'hiss' | 'weak' | 'stop';

type Description = [
  manner: Manner,
  usualMs: number,
  /** Decibels under the speaker's peak in the voicing, formant and friction bands. */
  low: number,
  mid: number,
  high: number,
  /** First and second formant, in standard deviations from the average voiced sound. */
  open?: number,
  front?: number,
];

const DESCRIPTIONS = {
  silence: ['quiet', 0, -60, -60, -60],
  breath: ['quiet', 0, -36, -28, -30],
  iy: ['vowel', 95, -3, -10, -14, -1, 1.4],
  ih: ['vowel', 65, -3, -7, -14, -0.3, 0.8],
  eh: ['vowel', 85, -4, -3, -13, 0.6, 0.4],
  ae: ['vowel', 115, -5, -2, -13, 1, 0.1],
  aa: ['vowel', 110, -5, -2, -16, 1.1, -0.8],
  ah: ['vowel', 75, -4, -3, -16, 0.7, -0.5],
  ax: ['vowel', 50, -4, -8, -17, 0, 0.1],
  ao: ['vowel', 110, -3, -3, -22, 0.5, -1.2],
  uw: ['vowel', 80, -3, -10, -21, -0.6, -0.1],
  er: ['vowel', 95, -4, -6, -24, 0.2, -0.1],
  w: ['glide', 65, -6, -12, -28, -0.3, -1.1],
  y: ['glide', 60, -5, -13, -16, -1.1, 1.4],
  l: ['glide', 70, -5, -9, -24, 0, -0.7],
  r: ['glide', 60, -5, -7, -24, 0.2, -0.3],
  m: ['nasal', 70, -5, -17, -28, -1.1, -0.2],
  n: ['nasal', 62, -5, -17, -27, -1.1, 0.1],
  s: ['hiss', 105, -26, -23, -2],
  z: ['hiss', 85, -16, -22, -5],
  sh: ['hiss', 100, -24, -12, -3],
  f: ['weak', 95, -27, -26, -18],
  h: ['weak', 60, -17, -17, -19],
  v: ['weak', 52, -13, -22, -22],
  dh: ['weak', 45, -13, -19, -20],
  closure: ['stop', 50, -25, -32, -30],
  b: ['stop', 65, -14, -23, -28],
  d: ['stop', 55, -13, -20, -19],
  p: ['stop', 35, -19, -17, -20],
  t: ['stop', 35, -19, -18, -10],
  k: ['stop', 45, -22, -17, -16],
} satisfies Record<string, Description>;

export type SoundName = keyof typeof DESCRIPTIONS;

export const SOUNDS = Object.entries<Description>(DESCRIPTIONS).map(
  ([name, [manner, usualMs, low, mid, high, open, front]]) => ({
    name,
    manner,
    usualMs,
    levels: [low, mid, high],
    formants: [open, front],
  }),
);
export type Sound = (typeof SOUNDS)[number];

export const SILENCE = 0;
export const BREATH = 1;
export const FIRST_SPOKEN = 2;

/** One sound of a word, and how long it lasts at an ordinary pace. */
export interface Phone {
  sound: number;
  ms: number;
}

// prettier-ignore
const COMPOUNDS: Record<string, [SoundName, stretch: number][]> = {
  p: [['closure', 1.1], ['p', 1]],
  t: [['closure', 0.7], ['t', 1]],
  k: [['closure', 1], ['k', 1]],
  ch: [['closure', 0.8], ['sh', 0.8]],
  jh: [['d', 0.8], ['sh', 0.6]],
  ay: [['aa', 0.8], ['ih', 0.8]],
  aw: [['ae', 0.8], ['ao', 0.6]],
  ey: [['eh', 0.7], ['iy', 0.65]],
  oy: [['ao', 0.8], ['ih', 1]],
};

const INDEX = new Map(SOUNDS.map(({ name }, index) => [name, index]));

export const soundNamed = (name: string): number => INDEX.get(name)!;

/** The phones of a sound's name, or of a stop or diphthong made of two. */
export function phonesNamed(name: string, stretch = 1): Phone[] {
  return (COMPOUNDS[name] ?? [[name, 1] as const]).map(([part, share]) => {
    const sound = soundNamed(part);
    return { sound, ms: SOUNDS[sound]!.usualMs * share * stretch };
  });
}
