import type { CutOffer } from '@/captions/cuts';
import type { Span } from '@/captions/model';
import type { OpenProject } from '@/hooks/useCaptionSession';
import type { Playback } from '@/hooks/usePlayback';
import type { Cutter } from '@/services/cutting';
import type { WritableStore } from '@/utils/store';

/** The words chosen so far: those from the first one tapped to the last. */
export interface Chosen extends Span {
  anchor: Span;
}

/** What is open above the words. */
export type Panel =
  { kind: 'pauses' | 'fillers' | 'takes' | 'suggest' | 'list' } | { kind: 'offered'; offers: CutOffer[] };

/** What the parts of the Cut screen share. It stays the same while the screen is open. */
export interface Cutting extends Pick<OpenProject, 'project' | 'session'> {
  playback: Playback;
  cutter: Cutter;
  chosen: WritableStore<Chosen | null>;
  open: (panel: Panel | null) => void;
}

/** A first tap chooses a word or a caption, a second reaches from there, and a tap on the same one lets go. */
export function choose(held: Chosen | null, { startMs, endMs }: Span): Chosen | null {
  const tapped = { startMs, endMs };
  if (!held) return { ...tapped, anchor: tapped };
  if (held.startMs === startMs && held.endMs === endMs) return null;
  const { anchor } = held;
  return { startMs: Math.min(anchor.startMs, startMs), endMs: Math.max(anchor.endMs, endMs), anchor };
}
