import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { SkTypeface } from '@shopify/react-native-skia';
import type { CanvasKit } from 'canvaskit-wasm';
import { layersOf } from '@/captions/layers';
import type { Captions } from '@/captions/model';
import { ALL_FONTS, isBundledFontId, type BundledFontId } from '@/captions/styles/fonts';
import { createCanvasKitRaster } from '@/rendering/canvasKitRaster';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import { createCaptionRenderer, openTypeface } from '@/rendering/renderer';
import type { CaptionRenderer, Graphics, SkiaApi } from '@/rendering/types';

const load = createRequire(__filename);

async function start(): Promise<Graphics> {
  const loading = (load('canvaskit-wasm/bin/full/canvaskit.js') as () => Promise<CanvasKit>)();
  const { JsiSkApi } = load('@shopify/react-native-skia/lib/commonjs/skia/web') as {
    JsiSkApi: (kit: CanvasKit) => SkiaApi;
  };
  const kit = await loading;
  const Skia = JsiSkApi(kit);
  return { Skia, createRaster: (size) => createCanvasKitRaster(kit, Skia, size) };
}

let started: Promise<Graphics> | undefined;

/** React Native Skia's web build, on CanvasKit. */
export const loadNodeGraphics = (): Promise<Graphics> => (started ??= start());

export const loadNodeSkia = async (): Promise<SkiaApi> => (await loadNodeGraphics()).Skia;

export function bundledFontPath(id: BundledFontId): string {
  const path = join(__dirname, '../../src/assets/fonts/generated', `${id}.ttf`);
  if (!existsSync(path)) execFileSync(process.execPath, [join(__dirname, '../fonts/generate.mjs')]);
  return path;
}

const opened = new Map<string, SkTypeface>();

/** Loads the bundled fonts that the captions use, or all of them. `images` holds the files of a logo or photos by id. */
export async function loadNodeRenderer(
  captions?: Captions,
  images?: ReadonlyMap<string, Uint8Array>,
): Promise<CaptionRenderer> {
  const graphics = await loadNodeGraphics();
  const ids = captions ? fontsNeededBy(layersOf(captions)) : ALL_FONTS.map(({ id }) => id);
  const typefaces = new Map<string, SkTypeface>();
  for (const id of ids.filter(isBundledFontId)) {
    const typeface = opened.get(id) ?? openTypeface(graphics.Skia, readFileSync(bundledFontPath(id)));
    if (!typeface) throw new Error(`The font ${id} is damaged: delete src/assets/fonts/generated`);
    opened.set(id, typeface);
    typefaces.set(id, typeface);
  }
  return createCaptionRenderer(graphics, typefaces, { images });
}

/** What writing an ASS file takes. */
export async function loadNodeTypesetting(captions: Captions) {
  const ids = fontsNeededBy(layersOf(captions)).filter(isBundledFontId);
  return {
    renderer: await loadNodeRenderer(captions),
    fontFiles: new Map(ids.map((id) => [id, readFileSync(bundledFontPath(id))])),
  };
}
