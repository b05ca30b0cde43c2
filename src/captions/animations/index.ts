import { arc, easeOut, mix, overshoot } from './easing';
import type { Animation } from './types';

/**
 * Every motion ends soon after its word starts, so that an export can reuse the picture until the next word.
 * A word is readable on its first frame, because the editor pauses exactly there.
 */
const ANIMATIONS = {
  pop: {
    settleMs: 220,
    gathers: true,
    pose: ({ started, progress, room }) => {
      'worklet';
      const scale = overshoot(progress, 0.55, 1 + room, 0.55);
      return started ? { scaleX: scale, scaleY: scale } : { alpha: 0 };
    },
  },
  karaoke: {
    settleMs: 'word',
    needsHighlight: true,
    pose: ({ progress }) => {
      'worklet';
      return { lit: progress };
    },
  },
  typewriter: {
    settleMs: 'word',
    typed: true,
    pose: ({ started }) => {
      'worklet';
      return { alpha: started ? 1 : 0 };
    },
  },
  bounce: {
    settleMs: 300,
    pose: ({ progress, room }) => {
      'worklet';
      if (progress < 0.72) {
        const height = arc(progress / 0.72);
        return { y: -0.3 * height, scaleX: 1 - 0.04 * height, scaleY: 1 + 0.08 * height };
      }
      const squash = arc((progress - 0.72) / 0.28);
      return { y: 0.07 * squash, scaleX: 1 + 0.6 * room * squash, scaleY: 1 - 0.18 * squash };
    },
  },
  rise: {
    settleMs: 260,
    gathers: true,
    pose: ({ started, progress }) => {
      'worklet';
      const eased = easeOut(progress);
      return started ? { y: 0.45 * (1 - eased), alpha: mix(0.35, 1, eased) } : { alpha: 0 };
    },
  },
  glide: {
    settleMs: 160,
    needsHighlight: true,
    travellingPill: true,
    pose: ({ current, progress }) => {
      'worklet';
      // The letters change colour once the pill is under them.
      return { lit: current && progress > 0.3 ? 1 : 0 };
    },
  },
  spotlight: {
    settleMs: 130,
    pose: ({ current, progress, room }) => {
      'worklet';
      const scale = 1 + 0.8 * room * easeOut(progress);
      return current ? { scaleX: scale, scaleY: scale } : { alpha: 0.6, scaleX: 0.94, scaleY: 0.94 };
    },
  },
  wiggle: {
    settleMs: 300,
    pose: ({ current, progress, room }) => {
      'worklet';
      // A long word turns less, so that its ends travel no further than a short word's.
      const swing = 50 * room;
      const shake = Math.sin(progress * 3 * Math.PI) * (1 - progress);
      return current ? { turn: swing * (shake - 0.55 * progress) } : {};
    },
  },
  flip: {
    settleMs: 260,
    needsHighlight: true,
    pose: ({ current, progress }) => {
      'worklet';
      if (progress < 0.3) return { scaleY: mix(1, 0.08, (progress / 0.3) ** 2), lit: 0 };
      return { scaleY: overshoot((progress - 0.3) / 0.7, 0.08, 1.18, 0.6), lit: current ? 1 : 0 };
    },
  },
  solo: {
    settleMs: 110,
    solo: true,
    pose: ({ current, progress, room }) => {
      'worklet';
      const scale = mix(1 + room, 1, easeOut(progress));
      return current ? { scaleX: scale, scaleY: scale } : { alpha: 0 };
    },
  },
} satisfies Record<string, Animation>;

export type AnimationId = keyof typeof ANIMATIONS;
export const ANIMATION_IDS = Object.keys(ANIMATIONS) as AnimationId[];

/** Undefined for no animation, and for an id that only a newer version of the app knows. */
export function animationOf(id: string | null): Animation | undefined {
  'worklet';
  return ANIMATION_IDS.includes(id as AnimationId) ? ANIMATIONS[id as AnimationId] : undefined;
}
