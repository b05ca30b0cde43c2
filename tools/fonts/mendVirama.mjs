import * as hb from 'harfbuzzjs';

const LIGATURES = 4;
const VIRAMA = 0x0dca;
/** No font has this many glyphs, so a rule that waits for it never applies. */
const NO_GLYPH = 0xffff;

const offsetsAt = (table, at, base = at) =>
  Array.from({ length: table.readUInt16BE(at) }, (_, n) => base + table.readUInt16BE(at + 2 + 2 * n));

/** https://learn.microsoft.com/typography/opentype/spec/chapter2#coverage-table */
function coveredGlyphs(table, at) {
  if (table.readUInt16BE(at) === 1) return offsetsAt(table, at + 2, 0);
  return Array.from({ length: table.readUInt16BE(at + 2) }, (_, n) => {
    const [first, last] = [table.readUInt16BE(at + 4 + 6 * n), table.readUInt16BE(at + 6 + 6 * n)];
    return Array.from({ length: last - first + 1 }, (_, step) => first + step);
  }).flat();
}

/** Each ligature's first glyph and its place in the table: https://learn.microsoft.com/typography/opentype/spec/gsub */
function* ligaturesIn(gsub) {
  for (const lookup of offsetsAt(gsub, gsub.readUInt16BE(8))) {
    if (gsub.readUInt16BE(lookup) !== LIGATURES) continue;
    for (const subtable of offsetsAt(gsub, lookup + 4, lookup)) {
      const firsts = coveredGlyphs(gsub, subtable + gsub.readUInt16BE(subtable + 2));
      for (const [index, set] of offsetsAt(gsub, subtable + 4, subtable).entries()) {
        for (const at of offsetsAt(gsub, set)) yield { first: firsts[index], at };
      }
    }
  }
}

function checksumOf(bytes) {
  const padded = Buffer.concat([bytes, Buffer.alloc(3)]);
  let sum = 0;
  for (let at = 0; at < bytes.length; at += 4) sum = (sum + padded.readUInt32BE(at)) >>> 0;
  return sum;
}

function tableOf(font, tag) {
  const record = font.indexOf(tag, 12, 'latin1');
  const offset = font.readUInt32BE(record + 8);
  return { record, table: font.subarray(offset, offset + font.readUInt32BE(record + 12)) };
}

/**
 * Yaldevi, Gemunu Libre and Stick No Bills each have two rules that join a sign and a virama into the sign
 * alone, so that ෝ is drawn as ො and ්‍යේ as ්‍යෙ. This points such a rule at the font's own glyph for the pair,
 * or switches it off. Their licence allows the change, and reserves no font name.
 */
export function mendVirama(bytes) {
  const font = Buffer.from(bytes);
  const glyphs = new hb.Font(new hb.Face(new hb.Blob(new Uint8Array(font).buffer)));
  const virama = glyphs.nominalGlyph(VIRAMA);
  const { record, table: gsub } = tableOf(font, 'GSUB');
  for (const { first, at } of ligaturesIn(gsub)) {
    const [result, count, second] = [0, 2, 4].map((field) => gsub.readUInt16BE(at + field));
    if (result !== first || count !== 2 || second !== virama) continue;
    const joined = glyphs.glyphFromName(`${glyphs.glyphName(first)}.virama`);
    if (joined) gsub.writeUInt16BE(joined, at);
    else gsub.writeUInt16BE(NO_GLYPH, at + 4);
  }
  font.writeUInt32BE(checksumOf(gsub), record + 4);
  const { table: head } = tableOf(font, 'head');
  head.writeUInt32BE(0, 8);
  head.writeUInt32BE((0xb1b0afba - checksumOf(font)) >>> 0, 8);
  return font;
}
