import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { type Aspect, aspectOf } from './aspect';
import { frameSize } from './framing';
import { type Captions, captionsSchema, lookSchema, type Size } from './model';

/** The parts of a look that depend on the frame's shape: where captions sit, and how much shows at once. */
export const layoutSchema = lookSchema
  .pick({ position: true, box: true })
  .extend({ wordsPerCaption: captionsSchema.shape.wordsPerCaption });
export type Layout = z.infer<typeof layoutSchema>;

/** Portrait keeps inside the safe zones of all three short-video apps. The others keep off the speaker's face. */
export const DEFAULT_LAYOUTS: Record<Aspect, Layout> = {
  portrait: { position: { x: 0.5, y: 0.67 }, box: { mode: 'fit', maxWidth: 0.68 }, wordsPerCaption: 3 },
  square: { position: { x: 0.5, y: 0.84 }, box: { mode: 'fit' }, wordsPerCaption: null },
  landscape: { position: { x: 0.5, y: 0.86 }, box: { mode: 'fit' }, wordsPerCaption: null },
};

/** The aspect of the frame that is exported. */
export const frameAspect = ({ shape }: Pick<Captions, 'shape'>, video: Size): Aspect =>
  aspectOf(frameSize(video, shape));

export const layoutOf = ({ look: { position, box }, wordsPerCaption }: Captions): Layout => ({
  position,
  box,
  wordsPerCaption,
});

export const withLayout = (captions: Captions, { position, box, wordsPerCaption }: Layout): Captions => ({
  ...captions,
  look: { ...captions.look, position, box },
  wordsPerCaption,
});

/** A layout in a frame of another aspect. What the user chose carries over; what was the default is so again. */
export function carryLayout(layout: Layout, from: Aspect, to: Aspect): Layout {
  const carry = <Part extends keyof Layout>(part: Part) =>
    isEqual(layout[part], DEFAULT_LAYOUTS[from][part]) ? DEFAULT_LAYOUTS[to][part] : layout[part];
  return { position: carry('position'), box: carry('box'), wordsPerCaption: carry('wordsPerCaption') };
}

/** A document whose shape has just changed, with whatever of its layout was still at the default following it. */
export function followShape(before: Captions, after: Captions, video: Size): Captions {
  const [from, to] = [frameAspect(before, video), frameAspect(after, video)];
  return from === to ? after : withLayout(after, carryLayout(layoutOf(after), from, to));
}
