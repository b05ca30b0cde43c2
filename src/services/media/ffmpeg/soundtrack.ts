import type { LocalFile } from '@/types/files';
import { throwIfCancelled } from '@/utils/errors';
import { type EncodedSound, fadesOf, LOUDNESS, type SoundTrack } from '../plan';
import { filterValue, inputArgs, NO_TAGS, pathOf } from './args';
import { ffmpegFile, graphArgs, withScratch } from './execute';
import type { FFmpegRunner } from './runner';
import { soundOriginSeconds, STEADY_SOUND, timedSoundFilters, withSoundInput } from './soundInput';
import type { Source } from './source';
import type { Stream } from './streams';

/** These state a sound's rate and channels anew in every packet, so they can change. */
const BROADCAST_CONTAINERS = ['mpegts', 'mpeg', 'aac'];
/** Each frame passes every filter of every cut, so a few large ones are quicker. */
const FRAME_SAMPLES = 16_384;

const NOWHERE = ['-f', 'null'];

export function soundTracksOf(
  runner: FFmpegRunner,
  source: Source,
  signal?: AbortSignal,
): Promise<SoundTrack[]> {
  async function isSteady({ index }: Stream) {
    if (!BROADCAST_CONTAINERS.includes(source.container)) return true;
    const args = [...STEADY_SOUND, ...inputArgs(source.file), '-map', `0:${index}`, ...NOWHERE];
    const decoded = await ffmpegFile(runner, 'null', {
      args,
      failure: 'media.errors.audioFailed',
      signal,
    }).catch(() => throwIfCancelled(signal));
    return decoded !== undefined;
  }
  return Promise.all(
    source.sounds.map(async (stream) => ({
      copyable: stream.codec_name === 'aac' && (await isSteady(stream)),
      sampleRate: stream.sample_rate!,
      channels: stream.channels!,
      bitsPerSecond: stream.bit_rate,
    })),
  );
}

const spanOf = ({ ranges }: EncodedSound) => ({
  startMs: ranges[0]!.startMs,
  endMs: ranges[ranges.length - 1]!.endMs,
});

/** Takes the span's sound, and leaves the kept ranges, faded and end to end. It counts samples, so nothing drifts. */
function cutFilters(sound: EncodedSound): string {
  const { ranges, sampleRate } = sound;
  const samplesIn = (ms: number) => Math.round((ms * sampleRate) / 1000);
  const origin = soundOriginSeconds(spanOf(sound)) * sampleRate;
  const parts = ranges.map((range) => {
    const start = samplesIn(range.startMs) - origin;
    const length = samplesIn(range.outputMs + range.endMs - range.startMs) - samplesIn(range.outputMs);
    return { start, length, ...fadesOf(range, sound.sourceMs) };
  });
  const edges = parts.flatMap(({ start, length }) => [start, start + length]);
  const [first, end] = [edges[0]!, edges[edges.length - 1]!];
  const whole = [
    `apad=whole_len=${end}`,
    `atrim=start_sample=${first}:end_sample=${end}`,
    `asetnsamples=n=${FRAME_SAMPLES}:p=0`,
  ].join(',');
  const faded = parts.map(({ length, inMs, outMs }) =>
    [
      'asetpts=N',
      ...(inMs ? [`afade=t=in:ns=${samplesIn(inMs)}`] : []),
      ...(outMs ? [`afade=t=out:ss=${length - samplesIn(outMs)}:ns=${samplesIn(outMs)}`] : []),
    ].join(','),
  );
  if (parts.length === 1) return `${whole},${faded[0]}`;

  const points = edges.slice(1, -1).map((edge) => edge - first);
  const outputs = parts.map((_, at) => `${at ? `[cut${at}]` : ''}[kept${at}]`).join('');
  return [
    `${whole},asegment=samples=${points.join('|')}${outputs}`,
    ...faded.map((filters, at) => `${at ? `[cut${at}]anullsink;` : ''}[kept${at}]${filters}[faded${at}]`),
    `${parts.map((_, at) => `[faded${at}]`).join('')}concat=n=${parts.length}:v=0:a=1,asettb=1/${sampleRate},asetpts=N`,
  ].join(';');
}

function soundGraph(sound: EncodedSound, streams: string[], gainDb: number): string {
  const { sampleRate, channels, ceilingDb } = sound;
  const format = `aformat=sample_fmts=fltp:channel_layouts=${channels === 1 ? 'mono' : 'stereo'}`;
  const tracks = streams.map(
    (stream, at) => `[${stream}]${timedSoundFilters(spanOf(sound), sampleRate)},${format}[track${at}]`,
  );
  const mix = streams.length > 1 ? `amix=inputs=${streams.length}:normalize=0,` : '';
  const limiter = `alimiter=limit=${ceilingDb}dB:attack=${LOUDNESS.attackMs}:release=${LOUDNESS.releaseMs}`;
  const level = ceilingDb === undefined ? '' : `,volume=${gainDb.toFixed(2)}dB,${limiter}:level=0:latency=1`;
  return `${tracks.join(';')};${streams.map((_, at) => `[track${at}]`).join('')}${mix}${cutFilters(sound)}${level}`;
}

/** Runs the sound through its graph and `ending`, and on into an output. */
function runSound(
  runner: FFmpegRunner,
  source: Source,
  {
    sound,
    gainDb,
    ending,
    output,
  }: { sound: EncodedSound; gainDb: number; ending: string; output: string[] },
  signal?: AbortSignal,
): Promise<LocalFile> {
  const tracks = sound.tracks.map((track) => source.sounds[track]!);
  return withSoundInput(runner, source, tracks, spanOf(sound), signal, (input, streams) =>
    withScratch(runner, (scratch) => {
      const graph = graphArgs(`${soundGraph(sound, streams, gainDb)},${ending}[sound]`, scratch);
      const args = [...input, ...graph, '-map', '[sound]', ...NO_TAGS, ...output];
      return ffmpegFile(runner, 'm4a', { args, failure: 'media.errors.audioFailed', signal });
    }),
  );
}

export function encodeSound(
  runner: FFmpegRunner,
  source: Source,
  sound: EncodedSound,
  gainDb: number,
  signal?: AbortSignal,
): Promise<LocalFile> {
  const output = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', String(sound.bitsPerSecond), '-f', 'ipod'];
  return runSound(runner, source, { sound, gainDb, ending: 'asetpts=N', output }, signal);
}

export function measureLoudness(
  runner: FFmpegRunner,
  source: Source,
  sound: EncodedSound,
  gainDb: number,
  signal?: AbortSignal,
): Promise<number> {
  return withScratch(runner, async (scratch) => {
    // The meter prints its result only to the log, but also leaves the figure so far on every frame.
    const report = scratch('txt');
    const ending = `ebur128=metadata=1,ametadata=mode=print:key=lavfi.r128.I:file=${filterValue(pathOf(report))}`;
    await runSound(runner, source, { sound, gainDb, ending, output: NOWHERE }, signal);
    const text = await report.text();
    return parseFloat(text.slice(text.lastIndexOf('=') + 1));
  });
}
