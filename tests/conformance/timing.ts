import assert from 'node:assert/strict';
import { decodeFrames, inkOf, inspect } from '../support/frames';
import { ffmpeg, makeFile, makeVideo } from '../support/videos';
import { assertAtMost, assertNear } from './asserts';
import { cutsOf, documentOf } from './documents';
import { countingVideo, FRAME, H264, lavfi, numberedFrames, rumble } from './footage';
import { keptOf, syncErrors, unevenCuts } from './sync';

const staysInSync = (timing) => async (engine) => {
  const source = countingVideo({ seconds: 12, timing });
  const { durationMs } = await engine.probe(source.path);
  const cuts = [
    [0, 130],
    ...unevenCuts(30, durationMs).filter(([ms]) => ms < 5000 || ms > 8000),
    [5100, 7900],
  ].sort(([a], [b]) => a - b);
  const kept = keptOf(cuts, durationMs);
  const { path } = await engine.burn(source.path, { captions: documentOf([], { cuts: cutsOf(cuts) }) });
  const { soundMs, pictureMs, longestFrameMs } = syncErrors(source, path, kept);
  assertAtMost(soundMs, 1, 'the sound’s error');
  assertAtMost(pictureMs, 18, 'the picture’s error');
  assertAtMost(longestFrameMs, 70, 'the longest frame');
  const { outputMs, startMs, endMs } = kept.at(-1);
  const { video, audio } = inspect(path);
  for (const { duration } of [video, audio])
    assertNear(duration * 1000, outputMs + endMs - startMs, 45, 'the length');
};

/** Asserts that a flat picture shows ink throughout the spans, to within a frame, and at no other time. */
function assertInkDuring(path, spans) {
  const frames = decodeFrames(path);
  const hasInk = (timeMs) =>
    inkOf(frames.findLast((frame) => frame.timeMs <= timeMs) ?? frames[0]).count > 20;
  for (const [startMs, endMs] of spans) {
    const found = [startMs - 40, startMs + 40, endMs - 40, endMs + 40].map(hasInk);
    assert.deepEqual(found, [false, true, true, false], `around the caption at ${startMs} ms`);
  }
}

const pictureDigest = (path) => ffmpeg(['-i', `file:${path}`, '-an', '-f', 'md5', '-']).toString();

const SPOKEN = [1000, 5000, 9000, 13_000, 17_000].map((ms) => [['word', ms, ms + 900]]);

export const TIMING_CASES = {
  'sound stays with its picture across cuts, at 29.97 frames a second': staysInSync('null'),
  'sound stays with its picture across cuts, at a variable rate': staysInSync("setpts='PTS+mod(N*N,7)*311'"),

  'captions follow the cuts, and cut words do not show': async (engine) => {
    const captions = documentOf([[['gone', 300, 1200]], [['ලංකා', 2000, 3000]]], {
      cuts: cutsOf([[200, 1500]]),
    });
    const { path } = await engine.burn(makeVideo({ ...FRAME, seconds: 3.5 }), { captions });
    assertInkDuring(path, [[700, 1700]]);
    assert.equal(inkOf(decodeFrames(path, { indexes: [10] })[0]).count, 0);
  },

  'captions come on time over a held frame, and after the picture has stopped': async (engine) => {
    const source = makeFile('still.mp4', [
      ...[...lavfi('color=0x305070:size=320x180:rate=30:duration=3.2'), ...rumble(6)],
      ...['-vf', "select='lt(t,0.1)+gt(t,3)'", '-fps_mode', 'passthrough', ...H264, '-c:a', 'aac'],
    ]);
    const spans = [
      [517, 1403],
      [1810, 2720],
      [4100, 5333],
    ];
    const captions = documentOf(spans.map((span) => [['ශ්‍රී', ...span]]));
    const { path } = await engine.burn(source, { captions });
    assertInkDuring(path, spans);
    assertNear(inspect(path).video.duration * 1000, 6000, 45, 'the picture’s length');
  },

  'a second export encodes only what changed, and equals a fresh one': async (engine) => {
    const { path: source } = countingVideo({ seconds: 20, frameRate: 15 });
    const first = await engine.burn(source, { captions: documentOf(SPOKEN), cache: 'again' });
    assert.ok(first.stored >= 3, `${first.stored} pieces`);

    const corrected = documentOf(SPOKEN.with(0, [['ward', 1000, 1900]]));
    assert.equal((await engine.burn(source, { captions: corrected, cache: 'again' })).stored, 1);

    // An early cut moves every later piece. Only its own piece and the sound are new.
    const captions = { ...corrected, cuts: cutsOf([[210, 777]]) };
    const cut = await engine.burn(source, { captions, cache: 'again' });
    assert.deepEqual([cut.stored, cut.held], [2, first.stored + 1]);
    const fresh = await engine.burn(source, { captions });
    assert.deepEqual(numberedFrames(cut.path), numberedFrames(fresh.path));
    assert.equal(pictureDigest(cut.path), pictureDigest(fresh.path));
  },

  'an export that was stopped goes on from its finished pieces': async (engine) => {
    const source = countingVideo({ seconds: 20, frameRate: 15 });
    const job = { captions: documentOf(SPOKEN), cache: 'stopped' };
    await assert.rejects(engine.burn(source.path, { ...job, stopAfterStoring: 1 }));
    const { path, stored, held } = await engine.burn(source.path, job);
    assert.ok(stored < held, `${stored} of ${held} pieces were encoded again`);
    const numbers = (frames) => frames.map(({ number }) => number);
    assert.deepEqual(numbers(numberedFrames(path)), numbers(source.frames));
  },

  'cutting everything is refused': async (engine) => {
    const captions = documentOf([], { cuts: cutsOf([[0, 5000]]) });
    await assert.rejects(engine.burn(makeVideo({ ...FRAME, seconds: 0.5 }), { captions }), /nothingKept/);
  },
};
