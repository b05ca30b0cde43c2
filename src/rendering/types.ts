import type { SkCanvas, SkImage, SkPicture, Skia } from '@shopify/react-native-skia';
import type { Timeline } from '@/captions/animations/timeline';
import type { Logo } from '@/captions/branding/schema';
import type { Size } from '@/captions/model';
import type { Shown, ShownLook } from '@/captions/shown';
import type { FontChoice, Run } from './runs';

export type SkiaApi = typeof Skia;

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}

/** A picture in memory that is repainted a part at a time. */
export interface Raster {
  /** Straight-alpha RGBA. */
  pixels: Uint8Array;
  /** Clears an area of whole pixels and paints it anew. */
  repaint(area: Rect, paint: (canvas: SkCanvas) => void): void;
  dispose(): void;
}

/** Skia as one platform offers it. */
export interface Graphics {
  Skia: SkiaApi;
  createRaster: (size: Size) => Raster;
}

/** A word as drawn. Every word's back goes down before any front, so no outline or shadow covers a letter. */
export interface Face {
  back: SkPicture;
  front: SkPicture;
}

/** A word, or a part of one that is too long for a line. Lengths are frame pixels from the caption's centre. */
export interface PlacedWord extends Point, Size {
  text: string;
  /** Its place in the segment. */
  index: number;
  line: number;
  /** Its text size. */
  em: number;
  /** The slant and tilt that a smart style gives it. */
  lean: number;
  turn: number;
  room: number;
  /** Holds all of its ink, around its own centre and before any motion. */
  ink: Rect;
}

/** Where everything in a caption goes. */
export interface Arrangement {
  frame: Size;
  /** Beside a second line: how far down the frame the seam between the two lies. */
  seam?: number;
  /** Where the look asks for the centre, and how far it can go before the caption would leave the frame. */
  anchor: Point;
  range: Rect;
  /** The caption's size, as the user sees and drags it. */
  box: Size;
  /** Holds every pixel drawn at any time, around the centre. */
  reach: Rect;
  em: number;
  words: PlacedWord[];
  background: { shape: 'lines' | 'block'; padding: Point } | null;
}

/** All that drawing a caption needs. It is plain data and immutable pictures, so any thread can use it. */
export interface CaptionLayout extends Arrangement {
  /** The caption's, the title's, or the logo's picture's. */
  id: string;
  timeline: Timeline;
  animation: string | null;
  /** For each placed word. `lit` has a face for each typing step, else one, or none without a highlight. */
  faces: { resting: Face; lit: Face[] }[];
  /** Every picture of those faces, once, under a key that says what it shows. */
  pictures: [key: string, picture: SkPicture][];
  backgroundColor: string | null;
  travellingPillColor: string | null;
}

/** The one caption renderer, with its fonts loaded. It works on the JavaScript thread. */
export interface CaptionRenderer extends Graphics {
  /** Measures without drawing. */
  arrange(segment: Shown, look: ShownLook, frame: Size): Arrangement;
  /**
   * The caller owns the result, and frees it with `disposeLayout`. It outlives the renderer. Given pictures
   * that are `recorded` already, it shares them, and the caller frees each picture instead.
   */
  layout(
    segment: Shown,
    look: ShownLook,
    frame: Size,
    recorded?: ReadonlyMap<string, SkPicture>,
  ): CaptionLayout;
  /** As `layout`. A logo whose picture is gone is blank. */
  layoutLogo(logo: Logo, frame: Size, recorded?: ReadonlyMap<string, SkPicture>): CaptionLayout;
  /** A logo or a photo. It is the renderer's, and lasts until two others have been asked for. */
  imageOf(imageId: string): SkImage | null;
  /** A word, cut where its font changes. */
  runsOf(text: string, fonts: FontChoice): Run[];
  /** The parts of a word that no font has. */
  missingFrom(text: string, fonts: FontChoice): string[];
  dispose(): void;
}
