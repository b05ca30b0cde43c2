import { lookOf, type Captions } from '../model';
import type { CaptionStyle } from './schema';

export const isProStyle = (style: CaptionStyle): boolean => style.smart !== null || style.animation !== null;

/** Whether any caption would be drawn with a smart style or an animation. */
export const usesPro = (captions: Captions): boolean =>
  captions.segments.some((segment) => isProStyle(lookOf(captions, segment).style));

const freed = (style: CaptionStyle): CaptionStyle =>
  isProStyle(style) ? { ...style, smart: null, animation: null } : style;

/** The same captions, fonts and colours, with smart styles and animations switched off. */
export const withoutPro = (captions: Captions): Captions => ({
  ...captions,
  look: { ...captions.look, style: freed(captions.look.style) },
  segments: captions.segments.map((segment) =>
    segment.look?.style && isProStyle(segment.look.style)
      ? { ...segment, look: { ...segment.look, style: freed(segment.look.style) } }
      : segment,
  ),
});
