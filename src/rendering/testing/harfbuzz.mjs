// `node harfbuzz.mjs FONT WORD...` prints how HarfBuzz shapes each word: its glyphs, placed in font units.
import { readFileSync } from 'node:fs';
import * as hb from 'harfbuzzjs';

const [path, ...words] = process.argv.slice(2);
const face = new hb.Face(new hb.Blob(new Uint8Array(readFileSync(path)).buffer));
const font = new hb.Font(face);

function shape(text) {
  const buffer = new hb.Buffer();
  buffer.addText(text);
  buffer.guessSegmentProperties();
  hb.shape(font, buffer);
  const positions = buffer.getGlyphPositions();
  let pen = 0;
  return buffer
    .getGlyphInfos()
    .map(({ codepoint: id }, index) => {
      const { xAdvance, xOffset, yOffset } = positions[index];
      pen += xAdvance;
      return { id, x: pen - xAdvance + xOffset, y: yOffset, outline: font.glyphToPath(id) };
    })
    .filter(({ id, outline }) => id === 0 || outline);
}

console.log(JSON.stringify({ unitsPerEm: face.upem, words: words.map(shape) }));
