import { layersWithin } from '@/captions/layers';
import type { Span } from '@/captions/model';
import { measureCaptions, planSprites } from '@/rendering/sprites';
import { drawStills } from '@/rendering/stills';
import type { CaptionRenderer } from '@/rendering/types';
import type { ExportPlan } from '../plan';
import { slideshow } from './slideshow';
import type { Drawings } from './types';

/** Lends `work` the drawings of a span of the output. Only that span's captions are measured. */
export async function withDrawings<T>(
  renderer: CaptionRenderer,
  plan: ExportPlan,
  span: Span,
  signal: AbortSignal | undefined,
  work: (drawings: Drawings) => Promise<T>,
): Promise<T> {
  const layers = layersWithin(plan.layers, span);
  const { picture } = plan.output;
  const reaches = await measureCaptions(renderer, layers, picture, signal);
  const stills = drawStills(renderer, layers, picture);
  const sprites = planSprites(renderer, layers, picture, reaches);
  const { ground } = plan;
  const hasPhotos = ground.kind === 'colour' && ground.slides.length > 0;
  const composed = hasPhotos ? slideshow(renderer, plan, ground, { stills, sprites }) : undefined;
  try {
    return await work(composed ? { stills: [], sprites: composed } : { stills, sprites });
  } finally {
    composed?.dispose();
    sprites.dispose();
  }
}
