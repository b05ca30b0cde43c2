import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { inspect } from '../support/frames';
import { ffmpeg, makeFile } from '../support/videos';
import { assertAtMost, assertNear } from './asserts';
import { cutsOf, documentOf } from './documents';
import { H264, lavfi, RATE, samplesOf, spliced, strengthOf } from './footage';

const picture = (seconds) => lavfi(`color=gray:size=64x64:rate=10:duration=${seconds}`);
const wave = (expression, seconds, rate = RATE) => lavfi(`aevalsrc='${expression}':s=${rate}:d=${seconds}`);
const tone = (hertz) => `0.25*sin(2*PI*${hertz}*t)`;
const AAC = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '160k'];
const videoOf = (expression, seconds) =>
  makeFile('video.mp4', [...picture(seconds), ...wave(expression, seconds), ...H264, ...AAC]);

const packetDigest = (path) =>
  ffmpeg(['-i', `file:${path}`, '-map', '0:a:0', '-c', 'copy', '-f', 'md5', '-']).toString();

export function loudnessOf(path) {
  const { stderr } = spawnSync('ffmpeg', [
    '-i',
    `file:${path}`,
    '-vn',
    '-af',
    'ebur128=peak=true',
    '-f',
    'null',
    '-',
  ]);
  const [lufs, peakDb] = [/I: +(\S+) LUFS\s+Threshold/, /Peak: +(\S+) dBFS/].map((it) =>
    Number(it.exec(stderr)[1]),
  );
  return { lufs, peakDb };
}

/** Whether each pitch is heard in the second that starts at a time. */
const pitchesIn = (samples, rate, fromSeconds, pitches) =>
  pitches.map(
    (hertz) => strengthOf(samples.slice(fromSeconds * rate, (fromSeconds + 1) * rate), hertz, rate) > 0.08,
  );

const heardBy = async (engine, path, seconds, track) =>
  Float32Array.from(
    await engine.decodeAudio(path, { startMs: 0, endMs: seconds * 1000 }, track),
    (it) => it / 32_768,
  );

const survivesChange = (later) => async (engine) => {
  const part = (atSeconds, sound) => ({ atSeconds, args: [...picture(1.5), ...sound, ...H264, ...AAC] });
  const source = spliced('changing.ts', [part(0, wave(`${tone(300)}|${tone(300)}`, 1.45)), part(1.5, later)]);
  const { path } = await engine.burn(source, { captions: documentOf([]) });
  for (const [samples, rate] of [
    [await heardBy(engine, source, 3), 16_000],
    [samplesOf(path), RATE],
  ]) {
    const found = [0.2, 1.7].map((seconds) => pitchesIn(samples, rate, seconds, [300, 700]));
    assert.deepEqual(found, [
      [true, false],
      [false, true],
    ]);
  }
};

export const SOUND_CASES = {
  'untouched sound is copied': async (engine) => {
    const source = videoOf(tone(440), 1);
    const { path } = await engine.burn(source, { captions: documentOf([]) });
    assert.equal(packetDigest(path), packetDigest(source));
  },

  'a join makes no click': async (engine) => {
    // Each cut goes from a crest of the wave to a trough.
    const cuts = cutsOf([
      [505, 715],
      [1205, 1335],
    ]);
    const samples = samplesOf(
      (await engine.burn(videoOf(tone(50), 2), { captions: documentOf([], { cuts }) })).path,
    );
    const steps = samples.subarray(4800, 72_000).map((sample, at) => Math.abs(sample - samples[4799 + at]));
    assertAtMost(
      steps.reduce((most, step) => Math.max(most, step)),
      0.01,
      'the largest step',
    );
  },

  'sound is evened out to −14 LUFS with peaks under −1 dB, from quiet and from loud': async (engine) => {
    const syllables = `(${tone(220)}+${tone(1870)})*pow(abs(sin(7*t)),3)*(1+3*lt(mod(t,1.3),0.02))`;
    for (const gain of [0.03, 1.4]) {
      const captions = documentOf([], { sound: { level: true } });
      const { lufs, peakDb } = loudnessOf(
        (await engine.burn(videoOf(`${gain}*${syllables}`, 4), { captions })).path,
      );
      assertNear(lufs, -14, 0.6, 'the loudness');
      assertAtMost(peakDb, -1, 'the true peak');
    }
  },

  'all sound tracks are heard and kept, unless one is chosen': async (engine) => {
    const source = makeFile('tracks.mkv', [
      ...[...picture(1.5), ...wave(tone(300), 1.5), ...wave(tone(700), 1.5, 44_100)],
      ...['-map', '0', '-map', '1', '-map', '2', ...H264, ...AAC],
    ]);
    assert.equal((await engine.probe(source)).soundTracks, 2);
    for (const track of [undefined, 1]) {
      const { path } = await engine.burn(source, { captions: documentOf([], { sound: { track } }) });
      const wanted = [track === undefined, true];
      assert.equal(inspect(path).streams.length, 2);
      assert.deepEqual(pitchesIn(samplesOf(path), RATE, 0.2, [300, 700]), wanted);
      assert.deepEqual(pitchesIn(await heardBy(engine, source, 1.5, track), 16_000, 0.2, [300, 700]), wanted);
    }
  },

  'speech is heard where left and right oppose each other': async (engine) => {
    const samples = await heardBy(engine, videoOf(`${tone(300)}|-${tone(300)}`, 1.5), 1.5);
    assert.deepEqual(pitchesIn(samples, 16_000, 0.2, [300]), [true]);
  },

  'sound whose channels change midway is heard and kept': survivesChange(wave(tone(700), 1.45)),
  'sound whose rate changes midway is heard and kept': survivesChange(
    wave(`${tone(700)}|${tone(700)}`, 1.45, 32_000),
  ),
};
