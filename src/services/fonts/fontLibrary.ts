import type { SkTypeface } from '@shopify/react-native-skia';
import { layersOf } from '@/captions/layers';
import type { Captions } from '@/captions/model';
import {
  BUNDLED_FONTS,
  bundledFont,
  FALLBACK_FONT_IDS,
  isBundledFontId,
  type BundledFontId,
  type FontInfo,
  type FontScript,
} from '@/captions/styles/fonts';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import { createCaptionRenderer, openTypeface } from '@/rendering/renderer';
import type { CaptionRenderer, Graphics } from '@/rendering/types';
import { AppError } from '@/utils/errors';
import { createStore } from '@/utils/store';
import { picturesIn, readPictures } from '../pictures/files';
import type { Workspace } from '../workspace/workspace';
import { addedFontsOf, fontPath } from './addedFonts';
import { checkFont } from './checkFont';
import { readFontFacts } from './fontFile';

export interface ListedFont extends FontInfo {
  /** What pickers show. */
  name: string;
  userAdded: boolean;
}

export interface FontList {
  loaded: boolean;
  /** The user's fonts, newest first, then the built-in ones. */
  fonts: readonly ListedFont[];
}

export interface FontSources {
  graphics: Graphics;
  bundledBytes: (id: BundledFontId) => Promise<Uint8Array>;
}

const BUILT_IN = BUNDLED_FONTS.map(({ id, family, script }) => ({
  id,
  family,
  script,
  name: family,
  userAdded: false,
}));

export function createFontLibrary(workspace: Workspace, { graphics, bundledBytes }: FontSources) {
  const { files } = workspace;
  const added = addedFontsOf(workspace);
  const { records } = added;
  const list = createStore<FontList>({ loaded: false, fonts: BUILT_IN });
  records.subscribe(() => {
    const own = [...records.get().items.values()]
      .filter(({ removed }) => !removed)
      .sort((a, b) => b.addedAt - a.addedAt)
      .map(({ id, family, name, script = 'latin' }): ListedFont => ({
        id,
        family,
        name,
        script,
        userAdded: true,
      }));
    list.set({ loaded: true, fonts: [...own, ...BUILT_IN] });
  });

  const find = (id: string) => list.get().fonts.find((font) => font.id === id);
  const has = (id: string) => isBundledFontId(id) || find(id) !== undefined;
  const editionOf = (id: string) => (has(id) ? (records.get().items.get(id)?.edition ?? id) : undefined);
  const opened = new Map<string, Promise<{ typeface: SkTypeface; thickenEm: number }>>();

  async function read(id: string) {
    const bytes = await (isBundledFontId(id) ? bundledBytes(id) : files.readBytes(fontPath(id)));
    const typeface = bytes && openTypeface(graphics.Skia, bytes);
    if (!typeface) throw new Error('Not a font');
    return { typeface, thickenEm: readFontFacts(bytes, id).thickenEm };
  }

  function open(id: string) {
    const key = `${id} ${editionOf(id)}`;
    const font =
      opened.get(key) ??
      read(id).catch((cause: unknown) => {
        opened.delete(key);
        const code = isBundledFontId(id) ? 'fonts.errors.unavailable' : 'fonts.errors.lost';
        throw new AppError(code, { name: find(id)?.name ?? bundledFont(id)?.family ?? id }, { cause });
      });
    opened.set(key, font);
    return font;
  }

  /** Fonts and pictures that are not on this device are left out, and the renderer falls back. The caller disposes of it. */
  async function rendererWith(
    fontIds: readonly string[],
    imageIds: readonly string[] = [],
  ): Promise<CaptionRenderer> {
    await records.ready;
    const [images, fonts] = await Promise.all([
      readPictures(files, imageIds),
      Promise.all(fontIds.filter(has).map(async (id) => ({ id, ...(await open(id)) }))),
    ]);
    const thickening = new Map(fonts.map(({ id, thickenEm }) => [id, thickenEm]));
    const typefaces = new Map(fonts.map(({ id, typeface }) => [id, typeface]));
    return createCaptionRenderer(graphics, typefaces, { images, thickening });
  }

  return {
    get: list.get,
    subscribe: list.subscribe,
    ready: records.ready,
    has,
    /** Changes whenever a font id would draw differently. Undefined for a font that is not on this device. */
    editionOf,
    rendererWith,
    /** With the fonts, the logo and the photos that the document uses. */
    rendererFor: (captions: Captions) =>
      rendererWith(fontsNeededBy(layersOf(captions)), picturesIn(captions)),

    /** The family that draws a font id: the fallback's, for a font that was removed. */
    familyOf: (id: string): string =>
      (
        find(id) ??
        bundledFont(id) ??
        bundledFont(FALLBACK_FONT_IDS[records.get().items.get(id)?.script ?? 'latin'])!
      ).family,
    /** The name of a font that the user added, also after it was removed. */
    nameOf: (id: string): string | undefined => records.get().items.get(id)?.name,

    fileOf: (id: string) => files.open(fontPath(id)),

    /** Throws the cause, and stores nothing, unless the file is a new, whole font that draws the script rightly. */
    async add(file: { name: string; bytes: Uint8Array }, script: FontScript = 'latin'): Promise<ListedFont> {
      const { typeface: plain } = await open(FALLBACK_FONT_IDS.latin);
      const facts = await checkFont(graphics, file, script, plain);
      return find(await added.add(file.bytes, facts, script))!;
    },

    async remove(id: string): Promise<void> {
      const key = `${id} ${editionOf(id)}`;
      await added.remove(id);
      opened.delete(key);
    },
  };
}
