/** Draws every style and animation in both scripts into docs/: `npx tsx tools/contact-sheet/main.ts [FOLDER]`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SkCanvas } from '@shopify/react-native-skia';
import { ANIMATION_IDS } from '@/captions/animations';
import type { Size } from '@/captions/model';
import { DEFAULT_LOOK, STYLE_PRESETS } from '@/captions/styles/presets';
import { sampleSegment } from '@/captions/styles/samples';
import type { CaptionStyle } from '@/captions/styles/schema';
import { en } from '@/locales/en';
import { disposeLayout, drawCaption } from '@/rendering/draw';
import { CLAMP, JPEG } from '@/rendering/skiaEnums';
import type { CaptionRenderer } from '@/rendering/types';
import { loadNodeRenderer } from '../skia/nodeRenderer';

const PORTRAIT = { width: 1080, height: 1920 };
const CELL = { width: 1080, height: 400 };
const LABEL_WIDTH = 460;
const SHEET_SCALE = 0.46;

const GROUNDS = {
  bright: ['#FFFFFF', '#BFE3FA', '#F6E2B8'],
  dark: ['#05070D', '#1D2B45', '#3A2419'],
  busy: ['#3E7C3A', '#D9B45B', '#7A4A3A', '#8FB8D8'],
};
const TEXTS = {
  english: 'Why do 3 million\npeople love it?',
  sinhala: 'ඇයි ක්‍රීඩා දෙකක්\nජනප්‍රිය?',
  mixed: 'මගේ camera එක\n50% අඩුවට 🔥',
};

interface Cell {
  text: string;
  timeMs: number;
  ground: string[];
}
interface Row {
  label: string;
  style: CaptionStyle;
  cells: Cell[];
}

function drawCell(renderer: CaptionRenderer, canvas: SkCanvas, style: CaptionStyle, cell: Cell, size: Size) {
  const { Skia } = renderer;
  const paint = Skia.Paint();
  const colours = cell.ground.map((colour) => Skia.Color(colour));
  paint.setShader(
    Skia.Shader.MakeLinearGradient({ x: 0, y: 0 }, { x: size.width, y: size.height }, colours, null, CLAMP),
  );
  canvas.drawRect({ x: 3, y: 3, width: size.width - 6, height: size.height - 6 }, paint);
  const look = { ...DEFAULT_LOOK, style, position: { x: 0.5, y: 0.5 } };
  const text = style.stacked ? cell.text.replace('\n', ' ') : cell.text;
  const layout = renderer.layout(sampleSegment(text), look, PORTRAIT);
  canvas.save();
  canvas.translate((size.width - PORTRAIT.width) / 2, (size.height - PORTRAIT.height) / 2);
  drawCaption(Skia, canvas, layout, cell.timeMs);
  canvas.restore();
  canvas.translate(size.width, 0);
  disposeLayout(layout);
}

function drawSheet(renderer: CaptionRenderer, rows: Row[], size: Size): Uint8Array {
  const width = LABEL_WIDTH + size.width * rows[0]!.cells.length;
  const surface = renderer.Skia.Surface.Make(
    Math.round(width * SHEET_SCALE),
    Math.round(size.height * rows.length * SHEET_SCALE),
  )!;
  const canvas = surface.getCanvas();
  const label = { ...DEFAULT_LOOK.style, englishFontId: 'inter', sizePt: 58, highlight: null };
  canvas.clear(renderer.Skia.Color('#0B1A1F'));
  canvas.scale(SHEET_SCALE, SHEET_SCALE);
  for (const row of rows) {
    canvas.save();
    const heading = { text: row.label, timeMs: 0, ground: ['#0D2832', '#0D2832'] };
    drawCell(renderer, canvas, label, heading, { ...size, width: LABEL_WIDTH });
    for (const cell of row.cells) drawCell(renderer, canvas, row.style, cell, size);
    canvas.restore();
    canvas.translate(0, size.height);
  }
  return surface.makeImageSnapshot().encodeToBytes(JPEG, 86);
}

const styleRows = (smart: boolean): Row[] =>
  STYLE_PRESETS.filter((style) => (style.smart !== null) === smart).map((style) => ({
    label: en.styles.presets[style.id],
    style,
    cells: [
      { text: TEXTS.english, timeMs: 1500, ground: GROUNDS.bright },
      { text: TEXTS.sinhala, timeMs: 1000, ground: GROUNDS.dark },
      { text: TEXTS.mixed, timeMs: 1000, ground: GROUNDS.busy },
    ],
  }));

/** The third word starts at 660 ms and lasts 700. */
const animationRows: Row[] = ANIMATION_IDS.map((animation) => ({
  label: en.styles.animations[animation],
  style: { ...DEFAULT_LOOK.style, animation, ...(animation === 'glide' && { highlight: null }) },
  cells: [
    ...[725, 800].map((timeMs) => ({ text: 'Make it move\nlike this', timeMs, ground: GROUNDS.bright })),
    ...[690, 760, 1100].map((timeMs) => ({ text: 'මේ ශ්‍රී ලංකාවේ\nලස්සන තැන්', timeMs, ground: GROUNDS.dark })),
  ],
}));

async function main() {
  const folder = process.argv[2] ?? join(__dirname, '../../docs/images');
  const renderer = await loadNodeRenderer();
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'styles-free.jpg'), drawSheet(renderer, styleRows(false), CELL));
  writeFileSync(join(folder, 'styles-smart.jpg'), drawSheet(renderer, styleRows(true), CELL));
  writeFileSync(
    join(folder, 'animations.jpg'),
    drawSheet(renderer, animationRows, { width: 648, height: 280 }),
  );
}

void main();
