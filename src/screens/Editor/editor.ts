import { createContext, useContext } from 'react';
import { changeLook, moveCaptions } from '@/captions/edits/look';
import { type Captions, type Look, lookOf, type ReadAudio } from '@/captions/model';
import type { SafeZoneName } from '@/captions/placement';
import type { CaptionStyle } from '@/captions/styles/schema';
import type { TitleBounds } from '@/components/captions/CaptionOverlay';
import type { OpenProject } from '@/hooks/useCaptionSession';
import type { Playback } from '@/hooks/usePlayback';
import { useStore } from '@/hooks/useStore';
import { createWaveform, type Waveform } from '@/services/projects';
import { createStore } from '@/utils/store';
import { createSelection, type Selection } from './selection';
import { createZoom } from './timeline/zoom';
import type { StyleSection, Tool } from './tools';

/** A colour that is being mixed in the picker. */
export interface ColourChoice {
  value: string;
  onChange: (color: string, group: string) => void;
}

/** The editor's state and commands, outside React so that each part follows only what it shows. */
export function createEditor({ project, session }: OpenProject, playback: Playback, readAudio: ReadAudio) {
  const { durationMs, hasAudio } = project.video;
  const selection = createSelection(session, playback, durationMs);
  const scope = createStore<'all' | 'one'>('all');
  const tool = createStore<Tool>('style');
  const zoom = createZoom(durationMs);
  /** A Pro style that a Free user is seeing on their footage. It is not part of the project. */
  const trial = createStore<{ name: string; style: CaptionStyle } | null>(null);
  const colourChoice = createStore<ColourChoice | null>(null);
  /** The caption that was last tapped on the video, whose field takes the keyboard. */
  const typing = createStore<{ segmentId?: string; taps: number }>({ taps: 0 });
  const waveforms = new Map<number | undefined, Waveform>();
  let gestures = 0;

  /** The waveform of the sound track that is chosen now. */
  function waveform(): Waveform | undefined {
    const track = session.get().captions.sound?.track;
    if (hasAudio && !waveforms.has(track)) waveforms.set(track, createWaveform(readAudio, durationMs));
    return waveforms.get(track);
  }

  /** Changes the caption on show, if there is one. */
  function editSelected(change: (captions: Captions, selected: Selection) => Captions, group?: string) {
    const selected = selection.settle();
    if (selected) session.edit((captions) => change(captions, selected), { group });
  }

  /** Changes every caption, or with "This caption" the one on show. */
  function editInScope(change: (captions: Captions, segmentId: string | null) => Captions, group?: string) {
    trial.set(null);
    if (scope.get() === 'one') editSelected((captions, { segment }) => change(captions, segment.id), group);
    else session.edit((captions) => change(captions, null), { group });
  }

  function open(next: Tool) {
    trial.set(null);
    colourChoice.set(null);
    typing.set({ taps: typing.get().taps });
    if (next === 'text' || next === 'timing') zoom.toWords();
    if (next === 'cut' || next === 'titles') zoom.toWhole();
    tool.set(next);
  }

  selection.subscribe(() => {
    const { segmentId, taps } = typing.get();
    if (segmentId && segmentId !== selection.get()?.segment.id) typing.set({ taps });
  });

  return {
    project,
    session,
    playback,
    durationMs,
    waveform,
    selection,
    scope,
    tool: { get: tool.get, subscribe: tool.subscribe, set: open },
    styleSection: createStore<StyleSection>('presets'),
    safeZone: createStore<SafeZoneName | null>(null),
    fullScreen: createStore(false),
    titleId: createStore<string | null>(null),
    /** The titles on show. */
    titleBounds: createStore<TitleBounds[]>([]),
    zoom,
    trial,
    colourChoice,
    typing,
    editSelected,
    editInScope,

    /** Names a gesture, so that all its edits make one undo step. */
    newGesture: () => `${Date.now()}-${++gestures}`,

    /** Changes the selected word's times, and keeps it selected. */
    retime: (change: (captions: Captions, selected: Selection) => Captions) => {
      const { release } = selection.hold();
      editSelected(change);
      release();
    },

    typeInCaption: () => {
      const segmentId = selection.settle()?.segment.id;
      open('text');
      typing.set({ segmentId, taps: typing.get().taps + 1 });
    },

    look: (): Look => {
      const { captions } = session.get();
      const segment = scope.get() === 'one' && selection.get()?.segment;
      return segment ? lookOf(captions, segment) : captions.look;
    },

    changeLook: <Part extends keyof Look>(
      part: Part,
      change: (value: Look[Part]) => Look[Part],
      group?: string,
    ) => editInScope((captions, id) => changeLook(captions, id, part, change), group),

    moveCaptions: (by: Look['position']) => editInScope((captions, id) => moveCaptions(captions, id, by)),
  };
}
export type Editor = ReturnType<typeof createEditor>;

export const EditorContext = createContext<Editor | null>(null);
export const useEditor = (): Editor => useContext(EditorContext)!;

/** One part of the project's document. */
export function usePart<Part extends keyof Captions>(part: Part): Captions[Part] {
  return useStore(useEditor().session, ({ captions }) => captions[part]);
}

/** One part of the look that the tools would change now. */
export function useLook<Part extends keyof Look>(part: Part): Look[Part] {
  const { session, selection, scope, look } = useEditor();
  const read = () => look()[part];
  useStore(selection, read);
  useStore(scope);
  return useStore(session, read);
}
