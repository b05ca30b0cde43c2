import { fileURLToPath } from 'node:url';
import { memoryWorkspace } from '../../../../tests/support/memoryWorkspace';
import { makeFile } from '../../../../tests/support/videos';
import { SAMPLE_VIDEO, sampleWords } from '../../../../tools/check-google/sample';
import { desktopMedia, localFile } from '../../../../tools/ffmpeg/desktopMedia';
import { loadNodeRenderer } from '../../../../tools/skia/nodeRenderer';
import { checkDevice } from '.';

// The sample's first seconds, through the phone's engine. Each fault is one that a real device could have.
const words = sampleWords().filter(({ endMs }) => endMs < 5500);
let short, burned, renderer;

beforeAll(async () => {
  short = localFile(
    makeFile('short.mp4', ['-i', SAMPLE_VIDEO, '-t', '6', '-vf', 'scale=360:-2', '-preset', 'ultrafast']),
  );
  renderer = { ...(await loadNodeRenderer()), dispose() {} };
});

async function failuresWith({ spoil = undefined, storage = memoryWorkspace(), ...changes } = {}) {
  const results = [];
  async function burnIn(job) {
    burned ??= await desktopMedia.burnIn(job);
    const file = spoil
      ? localFile(makeFile('spoilt.mp4', spoil(fileURLToPath(burned.file.uri))))
      : burned.file;
    return { ...burned, file };
  }
  const discard = jest.fn();
  await checkDevice(
    {
      media: { ...desktopMedia, burnIn },
      sample: { file: short, words },
      renderer: async () => ({ ...renderer, ...changes }),
      storage,
      discard,
    },
    { onResult: (result) => results.push(result) },
  );
  expect([results.length, discard.mock.calls.length]).toEqual([6, 1]);
  expect(storage.disk.files.size + storage.disk.records.size + storage.disk.secrets.size).toBe(0);
  return results.filter(({ passed }) => !passed).map(({ id }) => id);
}

test('a sound device passes every check', async () => {
  expect(await failuresWith()).toEqual([]);
});

test.each([
  ['has no captions', ['picture'], () => ['-i', fileURLToPath(short.uri), '-c', 'copy']],
  [
    'opens black',
    ['picture'],
    (path) => ['-i', path, '-vf', 'drawbox=t=fill:c=black:enable=lt(t\\,2)', '-c:a', 'copy'],
  ],
  ['has red and blue swapped', ['picture'], (path) => ['-i', path, '-vf', 'swapuv', '-c:a', 'copy']],
  ['is silent', ['sound'], (path) => ['-i', path, '-af', 'volume=0', '-c:v', 'copy']],
  ['has late sound', ['sound'], (path) => ['-i', path, '-af', 'adelay=80:all=1', '-t', '6', '-c:v', 'copy']],
  ['stops early', ['burnIn', 'sound'], (path) => ['-i', path, '-t', '4', '-c', 'copy']],
])('an export that %s fails %j', async (_, failed, spoil) => {
  expect(await failuresWith({ spoil })).toEqual(failed);
});

test('a full disk and a renderer that ignores joiners are each named', async () => {
  const storage = memoryWorkspace();
  storage.disk.full = true;
  const unjoined = (word) => ({ ...word, text: word.text.replaceAll('\u200d', '') });
  const layout = (segment, ...rest) =>
    renderer.layout({ ...segment, words: segment.words.map(unjoined) }, ...rest);
  expect(await failuresWith({ storage, layout })).toEqual(['storage', 'shaping']);
});
