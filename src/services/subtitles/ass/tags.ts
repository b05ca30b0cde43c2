import tinycolor from 'tinycolor2';
import { type Ink, isGlow } from '@/captions/styles/inks';
import { tenths, toAssColour } from '@/captions/subtitles/assFormat';

/** Override tags by name, such as `{ fs: 60, bord: 4 }`. */
export type Tags = Record<string, string | number>;

export const NO_COLOUR = '#00000000';

/** ASS numbers a letter's colours: 1 once spoken, 2 before, 3 its outline and 4 its shadow. */
export function colourTags(slot: 1 | 2 | 3 | 4, colour: string): Tags {
  const code = toAssColour(colour);
  return { [`${slot}c`]: `&H${code.slice(4)}&`, [`${slot}a`]: `${code.slice(0, 4)}&` };
}

/** ASS has no gradients, so such letters take the colour of their middle. */
export const fillOf = ({ color, gradient }: Ink): string =>
  gradient ? tinycolor.mix(color, gradient).toHex8String() : color;

/** ASS blurs an outline and its shadow together, so only letters with no outline can have a soft shadow. */
export function edgeOf({ outline, shadow }: Ink, emPx: number) {
  const soft = !outline && shadow && shadow.blurEm > 0 ? shadow : null;
  const cast = shadow && !soft && !isGlow(shadow) ? shadow : null;
  return {
    outline: (outline ?? soft)?.color ?? NO_COLOUR,
    shadow: cast?.color ?? NO_COLOUR,
    bord: tenths(emPx * (outline?.widthEm ?? (soft ? 0.06 : 0))),
    blur: tenths(emPx * (soft?.blurEm ?? 0)),
    xshad: tenths(emPx * (cast?.xEm ?? 0)),
    yshad: tenths(emPx * (cast?.yEm ?? 0)),
  };
}

export function edgeTags(ink: Ink, emPx: number): Tags {
  const { outline, shadow, ...lengths } = edgeOf(ink, emPx);
  return { ...colourTags(3, outline), ...colourTags(4, shadow), ...lengths };
}

export const writeTags = (tags: Tags): string =>
  Object.entries(tags)
    .map(([name, value]) => `\\${name}${value}`)
    .join('');

/** Gives a function that writes only the tags that change what is in force, starting from a style's. */
export function tagWriter(initial: Tags): (wanted: Tags) => string {
  const inForce = { ...initial };
  return (wanted) => {
    const changed = Object.fromEntries(
      Object.entries(wanted).filter(([name, value]) => inForce[name] !== value),
    );
    Object.assign(inForce, wanted);
    return writeTags(changed);
  };
}
