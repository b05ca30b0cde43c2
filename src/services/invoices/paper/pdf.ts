import * as pdf from '@cantoo/pdf-lib';
import tinycolor from 'tinycolor2';
import type { Rect } from '@/rendering/types';
import { PAGE, type Page, type PlacedRun, type Run, type Weight } from './page';
import { runJpeg } from './pictures';
import { PLAIN_CODES, type Typesetter } from './typesetter';

const WEIGHTS = { regular: 'Inter-Regular', strong: 'Inter-SemiBold' } satisfies Record<Weight, string>;
/** Inter's, in thousandths of the text size. Flag 32 marks a font of ordinary letters. */
const METRICS = {
  Flags: 32,
  FontBBox: [-250, -300, 1400, 1100],
  ItalicAngle: 0,
  Ascent: 969,
  Descent: -241,
  CapHeight: 728,
  StemV: 90,
};

function embedFont({ context }: pdf.PDFDocument, setter: Typesetter, weight: Weight): pdf.PDFRef {
  const bytes = setter.plainFont(weight);
  const Widths = new Array<number>(256).fill(0);
  for (const [character, code] of PLAIN_CODES)
    Widths[code] = 1000 * setter.plainWidths[weight].get(character)!;
  const FontFile2 = context.register(context.flateStream(bytes, { Length1: bytes.length }));
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: WEIGHTS[weight],
    ...METRICS,
    FontFile2,
  });
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'TrueType',
      BaseFont: WEIGHTS[weight],
      Encoding: 'WinAnsiEncoding',
      FirstChar: 0,
      LastChar: 255,
      Widths,
      FontDescriptor: context.register(descriptor),
    }),
  );
}

function colorOf(hex: string): pdf.RGB {
  const { r, g, b } = tinycolor(hex).toRgb();
  return pdf.rgb(r / 255, g / 255, b / 255);
}

/** A PDF measures upwards from the bottom left corner. */
const flipped = ({ x, y, width, height }: Rect) => ({ x, y: PAGE.height - y - height, width, height });

/** Text goes in as hexadecimal codes, so none of it can be read as PDF syntax. */
const showing = ({ x, y, style }: PlacedRun, text: string, stretch = 1) => [
  pdf.beginText(),
  pdf.setFillingColor(colorOf(style.color)),
  pdf.setFontAndSize(style.weight, style.size),
  pdf.setTextMatrix(stretch, 0, 0, 1, x, PAGE.height - y),
  pdf.showText(
    pdf.PDFHexString.of([...text].map((character) => PLAIN_CODES.get(character)!.toString(16)).join('')),
  ),
  pdf.endText(),
];

/**
 * Plain runs become text in the embedded font. Skia on a phone does not reveal the glyphs that it shapes, so each
 * other run is a picture, stored once, over a space that carries its real text for search and copying.
 */
export async function pagesPdf(setter: Typesetter, pages: Page[], title: string): Promise<Uint8Array> {
  const document = await pdf.PDFDocument.create({ updateMetadata: false });
  const { context } = document;
  document.setTitle(title);
  const fonts = (Object.keys(WEIGHTS) as Weight[]).map(
    (weight) => [weight, embedFont(document, setter, weight)] as const,
  );
  // Multiplying lets the page show through a picture's white.
  const multiply = context.register(context.obj({ Type: 'ExtGState', BM: 'Multiply' }));
  const pictures = new Map<string, { image: pdf.PDFImage; box: Rect }>();

  async function pictureOf(run: Run) {
    const key = JSON.stringify([run.text, run.style]);
    if (!pictures.has(key)) {
      const { bytes, box } = runJpeg(setter, run);
      // The library reads the whole underlying buffer.
      pictures.set(key, { image: await document.embedJpg(bytes.slice()), box });
    }
    return pictures.get(key)!;
  }

  async function drawShaped(sheet: pdf.PDFPage, run: PlacedRun) {
    const { image, box } = await pictureOf(run);
    const { x, y, width, height } = flipped({ ...box, x: run.x + box.x, y: run.y + box.y });
    const name = pdf.PDFName.of(`Run${image.ref.objectNumber}`);
    const spaceWidth = setter.plainWidths[run.style.weight].get(' ')! * run.style.size;
    const meaning = context.obj({ ActualText: pdf.PDFHexString.fromText(run.text) }).toString();
    sheet.node.setXObject(name, image.ref);
    sheet.pushOperators(
      pdf.PDFOperator.of(pdf.PDFOperatorNames.BeginMarkedContentSequence, [pdf.PDFName.of('Span'), meaning]),
      ...showing(run, ' ', run.width / spaceWidth),
      pdf.endMarkedContent(),
      pdf.pushGraphicsState(),
      pdf.setGraphicsState('multiply'),
      pdf.concatTransformationMatrix(width, 0, 0, height, x, y),
      pdf.drawObject(name),
      pdf.popGraphicsState(),
    );
  }

  for (const { boxes, runs } of pages) {
    const sheet = document.addPage([PAGE.width, PAGE.height]);
    for (const [weight, font] of fonts) sheet.node.setFontDictionary(pdf.PDFName.of(weight), font);
    sheet.node.setExtGState(pdf.PDFName.of('multiply'), multiply);
    for (const box of boxes) sheet.drawRectangle({ ...flipped(box), color: colorOf(box.color) });
    for (const run of runs) {
      if (run.plain) sheet.pushOperators(...showing(run, run.text));
      else await drawShaped(sheet, run);
    }
    // The screen stays alive between pages.
    await new Promise((resume) => setTimeout(resume));
  }
  return document.save();
}
