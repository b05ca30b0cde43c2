import { moveWordEdge, shiftAll, splitSegment } from '@/captions/edits';
import { textOf } from '@/captions/model';
import { captionsOf } from '@/captions/testing/captions';
import { createStore } from '@/utils/store';
import { createSelection } from './selection';

const VIDEO_MS = 5000;

function open(more = {}) {
  const captions = captionsOf(
    [
      ['අද', 0, 500],
      ['අපි', 500, 1000],
    ],
    [
      ['go', 1100, 1600],
      ['home', 1600, 2000],
    ],
  );
  const session = createStore({ captions: { ...captions, ...more } });
  const [timeMs, restingMs, playing] = [createStore(0), createStore(0), createStore(false)];
  const seek = (ms) => [timeMs, restingMs].forEach((store) => store.set(ms));
  const pause = () => {
    playing.set(false);
    seek(timeMs.get());
  };
  const playback = { timeMs, restingMs, playing, seek, pause };
  const selection = createSelection(session, playback, VIDEO_MS);
  selection.follow();
  const edit = (change) => session.set({ captions: change(session.get().captions) });
  const shown = () => selection.get() && textOf(selection.get().segment);
  return { playback, selection, edit, shown, first: captions.segments[0] };
}

test('it opens on the first word that is not cut', () => {
  const { selection } = open({ cuts: [{ id: 'a', reason: 'trimStart', startMs: 0, endMs: 1600 }] });
  expect(selection.get().word.text).toBe('home');
});

test('after a split, the half on show is selected', () => {
  const { playback, edit, shown, first } = open();
  playback.seek(700);
  edit((captions) => splitSegment(captions, first.id, 1));
  expect(shown()).toBe('අපි');
});

test('after shifting all, the caption that came under the playhead is selected', () => {
  const { playback, edit, shown } = open();
  playback.seek(1150);
  edit((captions) => shiftAll(captions, 100, VIDEO_MS));
  expect(shown()).toBeNull();
  edit((captions) => shiftAll(captions, 100, VIDEO_MS));
  expect(shown()).toBe('අද අපි');
});

test('the selection keeps up with playback, and a tool stops the video on what it changes', () => {
  jest.useFakeTimers();
  const { playback, selection, shown } = open();
  playback.playing.set(true);
  playback.timeMs.set(1200);
  jest.advanceTimersByTime(100);
  expect(shown()).toBe('go home');
  playback.timeMs.set(1700);
  expect(selection.settle().word.text).toBe('home');
  expect(playback.playing.get()).toBe(false);
  jest.useRealTimers();
});

test('a word that is dragged from under the playhead stays selected, and the playhead follows it', () => {
  const { playback, selection, edit } = open();
  playback.seek(1150);
  const { selected, release } = selection.hold();
  edit((captions) => moveWordEdge(captions, selected.segment.id, selected.word.id, 'start', 1400, VIDEO_MS));
  expect([selection.get().word.text, playback.timeMs.get()]).toEqual(['go', 1150]);
  release();
  expect([selection.get().word.text, playback.timeMs.get()]).toEqual(['go', 1500]);
});

test('a page of words that stays up through a gap is still selected', () => {
  const { playback, shown } = open({ wordsPerCaption: 2 });
  playback.seek(1050);
  expect(shown()).toBe('අද අපි');
});
