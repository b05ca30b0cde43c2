import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/captions/model';
import type { Graphics, Point } from '@/rendering/types';

/** A photo cut into triangles, whose corners are in the photo's pixels. */
export interface Sheet {
  image: SkImage;
  corners: Point[];
  triangles: number[];
}

/** Stretches a sheet over frames of one size. */
export type OpenWarp = (
  graphics: Graphics,
  sheet: Sheet,
  frame: Size,
) => {
  /** Opaque RGBA with each corner at its place. The next call reuses the array. */
  draw(places: Point[]): Uint8Array;
  dispose(): void;
};
