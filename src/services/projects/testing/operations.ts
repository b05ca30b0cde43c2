import { addTitle, changeTitle, emphasise, newTitle, setLogo } from '@/captions/branding';
import { addCuts, applyCuts, clipOf, restoreCuts, restoreSpan, setTrim, trimOf } from '@/captions/cuts';
import * as edit from '@/captions/edits';
import { changeLook, moveCaptions } from '@/captions/edits/look';
import { setCropCentre, setRatio, setSound } from '@/captions/edits/shape';
import { dismissGap, openGaps, restoreDropped } from '@/captions/gaps';
import { followCut } from '@/captions/recut';
import { STYLE_PRESETS } from '@/captions/styles/presets';
import { withoutPro } from '@/captions/styles/pro';
import { inSourceTime, readSubtitles, withSubtitles, writeSubtitles } from '@/captions/subtitles';
import { wordsOf } from '@/captions/testing/captions';
import { importTrack, removeTrack, showTrack } from '@/captions/tracks';
import { translated } from '@/captions/tracks/testing/translated';
import { withTranscript } from '@/captions/transcript';
import { kitOfStyle, withKit } from '../../kits/model';
import { withEarlier } from '../earlierCaptions';

export const VIDEO = { width: 1920, height: 1080, frameRate: 30, hasAudio: true };
const LOGO = { imageId: 'a1.png', aspect: 1, corner: 'topLeft', size: 0.2, opacity: 1 };
const oneOf = (list, { n }) => list[n % list.length];
const styleOf = (o) => oneOf(STYLE_PRESETS, o);
const translate = (captions, id) => translated(captions, id, (source, n) => `line ${n} of ${source.length}.`);

/** The captions with every part of a document set. */
export function withEveryPart(captions, durationMs) {
  const [{ id, words }] = captions.segments;
  const gap = { startMs: durationMs - 1900, endMs: durationMs - 600 };
  return [
    (c) => ({ ...c, wordsPerCaption: 3, gaps: [{ ...gap, dropped: [{ ...gap, text: 'හරි' }] }] }),
    (c) => ({ ...c, backdrop: { color: '#000000', photos: [{ imageId: 'b2.jpg', aspect: 1, startMs: 0 }] } }),
    (c) => edit.shiftAll(c, 20, durationMs),
    (c) => addCuts(c, [{ startMs: 1500, endMs: 2000, reason: 'words' }], durationMs),
    (c) => setCropCentre(setRatio(c, VIDEO, '9:16'), id, { x: 0.2, y: 0.5 }, durationMs),
    (c) => setSound(c, { level: true, track: 1 }),
    (c) => setLogo(addTitle(c, newTitle({ text: 'Sale' }, durationMs)), LOGO),
    (c) => emphasise(c, id, words[0].id, { large: true }),
    (c) => showTrack(translate(c, 'en'), { second: 'en' }),
  ].reduce((held, step) => step(held), captions);
}

/** A file of the cut version, or of the source, read back. */
function fileOf(captions, { n, durationMs }) {
  const shown = n % 2 ? applyCuts(captions, durationMs) : captions;
  const text = writeSubtitles({ ...shown, show: undefined }, 'srt');
  const file = readSubtitles(Buffer.from(text), { durationMs, look: captions.look });
  return inSourceTime(file, captions, durationMs);
}

/** A new cut of the same length, which lacks the span and ends with something new. */
function recut(captions, { span, durationMs }) {
  const shiftMs = span.startMs - span.endMs;
  const pieces = [
    { startMs: 0, endMs: span.startMs, shiftMs: 0 },
    { startMs: span.endMs, endMs: durationMs, shiftMs },
  ].filter(({ startMs, endMs }) => endMs > startMs);
  const added = [{ startMs: durationMs + shiftMs, endMs: durationMs }];
  return followCut(captions, { pieces, added }, durationMs);
}

function transcribeAgain(captions, { first, durationMs }) {
  const trim = trimOf(captions, durationMs);
  const words = wordsOf(first).filter((word) => word.startMs >= trim.startMs && word.endMs <= trim.endMs);
  return withTranscript(captions, { words }, trim, durationMs);
}

