import type { VideoView } from 'expo-video';
import type { RefObject } from 'react';
import type { Area } from '@/captions/framing';
import type { Size } from '@/captions/model';
import type { Playback } from '@/hooks/usePlayback';

export interface GroundProps {
  playback: Playback;
  /** The view that shows the picture. */
  view: RefObject<VideoView | null>;
  source: Size;
  /** The part of the source that is blurred. */
  crop: Area;
  /** The frame's size on screen. */
  shown: Size;
}

export type RedrawnProps = Pick<GroundProps, 'view'> & Size;

/** Where the whole source lies when a part of it fills a room. */
export function coverWith(source: Size, part: Area, room: Size) {
  'worklet';
  const [scaleX, scaleY] = [room.width / part.width, room.height / part.height];
  return {
    left: -part.x * scaleX,
    top: -part.y * scaleY,
    width: source.width * scaleX,
    height: source.height * scaleY,
  };
}
