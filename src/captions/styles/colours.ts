import tinycolor from 'tinycolor2';

/** WCAG's least contrast for large text. */
const LEAST_CONTRAST = 3;

export const isDark = (colour: string): boolean => tinycolor(colour).getLuminance() < 0.18;

export const opacityOf = (colour: string): number => tinycolor(colour).getAlpha();

export const readsOn = (colour: string, ground: string): boolean =>
  tinycolor.readability(colour, ground) >= LEAST_CONTRAST;

/** Near-black or white, whichever reads on the ground. */
export const inkOn = (ground: string): string => (isDark(ground) ? '#FFFFFF' : '#0A0A0F');

/** The colour itself if it reads on the ground, else the nearest lighter or darker shade that does. */
export function shadeFor(colour: string, ground: string): string {
  const shade = tinycolor(colour);
  const step = isDark(ground) ? 4 : -4;
  for (let tries = 0; tries < 25 && !readsOn(shade.toHex8String(), ground); tries++) shade.lighten(step);
  return shade.toHex8String();
}

/** A paler shade, for the top of a gradient that ends in the colour. */
export const tintOf = (colour: string): string => tinycolor.mix(colour, '#FFFFFF', 65).toHex8String();

/** The colour at a lightness from 0 to 1. At 0.5 it is at its most vivid. */
export const hueOf = (colour: string, lightness: number): string =>
  tinycolor({ ...tinycolor(colour).toHsl(), l: lightness }).toHex8String();
