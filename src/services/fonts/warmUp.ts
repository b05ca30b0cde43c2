import { layersOf } from '@/captions/layers';
import { createCaptions } from '@/captions/create';
import { planSprites } from '@/rendering/sprites';
import { createPacer } from '@/utils/pacer';
import type { Workspace } from '../workspace/workspace';
import { fontsOf } from './fonts';

const FRAME = { width: 180, height: 320 };
const WORDS = [
  { text: 'Sri', startMs: 0, endMs: 400 },
  { text: 'ලංකා', startMs: 400, endMs: 800 },
];

/**
 * Draws one caption that nobody sees. A browser compiles Skia piece by piece as it is first used, which would
 * otherwise be a third of the wait for the editor.
 */
export async function warmUpRenderer(workspace: Workspace): Promise<void> {
  const captions = createCaptions(WORDS, {});
  const renderer = await fontsOf(workspace).rendererFor(captions);
  const pacer = createPacer();
  const sprites = planSprites(renderer, layersOf(captions), FRAME);
  await pacer.breathe();
  sprites.render(0);
  sprites.dispose();
  renderer.dispose();
}
