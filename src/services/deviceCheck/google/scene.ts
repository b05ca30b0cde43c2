import { boxAround, locateScene } from '@/services/parallax/scene';
import { SAMPLE_SCENE, samplePhoto } from './samplePhoto';
import type { GoogleCheck } from '../types';

const TOLERANCE = 0.1;

export const scene: GoogleCheck = {
  id: 'scene',
  async run({ client, graphics }) {
    const { scene } = await locateScene(client, samplePhoto(graphics));
    if (scene.guessed || !scene.outline.length) throw new Error('The model found no subject.');
    const found = { horizon: scene.horizon, ...boxAround(scene.outline) };
    const names = Object.keys(found) as (keyof typeof found)[];
    const worst = Math.max(...names.map((name) => Math.abs(found[name] - SAMPLE_SCENE[name])));
    const line = `${scene.outline.length} outline points, at most ${Math.round(worst * 100)}% of the photo out`;
    if (worst > TOLERANCE) throw new Error(line);
    return [line];
  },
};
