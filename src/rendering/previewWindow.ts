import { titleCaptions } from '@/captions/branding/titles';
import type { Layers } from '@/captions/layers';
import { firstEndingAfter, lookOf, type Size, type Span } from '@/captions/model';
import type { Shown } from '@/captions/shown';
import type { LayoutRequest } from './layoutCache';
import type { CaptionLayout } from './types';

/** Two captions are ready ahead, so a busy JavaScript thread does not make one late. */
const AHEAD = 2;

/** What to have laid out at a time. */
export interface PreviewWindow {
  /** What shows, from the back to the front, and then what is to come. */
  requests: LayoutRequest[];
  /** How many of them show. */
  showing: number;
  /** In this span the same things, or none, go on showing. */
  steady: Span;
}

function windowOver(layers: Layers, frame: Size, timeMs: number, near: Shown[]): PreviewWindow {
  const edges = near.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  const showing = near.filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
  const coming = near.filter(({ startMs }) => startMs > timeMs).sort((a, b) => a.startMs - b.startMs);
  return {
    requests: [...showing, ...coming.slice(0, AHEAD + Math.max(0, showing.length - 1))].map((segment) => ({
      segment,
      look: lookOf(layers, segment),
      frame,
    })),
    showing: showing.length,
    steady: {
      startMs: Math.max(...edges.filter((edge) => edge <= timeMs)),
      endMs: Math.min(...edges.filter((edge) => edge > timeMs)),
    },
  };
}

/** The captions and their second line. */
export function captionWindow(layers: Layers, frame: Size, timeMs: number): PreviewWindow {
  const near = [layers.second, layers.segments].flatMap((row) => {
    const index = firstEndingAfter(row, timeMs);
    return row.slice(Math.max(0, index - 1), index + 1 + AHEAD);
  });
  return windowOver(layers, frame, timeMs, near);
}

/** The logo and the titles. */
export function stillWindow(layers: Layers, frame: Size, timeMs: number): PreviewWindow {
  const titles = windowOver(layers, frame, timeMs, titleCaptions(layers.titles, layers.look.style));
  const { logo } = layers;
  return logo
    ? { ...titles, requests: [{ logo, frame }, ...titles.requests], showing: titles.showing + 1 }
    : titles;
}

export function layoutsAt(layouts: readonly CaptionLayout[], timeMs: number): CaptionLayout[] {
  'worklet';
  return layouts.filter(({ timeline }) => timeline.startMs <= timeMs && timeMs < timeline.endMs);
}
