import { isCut, keptRanges } from '@/captions/cuts';
import { type Captions, firstEndingAfter, type Segment, type Word } from '@/captions/model';
import { pagesOf } from '@/captions/pages';
import { middleOf } from '@/captions/spans';
import type { Playback } from '@/hooks/usePlayback';
import type { CaptionSession } from '@/services/projects';
import { createStore } from '@/utils/store';

/** The caption and word that the tools work on. */
export interface Selection {
  segment: Segment;
  word: Word;
}

function selectionAt({ segments, wordsPerCaption }: Captions, timeMs: number): Selection | null {
  const index = firstEndingAfter(segments, timeMs);
  // A page of words outstays its caption through a short gap.
  const near = segments.slice(Math.max(0, index - 1), index + 1);
  const showing = wordsPerCaption ? pagesOf(near, wordsPerCaption) : near;
  const shown = showing[firstEndingAfter(showing, timeMs)];
  const segment = shown && shown.startMs <= timeMs && near.find(({ id }) => id === shown.id);
  if (!segment) return null;
  return { segment, word: segment.words[firstEndingAfter(segment.words, timeMs)] ?? segment.words.at(-1)! };
}

function findAgain({ segments }: Captions, held: Selection): Selection | null {
  const segment = segments.find(({ id }) => id === held.segment.id);
  const word = segment?.words.find(({ id }) => id === held.word.id);
  return segment && word ? { segment, word } : null;
}

const LOOK_EVERY_MS = 100;

/** The selection is what lies under the playhead, so a tool never changes a caption that is not on show. */
export function createSelection(session: CaptionSession, playback: Playback, durationMs: number) {
  const captions = () => session.get().captions;
  const atPlayhead = () =>
    selectionAt(captions(), (playback.playing.get() ? playback.timeMs : playback.restingMs).get());
  const selection = createStore(atPlayhead());
  let holding = false;

  function refresh() {
    const held = selection.get();
    const next = (holding && held && findAgain(captions(), held)) || atPlayhead();
    const same = next?.segment === held?.segment && (playback.playing.get() || next?.word === held?.word);
    if (!same) selection.set(next);
  }

  /** Stops the video, and gives what is then on show. */
  function settle(): Selection | null {
    playback.pause();
    refresh();
    return selection.get();
  }

  function goTo(word: Word | undefined) {
    if (!word) return;
    playback.pause();
    playback.seek(Math.floor(middleOf(word)));
    refresh();
  }

  function neighbour(direction: -1 | 1): Segment | undefined {
    const { segments } = captions();
    const held = settle()?.segment;
    if (held) return segments[segments.indexOf(held) + direction];
    return segments[firstEndingAfter(segments, playback.restingMs.get()) + Math.min(0, direction)];
  }

  return {
    get: selection.get,
    subscribe: selection.subscribe,
    settle,
    goTo,
    stepCaption: (direction: -1 | 1) => goTo(neighbour(direction)?.words[0]),

    stepWord: (direction: -1 | 1) => {
      const held = settle();
      const within = held?.segment.words[held.segment.words.indexOf(held.word) + direction];
      goTo(within ?? neighbour(direction)?.words.at(direction > 0 ? 0 : -1));
    },

    /** Keeps a word selected while its times are changed. On release the playhead goes to it, if it has left. */
    hold: () => {
      const selected = settle();
      holding = true;
      const release = () => {
        const word = selection.get()?.word;
        holding = false;
        if (atPlayhead()?.word !== word) goTo(word);
      };
      return { selected, release };
    },

    /** Keeps the selection true while the screen is open. During playback it moves a caption at a time. */
    follow: () => {
      let timer: ReturnType<typeof setInterval> | undefined;
      const stops = [
        session.subscribe(refresh),
        playback.restingMs.subscribe(refresh),
        playback.playing.subscribe(() => {
          clearInterval(timer);
          if (playback.playing.get()) timer = setInterval(refresh, LOOK_EVERY_MS);
          refresh();
        }),
        () => clearInterval(timer),
      ];
      // Open on a caption, so that the first style tapped has something to show on.
      const kept = keptRanges(captions().cuts, durationMs);
      const shows = (word: Word | undefined) => word !== undefined && !isCut(kept, word);
      if (!shows(selection.get()?.word))
        goTo(
          captions()
            .segments.find(({ words }) => words.some(shows))
            ?.words.find(shows),
        );
      return () => stops.forEach((stop) => stop());
    },
  };
}