const onGap = (how) => (c) => (openGaps(c)[0] ? how(c, openGaps(c)[0]) : c);

/** Each operation on a document: the parts that it may change, and how to run it with the choices `o`. */
export const OPERATIONS = {
  type: ['segments', (c, o) => edit.setSegmentText(c, o.segment.id, o.text, o.durationMs)],
  split: ['segments', (c, o) => edit.splitSegment(c, o.segment.id, o.at)],
  merge: ['segments', (c, o) => edit.mergeWithNext(c, o.segment.id)],
  remove: ['segments', (c, o) => edit.deleteSegment(c, o.segment.id)],
  add: [
    'segments',
    (c, o) =>
      edit.addSegment(
        c,
        edit.spanForNewSegment(c, o.word.endMs, o.durationMs) ?? o.span,
        o.text,
        o.durationMs,
      ),
  ],
  move: [
    'segments',
    (c, o) => edit.moveWord(c, o.segment.id, o.word.id, o.word.startMs + o.ms, o.durationMs),
  ],
  replace: ['segments', (c, o) => edit.replaceAll(c, { text: o.word.text, wholeWords: true }, o.text)],
  rebuild: ['segments', (c, o) => edit.rebuildLines(c, o.durationMs)],
  passage: ['segments', (c, o) => edit.replaceSpan(c, o.span, [{ ...o.span, text: o.text }])],
  emphasise: ['segments', (c, o) => emphasise(c, o.segment.id, o.word.id, { emoji: '🔥' })],
  shift: ['segments tracks shift', (c, o) => edit.shiftAll(c, o.ms, o.durationMs)],
  dismissGap: ['gaps', onGap(dismissGap)],
  restoreDropped: ['segments gaps', onGap(restoreDropped)],
  cut: ['cuts', (c, o) => addCuts(c, [{ ...o.span, reason: oneOf(['words', 'filler'], o) }], o.durationMs)],
  trim: ['cuts', (c, o) => setTrim(c, { startMs: o.span.startMs, endMs: o.durationMs - 300 }, o.durationMs)],
  restore: ['cuts', (c, o) => restoreSpan(c, o.span)],
  restoreAll: ['cuts', (c) => restoreCuts(c, () => true)],
  ratio: ['shape look wordsPerCaption', (c, o) => setRatio(c, VIDEO, oneOf([null, '1:1', '9:16'], o))],
  crop: ['shape', (c, o) => setCropCentre(c, o.segment.id, { x: (o.n % 10) / 10, y: 0.5 }, o.durationMs)],
  sound: ['sound', (c, o) => setSound(c, { level: false, track: oneOf([0, undefined], o) })],
  title: [
    'titles',
    (c, o) => changeTitle(c, c.titles[0]?.id, oneOf([o.span, { endMs: o.span.endMs }, { scale: 2 }], o)),
  ],
  style: ['look segments', (c, o) => changeLook(c, o.at ? null : o.segment.id, 'style', () => styleOf(o))],
  place: ['look segments', (c, o) => moveCaptions(c, o.at ? null : o.segment.id, { x: 0, y: -0.1 })],
  withoutPro: ['look segments', withoutPro],
  kit: ['look segments titles', (c, o) => withKit(c, kitOfStyle(styleOf(o)), VIDEO)],
  translate: ['tracks', (c, o) => translate(c, oneOf(['en', 'ta'], o))],
  importTrack: ['tracks', (c, o) => importTrack(c, [{ ...o.span, text: 'வணக்கம்' }]).captions],
  removeTrack: ['tracks show', (c) => removeTrack(c, 'en')],
  show: ['show', (c, o) => showTrack(c, { main: oneOf(['spoken', 'singlish', 'en', 'ta'], o) })],
  transcribe: ['segments gaps shift', transcribeAgain],
  import: ['segments gaps shift tracks show', (c, o) => withSubtitles(c, fileOf(c, o))],
  earlier: ['segments gaps shift tracks show', (c, o) => withEarlier(c, o.first, o.durationMs)],
  clip: ['segments gaps cuts titles tracks', (c, o) => clipOf(c, o.span, o.durationMs)],
  recut: ['segments gaps cuts titles tracks shape backdrop sound', recut],
};
