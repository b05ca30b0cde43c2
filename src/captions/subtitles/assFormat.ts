import type { Size } from '../model';

/** ASS sizes a font by its line height, where we size it by its em. */
export const LINE_HEIGHT_EM = 1.3;

/** Our sizes are points on a frame whose shorter side is 1080. */
export const pixelsPerPoint = (frame: Size): number => Math.min(frame.width, frame.height) / 1080;

const byte = (value: number) => value.toString(16).padStart(2, '0');

/** `#RRGGBB[AA]` as `&HAABBGGRR`, whose alpha counts transparency. */
export function toAssColour(colour: string): string {
  const [red, green, blue, opacity = 'ff'] = colour.slice(1).match(/../g)!;
  return `&H${byte(255 - parseInt(opacity, 16))}${blue}${green}${red}`.toUpperCase();
}

export function fromAssColour(text = ''): string | null {
  const digits = /^&H([0-9a-f]{1,8})&?$/i.exec(text)?.[1];
  if (!digits) return null;
  const [transparency, blue, green, red] = digits.padStart(8, '0').match(/../g)!;
  const opacity = transparency === '00' ? '' : byte(255 - parseInt(transparency, 16));
  return `#${red}${green}${blue}${opacity}`.toUpperCase();
}
