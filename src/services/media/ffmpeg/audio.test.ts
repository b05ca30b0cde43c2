import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inspect } from '../../../../tests/support/frames';
import { makeFile, makeVideo, scratchFolder } from '../../../../tests/support/videos';
import { desktopMedia, localFile } from '../../../../tools/ffmpeg/desktopMedia';
import { burn, soundDigest } from './testing/burns';

/** A 50 ms beep half a second into every second. */
const BEEPS = "aevalsrc='0.5*sin(2000*PI*t)*between(mod(t,1),0.5,0.55)'";

const beeping = (name, { rate = 44_100, filter = 'anull', args = [] } = {}) =>
  makeFile(name, [
    ...['-f', 'lavfi', '-i', 'color=gray:size=64x64:rate=10:duration=5'],
    ...['-f', 'lavfi', '-i', `${BEEPS}:sample_rate=${rate}:duration=5`, '-af', filter],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '12', '-c:a', 'aac', ...args],
  ]);

const read = (path, startMs, endMs) => desktopMedia.decodeAudio(localFile(path), { startMs, endMs });

/** When each beep starts, to the nearest 5 ms. */
async function beepsIn(path, startMs = 0, endMs = 5000) {
  const starts = [];
  let lastLoud = -Infinity;
  (await read(path, startMs, endMs)).forEach((sample, index) => {
    if (Math.abs(sample) < 3000) return;
    if (index - lastLoud > 1600) starts.push(Math.round((startMs + index / 16) / 5) * 5);
    lastLoud = index;
  });
  return starts;
}

const ALL = [500, 1500, 2500, 3500, 4500];
const WITH_GAP = "aselect='not(between(t,1,3))'";

const SOURCES = {
  AAC: [() => beeping('a.mp4'), ALL],
  PCM: [() => beeping('a.mov', { args: ['-c:a', 'pcm_s24le'] }), ALL],
  '5.1': [() => beeping('a.mp4', { rate: 48_000, args: ['-ac', '6', '-c:a', 'alac'] }), ALL],
  'telephone sound': [() => beeping('a.mov', { rate: 8000, args: ['-c:a', 'pcm_mulaw'] }), ALL],
  'a late start': [() => beeping('a.mp4', { filter: 'atrim=start=2' }), ALL.slice(2)],
  'a gap in AAC': [() => beeping('a.mp4', { filter: WITH_GAP }), [500, 3500, 4500]],
  'a gap in PCM': [
    () => beeping('a.mkv', { filter: WITH_GAP, args: ['-c:a', 'pcm_s16le'] }),
    [500, 3500, 4500],
  ],
  'a file that starts at 10 s': [
    () => beeping('a.mkv', { args: ['-c:a', 'flac', '-output_ts_offset', '10'] }),
    ALL,
  ],
  'an edit list': [
    () => makeFile('cut.mp4', ['-ss', '0.3', '-i', beeping('a.mp4'), '-c', 'copy']),
    ALL.map((ms) => ms - 300),
  ],
};

test.each(Object.keys(SOURCES))('sound stays in sync, read in windows and exported: %s', async (name) => {
  const [make, beeps] = SOURCES[name];
  const source = make();
  expect([...(await beepsIn(source, 0, 2730)), ...(await beepsIn(source, 2730, 5000))]).toEqual(beeps);
  const { path } = await burn(source);
  expect(inspect(path).audio.codec_name).toBe('aac');
  expect(await beepsIn(path)).toEqual(beeps);
});

test('AAC is copied, not encoded again', async () => {
  const source = beeping('a.mp4');
  expect(soundDigest((await burn(source)).path)).toBe(soundDigest(source));
});

test('windows join into the same samples as one reading', async () => {
  const path = makeFile('noise.flac', ['-f', 'lavfi', '-i', 'anoisesrc=seed=1:sample_rate=44100:duration=6']);
  const whole = await read(path, 0, 6000);
  for (const [startMs, endMs] of [
    [0, 1],
    [999, 2251],
    [2251, 4003],
    [5990, 6000],
  ]) {
    expect(await read(path, startMs, endMs)).toEqual(whole.slice(startMs * 16, endMs * 16));
  }
});

test('a span is silent outside the sound, and always its exact length', async () => {
  const path = makeVideo({ width: 64, height: 64, seconds: 1 });
  const samples = await read(path, -500, 2000);
  const isSilent = (part) => part.every((sample) => sample === 0);
  expect(samples).toHaveLength(40_000);
  expect([samples.slice(0, 8000), samples.slice(8000, 8100), samples.slice(25_000)].map(isSilent)).toEqual([
    true,
    false,
    true,
  ]);
  expect(await read(path, 60_000, 60_100)).toEqual(new Int16Array(1600));
  expect(await read(makeVideo({ width: 64, height: 64, audio: false }), 0, 100)).toEqual(
    new Int16Array(1600),
  );
});

test('a tone above 8 kHz does not fold into speech', async () => {
  const path = makeFile('high.wav', ['-f', 'lavfi', '-i', 'sine=12000:sample_rate=48000:duration=1']);
  expect(Math.max(...(await read(path, 200, 800)))).toBeLessThan(10);
});

test('speech for upload is small, mono 16 kHz, and starts on time', async () => {
  const samples = (await read(beeping('a.mp4'), 0, 5000)).subarray(16_000);
  const { bytes, mimeType } = await desktopMedia.encodeSpeech(samples);
  const path = join(scratchFolder(), 'speech.m4a');
  writeFileSync(path, bytes);
  expect(mimeType).toBe('audio/m4a');
  expect(bytes.length).toBeLessThan(samples.byteLength / 4);
  expect(inspect(path).streams).toMatchObject([{ codec_name: 'aac', channels: 1, sample_rate: '16000' }]);
  expect(await beepsIn(path)).toEqual(ALL.slice(0, 4));
});
