import { captionsSchema } from '@/captions/model';
import { captionsOf, hourOfCaptions } from '@/captions/testing/captions';
import { decodeStored } from './format';
import { createListEncoder } from './listEncoder';

const format = { schema: captionsSchema };
const read = (bytes) => decodeStored(format, new TextDecoder().decode(bytes));

test('captions read back whole as their segments come, go and change places', async () => {
  const encode = createListEncoder(format);
  const tracks = [
    { id: 'en', entries: [] },
    { id: 'ta', entries: [] },
  ];
  const captions = { ...hourOfCaptions(300), cuts: [], logo: undefined, tracks };
  const [first, ...others] = captions.segments;
  const [odd] = captionsOf([['ශ්‍රී]}}"😀', 0, 1]]).segments;
  for (const segments of [captions.segments, others, [first], [], [odd, ...others], captions.segments]) {
    expect(read(await encode({ ...captions, segments }))).toEqual({ ...captions, segments });
  }
});

test('only the segments that an edit changed are encoded again', async () => {
  const encode = createListEncoder(format);
  const captions = hourOfCaptions(300);
  const segments = captions.segments.map((segment) => ({ ...segment, toJSON: jest.fn(() => segment) }));
  await encode({ ...captions, segments });
  await encode({ ...captions, segments: segments.with(3, { ...segments[3] }) });
  expect(segments.map(({ toJSON }) => toJSON.mock.calls.length)).toEqual(
    segments.map((_, n) => (n === 3 ? 2 : 1)),
  );
});
