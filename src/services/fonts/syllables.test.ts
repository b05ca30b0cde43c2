import { ALL_FONTS, isTamilFont } from '@/captions/styles/fonts';
import { openTypeface } from '@/rendering/renderer';
import { SINHALA_FONT_IDS } from '@/rendering/testing/shaping';
import { loadNodeGraphics } from '../../../tools/skia/nodeRenderer';
import { openProof } from './proof';
import { findLookalikes, SINHALA_CONSONANTS, sinhalaSyllables } from './syllables';
import { fromDisk } from './testing/library';

const TAMIL_FONT_IDS = ALL_FONTS.map(({ id }) => id).filter(isTamilFont);
const TAMIL_SYLLABLES = [
  ...'அஆஇஈஉஊஎஏஐஒஓஔஃ',
  'ஸ்ரீ',
  ...[...'கஙசஞடணதநபமயரலவழளறனஜஷஸஹ', 'க்ஷ'].flatMap((letter) =>
    ['', ...'்ாிீுூெேைொோௌ'].map((sign) => letter + sign),
  ),
];

async function faultsOf(fontId, syllables) {
  const graphics = await loadNodeGraphics();
  const proof = openProof(graphics, openTypeface(graphics.Skia, await fromDisk(fontId)));
  const faults = [
    ...syllables.filter((each) => !proof.draws(each)),
    ...((await findLookalikes(proof, syllables)) ?? []),
  ];
  proof.dispose();
  return faults;
}

test.each(SINHALA_FONT_IDS)(
  'no two Sinhala syllables share a picture in %s',
  async (fontId) => {
    expect(await faultsOf(fontId, sinhalaSyllables(SINHALA_CONSONANTS))).toEqual([]);
  },
  60_000,
);

test.each(TAMIL_FONT_IDS)('no two Tamil syllables share a picture in %s', async (fontId) => {
  expect(await faultsOf(fontId, TAMIL_SYLLABLES)).toEqual([]);
});
