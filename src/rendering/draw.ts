import type { SkCanvas } from '@shopify/react-native-skia';
import { centreOf } from './geometry';
import { sceneAt, type Plate, type Scene, type WordState } from './scene';
import { EM } from './shaper';
import { INTERSECT } from './skiaEnums';
import type { CaptionLayout, Face, Point, SkiaApi } from './types';

function drawPlate(Skia: SkiaApi, canvas: SkCanvas, { rects, radius, color }: Plate) {
  'worklet';
  const paint = Skia.Paint();
  const rgba = Skia.Color(color);
  paint.setColor(rgba);
  const shapes = rects.map((rect) => ({ rect, rx: radius, ry: radius }));
  if (shapes.length === 1 || rgba[3] === 1) {
    for (const shape of shapes) canvas.drawRRect(shape, paint);
  } else {
    // Drawn one by one, see-through plates would be darker where they overlap.
    const builder = Skia.PathBuilder.Make();
    for (const shape of shapes) builder.addRRect(shape);
    const path = builder.build();
    canvas.drawPath(path, paint);
    path.dispose();
    builder.dispose();
  }
  paint.dispose();
}

function drawWord(
  Skia: SkiaApi,
  canvas: SkCanvas,
  layout: CaptionLayout,
  index: number,
  state: WordState,
  sides: (keyof Face)[],
) {
  'worklet';
  const word = layout.words[index]!;
  const { resting, lit } = layout.faces[index]!;
  const { ink } = word;
  const depth = canvas.save();
  canvas.translate(word.x + state.x, word.y + state.y * word.em);
  canvas.rotate(word.turn + state.turn, 0, 0);
  canvas.scale(state.scaleX, state.scaleY);
  canvas.skew(-word.lean, 0);
  if (state.alpha < 1) {
    const veil = Skia.Paint();
    veil.setAlphaf(state.alpha);
    // On a phone, `saveLayer` frees a plain rectangle before it reads it.
    canvas.saveLayer(veil, Skia.XYWHRect(ink.x, ink.y, ink.width, ink.height));
    veil.dispose();
  }

  const edge = word.width * (state.lit - 0.5);
  const parts =
    state.lit > 0 && state.lit < 1
      ? [
          { face: lit[state.step]!, clip: { ...ink, width: edge - ink.x } },
          { face: resting, clip: { ...ink, x: edge, width: ink.x + ink.width - edge } },
        ]
      : [{ face: state.lit > 0 ? lit[state.step]! : resting, clip: null }];
  for (const { face, clip } of parts) {
    canvas.save();
    if (clip) canvas.clipRect(clip, INTERSECT, false);
    canvas.scale(word.em / EM, word.em / EM);
    for (const side of sides) canvas.drawPicture(face[side]);
    canvas.restore();
  }
  canvas.restoreToCount(depth);
}

/** Draws around the canvas's origin. A word whose alpha is zero costs nothing. */
export function drawScene(Skia: SkiaApi, canvas: SkCanvas, layout: CaptionLayout, scene: Scene) {
  'worklet';
  if (scene.background) drawPlate(Skia, canvas, scene.background);
  if (scene.pill) drawPlate(Skia, canvas, scene.pill);
  // A fading word fades as a whole, or its outline would show through its letters.
  scene.words.forEach((state, index) => {
    if (state.alpha > 0 && state.alpha < 1) drawWord(Skia, canvas, layout, index, state, ['back', 'front']);
  });
  for (const side of ['back', 'front'] as const) {
    scene.words.forEach((state, index) => {
      if (state.alpha >= 1) drawWord(Skia, canvas, layout, index, state, [side]);
    });
  }
}

/** Draws a caption as it is at `timeMs`, on a canvas in frame pixels. */
export function drawCaption(
  Skia: SkiaApi,
  canvas: SkCanvas,
  layout: CaptionLayout,
  timeMs: number,
  offset?: Point,
) {
  'worklet';
  const { x, y } = centreOf(layout, offset);
  canvas.save();
  canvas.translate(x, y);
  drawScene(Skia, canvas, layout, sceneAt(layout, timeMs));
  canvas.restore();
}

/** Call it on the thread that draws the layout, once nothing will draw it again. */
export function disposeLayout({ pictures }: CaptionLayout) {
  'worklet';
  for (const entry of pictures) entry[1].dispose();
}
