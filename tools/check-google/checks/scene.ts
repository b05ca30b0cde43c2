import { boxAround, locateScene } from '@/services/parallax/scene';
import { loadNodeGraphics } from '../../skia/nodeRenderer';
import { SAMPLE_SCENE, samplePhoto } from '../samplePhoto';
import type { Check } from '../types';

const TOLERANCE = 0.1;

export const check: Check = {
  name: '3D clip: finding the subject and horizon',
  async run(client) {
    const { scene } = await locateScene(client, samplePhoto(await loadNodeGraphics()));
    if (scene.guessed || !scene.outline.length) throw new Error('The model found no subject.');
    const found = { horizon: scene.horizon, ...boxAround(scene.outline) };
    const names = Object.keys(found) as (keyof typeof found)[];
    const worst = Math.max(...names.map((name) => Math.abs(found[name] - SAMPLE_SCENE[name])));
    const line = `${scene.outline.length} outline points, at most ${Math.round(worst * 100)}% of the photo out`;
    if (worst > TOLERANCE) throw new Error(line);
    return [line];
  },
};
