import { z } from 'zod';

export const videoInfoSchema = z.object({
  durationMs: z.int().positive(),
  /** The displayed size, after rotation and pixel aspect. */
  width: z.int().positive(),
  height: z.int().positive(),
  frameRate: z.number().positive(),
  hasAudio: z.boolean(),
  /** How many sound tracks there are, where there is more than one. */
  soundTracks: z.int().optional(),
  /** The file has no picture. The size and frame rate are those of the video that is made from it. */
  soundOnly: z.boolean().optional(),
  /** Where our time 0 lies on the file's own clock, which players keep. */
  startMs: z.int().optional(),
});
export type VideoInfo = z.infer<typeof videoInfoSchema>;
