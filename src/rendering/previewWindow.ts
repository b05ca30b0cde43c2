import type { Layers } from '@/captions/layers';
import { firstEndingAfter, lookOf, type Size, type Span } from '@/captions/model';
import type { LayoutRequest } from './layoutCache';
import type { CaptionLayout } from './types';

/** Two captions are ready ahead, so a busy JavaScript thread does not make one late. */
export const AHEAD = 2;

/** The captions to have laid out at a time, and the span in which the same caption, or none, goes on showing. */
export function previewWindow(layers: Layers, frame: Size, timeMs: number) {
  const { segments } = layers;
  const index = firstEndingAfter(segments, timeMs);
  const next = segments[index];
  const steady: Span =
    next && next.startMs <= timeMs
      ? { startMs: next.startMs, endMs: next.endMs }
      : { startMs: segments[index - 1]?.endMs ?? -Infinity, endMs: next?.startMs ?? Infinity };
  const requests = segments
    .slice(index, index + 1 + AHEAD)
    .map((segment): LayoutRequest => ({ segment, look: lookOf(layers, segment), frame }));
  return { requests, steady };
}

export function layoutAt(layouts: readonly CaptionLayout[], timeMs: number): CaptionLayout | undefined {
  'worklet';
  return layouts.find(({ timeline }) => timeline.startMs <= timeMs && timeMs < timeline.endMs);
}
