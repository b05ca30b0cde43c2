import { createContext, useContext } from 'react';
import { changeLook } from '@/captions/edits/look';
import {
  type Captions,
  firstEndingAfter,
  type Look,
  lookOf,
  type ReadAudio,
  type Segment,
  type Span,
  type Word,
} from '@/captions/model';
import type { SafeZoneName } from '@/captions/placement';
import type { OpenProject } from '@/hooks/useCaptionSession';
import type { Playback } from '@/hooks/usePlayback';
import { useStore } from '@/hooks/useStore';
import { createWaveform } from '@/services/projects/waveform';
import { createStore } from '@/utils/store';

export const TOOLS = ['text', 'timing', 'style', 'position', 'box'] as const;
export type Tool = (typeof TOOLS)[number];

/** The caption and word that the tools work on: those under the resting playhead. */
export interface Selection {
  segment: Segment;
  word: Word;
}

function selectionAt({ segments }: Captions, timeMs: number): Selection | null {
  const segment = segments[firstEndingAfter(segments, timeMs)];
  if (!segment || segment.startMs > timeMs) return null;
  return { segment, word: segment.words[firstEndingAfter(segment.words, timeMs)] ?? segment.words.at(-1)! };
}

/** The selected word after an edit, even one that moved it from under the playhead. */
function stillSelected({ segments }: Captions, held: Selection): Selection | null {
  const segment = segments.find(({ id }) => id === held.segment.id);
  if (!segment) return null;
  const word = segment.words.find(({ id }) => id === held.word.id);
  return {
    segment,
    word: word ?? segment.words[firstEndingAfter(segment.words, held.word.startMs)] ?? segment.words.at(-1)!,
  };
}

const middleOf = ({ startMs, endMs }: Span) => Math.floor((startMs + endMs) / 2);

/** The editor's state and commands, outside React so that each part follows only what it shows. */
export function createEditor({ project, session }: OpenProject, playback: Playback, readAudio: ReadAudio) {
  const captions = () => session.get().captions;
  const selection = createStore(selectionAt(captions(), playback.restingMs.get()));
  const scope = createStore<'all' | 'one'>('all');
  let gestures = 0;

  function select(next: Selection | null) {
    const held = selection.get();
    if (next?.segment !== held?.segment || next?.word !== held?.word) selection.set(next);
  }
  const selectAtPlayhead = () => select(selectionAt(captions(), playback.restingMs.get()));

  function goTo(word: Word | undefined) {
    if (!word) return;
    playback.pause();
    playback.seek(middleOf(word));
    selectAtPlayhead();
  }

  /** The caption that a look change is for, or null for all of them. */
  const target = () => (scope.get() === 'one' ? (selection.get()?.segment ?? null) : null);

  function neighbour(direction: -1 | 1): Segment | undefined {
    const { segments } = captions();
    const held = playback.playing.get() ? undefined : selection.get()?.segment;
    if (held) return segments[segments.indexOf(held) + direction];
    const timeMs = playback.timeMs.get();
    const index = firstEndingAfter(segments, timeMs);
    if (direction < 0) return segments[index - 1];
    return segments[(segments[index]?.startMs ?? Infinity) <= timeMs ? index + 1 : index];
  }

  return {
    project,
    session,
    playback,
    durationMs: project.video.durationMs,
    waveform: project.video.hasAudio ? createWaveform(readAudio, project.video.durationMs) : undefined,
    selection,
    scope,
    tool: createStore<Tool>('style'),
    safeZone: createStore<SafeZoneName | null>(null),
    /** Timeline points per millisecond. */
    zoom: createStore(0.2),
    goTo,

    stepCaption: (direction: -1 | 1) => goTo(neighbour(direction)?.words[0]),

    stepWord: (direction: -1 | 1) => {
      const held = selection.get();
      const within = held?.segment.words[held.segment.words.indexOf(held.word) + direction];
      goTo(within ?? neighbour(direction)?.words.at(direction > 0 ? 0 : -1));
    },

    /** Names a gesture, so that all its edits make one undo step. */
    newGesture: () => `${Date.now()}-${++gestures}`,

    look: (): Look => {
      const segment = target();
      return segment ? lookOf(captions(), segment) : captions().look;
    },

    changeLook: <Part extends keyof Look>(
      part: Part,
      change: (value: Look[Part]) => Look[Part],
      group?: string,
    ) => {
      // "This caption" with none under the playhead must not change them all.
      if (scope.get() === 'one' && !target()) return;
      session.edit((current) => changeLook(current, target()?.id ?? null, part, change), { group });
    },

    /** Keeps the selection true while the screen is open. */
    follow: () => {
      const stops = [
        playback.restingMs.subscribe(selectAtPlayhead),
        session.subscribe(() => {
          const held = selection.get();
          select(
            (held && stillSelected(captions(), held)) ?? selectionAt(captions(), playback.restingMs.get()),
          );
        }),
      ];
      // Open on a caption, so that the first style tapped has something to show on.
      if (!selection.get()) goTo(captions().segments[0]?.words[0]);
      return () => stops.forEach((stop) => stop());
    },
  };
}
export type Editor = ReturnType<typeof createEditor>;

export const EditorContext = createContext<Editor | null>(null);
export const useEditor = (): Editor => useContext(EditorContext)!;

/** One part of the look that the tools would change now. */
export function useLook<Part extends keyof Look>(part: Part): Look[Part] {
  const { session, selection, scope, look } = useEditor();
  const read = () => look()[part];
  useStore(selection, read);
  useStore(scope);
  return useStore(session, read);
}
