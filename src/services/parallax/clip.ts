import type { Graphics } from '@/rendering/types';
import type { Maker } from '../assets/model';
import type { Photo } from '../images/photo';
import type { MediaEngine } from '../media/types';
import { CLIP_SECONDS, clipSize, openFilm } from './film';
import { locateScene } from './scene';

export const clipOf =
  (photo: Photo, graphics: Graphics, media: Pick<MediaEngine, 'encodeFrames'>): Maker =>
  async (client, watch) => {
    const size = clipSize(photo);
    const { scene, lighter } = await locateScene(client, photo, watch.signal);
    const film = openFilm(graphics, photo, scene);
    try {
      const { file, lastResortEncoder } = await media.encodeFrames({ ...film, ...watch });
      return {
        kind: 'parallax',
        input: photo.name,
        extension: 'mp4',
        content: file,
        size,
        durationMs: CLIP_SECONDS * 1000,
        notes: { guessedDepth: scene.guessed, lighterModel: lighter, lastResortEncoder },
      };
    } finally {
      film.dispose();
    }
  };
