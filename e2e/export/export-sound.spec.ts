import { statSync } from 'node:fs';
import { inspect } from '../../tests/support/frames';
import { ffmpeg, makeFile } from '../../tests/support/videos';
import { expect } from '../support/app';
import { A_CAPTION, expectSoundExport, soundOf, test } from '../support/media';

const BEEPS = '0.5*sin(2*PI*1000*t)*between(mod(t,1),0.5,0.6)';
const EVERY_SECOND = [500, 1500, 2500, 3500];

/** Four seconds of video that beep at each half second. */
const beeping = (name, args, { signal = BEEPS, rate = 48_000 } = {}) =>
  makeFile(name, [
    ...['-f', 'lavfi', '-i', 'testsrc2=size=96x96:duration=4'],
    ...['-f', 'lavfi', '-i', `aevalsrc='${signal}':sample_rate=${rate}:duration=4`],
    ...`-pix_fmt yuv420p -c:v libx264 -preset ultrafast ${args}`.split(' '),
  ]);

function expectBeepsAt(samples, expectedMs, { offsetMs = 0, withinMs = 2 } = {}) {
  const heard = [];
  let lastLoud = -Infinity;
  samples.forEach((value, at) => {
    if (Math.abs(value) < 2000) return;
    if (at - lastLoud > 800) heard.push(offsetMs + at / 16);
    lastLoud = at;
  });
  expect(heard).toEqual(expectedMs.map((ms) => expect.closeTo(ms, -Math.log10(2 * withinMs))));
}

const SOUNDS = {
  AAC: [() => beeping('a.mp4', '-c:a aac', { rate: 44_100 }), EVERY_SECOND],
  'AAC with a gap': [
    () => beeping('a.mp4', "-af aselect='not(between(t,1.8,3.2))' -c:a aac"),
    [500, 1500, 3500],
  ],
  'AAC that starts late': [() => beeping('a.mp4', "-af aselect='gt(t,1)' -c:a aac"), [1500, 2500, 3500]],
  'AAC cut by an edit list': [
    () => makeFile('cut.mp4', ['-ss', '1.2', '-i', beeping('a.mp4', '-c:a aac'), '-c', 'copy']),
    [300, 1300, 2300],
  ],
  '5.1 with speech in the centre': [
    () => beeping('a.mp4', '-c:a aac', { signal: `0|0|${BEEPS}|0|0|0` }),
    EVERY_SECOND,
  ],
  '24-bit PCM at 96 kHz': [() => beeping('a.mov', '-c:a pcm_s24le', { rate: 96_000 }), EVERY_SECOND],
  Opus: [() => beeping('a.mp4', '-c:a libopus'), EVERY_SECOND],
  MP3: [() => beeping('a.mp4', '-c:a libmp3lame'), EVERY_SECOND],
  'FLAC in Matroska': [() => beeping('a.mkv', '-c:a flac'), EVERY_SECOND],
};
for (const [name, [make, beeps]] of Object.entries(SOUNDS)) {
  test(`${name} is on time when read and when exported`, async ({ media }) => {
    const source = make();
    const whole = await media.decodeAudio(source, { startMs: 0, endMs: 5000 });
    expect(whole).toHaveLength(80_000);
    expectBeepsAt(whole, beeps);
    const late = beeps.filter((ms) => ms > 2250);
    expectBeepsAt(await media.decodeAudio(source, { startMs: 2250, endMs: 4000 }), late, { offsetMs: 2250 });

    const { path } = await media.burnIn(source);
    expectSoundExport(path, source, [96, 96]);
    expectBeepsAt(soundOf(path), beeps);
  });
}

const SOUND_ONLY = {
  'an MP3 with cover art': ['a.mp3', '-map 1:a -map 0 -c:v mjpeg -disposition:v attached_pic'],
  'an M4A': ['a.m4a', '-vn'],
  'a WAV': ['a.wav', '-vn -ar 24000'],
  "WhatsApp's Opus note": ['a.opus', '-vn -ar 16000 -application voip -frame_duration 60'],
  "MediaRecorder's WebM, which states no length": ['a.webm', '-vn -c:a libopus -live 1'],
  "Safari's fragmented MP4": ['a.mp4', '-vn -movflags frag_keyframe+delay_moov -frag_duration 1000000'],
};
for (const [name, [file, args]] of Object.entries(SOUND_ONLY)) {
  test(`${name} is read, and exported as a portrait video`, async ({ media }) => {
    const video = beeping('a.mov', '-c:a pcm_s16le');
    const picture = ['-f', 'lavfi', '-i', 'color=size=16x16:duration=0.04'];
    const source = makeFile(file, [...picture, '-i', video, ...args.split(' ')]);
    const { soundOnly, durationMs } = await media.probe(source);
    expect([soundOnly, Math.round(durationMs / 200)]).toEqual([true, 20]);
    expectBeepsAt(await media.decodeAudio(source, { startMs: 0, endMs: 4000 }), EVERY_SECOND, {
      withinMs: 8,
    });
    const { path } = await media.burnIn(source, A_CAPTION, { shrink: { shortSide: 90, bitsPerSecond: 1e5 } });
    expect(inspect(path).video).toMatchObject({ width: 90, height: 160 });
    expectBeepsAt(soundOf(path), EVERY_SECOND, { withinMs: 8 });
  });
}

test('AAC is copied byte for byte, unless a smaller export needs the room', async ({ media }) => {
  const source = beeping('a.mp4', '-c:a aac -b:a 256k', { signal: 'random(0)-0.5|random(1)-0.5' });
  const packets = (path) => ffmpeg(['-i', path, ...'-map 0:a -c copy -f md5 -'.split(' ')]).toString();
  expect(packets((await media.burnIn(source)).path)).toBe(packets(source));
  const small = await media.burnIn(source, A_CAPTION, { shrink: { shortSide: 480, bitsPerSecond: 800_000 } });
  expect(Number(inspect(small.path).audio.bit_rate)).toBeLessThan(140_000);
});

test('a note above 8 kHz does not fold into the speech band', async ({ media }) => {
  const source = beeping('a.mov', '-c:a pcm_s16le', { signal: '0.9*sin(2*PI*12000*t)' });
  const samples = await media.decodeAudio(source, { startMs: 1000, endMs: 2000 });
  expect(Math.max(...samples.map(Math.abs))).toBeLessThan(10);
});

test('a video without sound reads as silence', async ({ media }) => {
  const source = beeping('a.mp4', '-an');
  expect(await media.probe(source)).toMatchObject({ hasAudio: false });
  expect(await media.decodeAudio(source, { startMs: 0, endMs: 10 })).toEqual(new Int16Array(160));
});

test('speech is compressed to mono Opus that keeps its timing', async ({ media }) => {
  const { path, mimeType } = await media.encodeSpeech(beeping('a.mp4', '-c:a aac'), {
    startMs: 0,
    endMs: 4000,
  });
  expect(mimeType).toBe('audio/ogg');
  expect(inspect(path).audio).toMatchObject({ codec_name: 'opus', channels: 1 });
  expect(statSync(path).size).toBeLessThan(20_000);
  // Chromium's Opus header understates the encoder's delay by 4 ms.
  expectBeepsAt(soundOf(path), EVERY_SECOND, { withinMs: 6 });
});
