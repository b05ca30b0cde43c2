import { layersWithin } from '@/captions/layers';
import type { Span } from '@/captions/model';
import { measureCaptions, planSprites } from '@/rendering/sprites';
import { drawStills } from '@/rendering/stills';
import type { CaptionRenderer } from '@/rendering/types';
import type { ExportPlan } from '../plan';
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
  try {
    return await work({ stills, sprites });
  } finally {
    sprites.dispose();
  }
}
