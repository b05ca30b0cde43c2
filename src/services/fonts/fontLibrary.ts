import type { SkTypeface } from '@shopify/react-native-skia';
import { z } from 'zod';
import { layersOf } from '@/captions/layers';
import type { Captions } from '@/captions/model';
import {
  BUNDLED_FONTS,
  bundledFont,
  FALLBACK_FONT_IDS,
  isBundledFontId,
  type BundledFontId,
  type FontInfo,
} from '@/captions/styles/fonts';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import { createCaptionRenderer, openTypeface } from '@/rendering/renderer';
import type { CaptionRenderer, Graphics } from '@/rendering/types';
import { AppError } from '@/utils/errors';
import { createStore } from '@/utils/store';
import { createCollection } from '../storage/collection';
import type { Workspace } from '../workspace/workspace';
import { checkEnglishFont } from './checkFont';

const userFontSchema = z.object({
  id: z.string(),
  family: z.string(),
  name: z.string(),
  addedAt: z.number(),
});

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

const pathOf = (id: string) => `fonts/${id}.ttf`;

export function createFontLibrary(workspace: Workspace, { graphics, bundledBytes }: FontSources) {
  const { files } = workspace;
  const added = createCollection(workspace, 'fonts', { schema: userFontSchema });
  const list = createStore<FontList>({ loaded: false, fonts: BUILT_IN });
  added.subscribe(() => {
    const own = [...added.get().items.values()]
      .sort((a, b) => b.addedAt - a.addedAt)
      .map(({ id, family, name }): ListedFont => ({ id, family, name, script: 'latin', userAdded: true }));
    list.set({ loaded: true, fonts: [...own, ...BUILT_IN] });
  });

  const find = (id: string) => list.get().fonts.find((font) => font.id === id);
  const opened = new Map<string, Promise<SkTypeface>>();

  async function open(id: string): Promise<SkTypeface> {
    try {
      const bytes = await (isBundledFontId(id) ? bundledBytes(id) : files.readBytes(pathOf(id)));
      const typeface = bytes && openTypeface(graphics.Skia, bytes);
      if (!typeface) throw new Error('Not a font');
      return typeface;
    } catch (cause) {
      opened.delete(id);
      const code = isBundledFontId(id) ? 'fonts.errors.unavailable' : 'fonts.errors.lost';
      throw new AppError(code, { name: find(id)?.name ?? bundledFont(id)?.family ?? id }, { cause });
    }
  }

  /** Fonts that the library does not have are left out, and the renderer falls back. The caller disposes of it. */
  async function rendererWith(ids: readonly string[]): Promise<CaptionRenderer> {
    await added.ready;
    const typefaces = ids
      .filter((id) => isBundledFontId(id) || find(id))
      .map(async (id) => {
        const typeface = opened.get(id) ?? open(id);
        opened.set(id, typeface);
        return [id, await typeface] as const;
      });
    return createCaptionRenderer(graphics, new Map(await Promise.all(typefaces)));
  }

  return {
    get: list.get,
    subscribe: list.subscribe,
    ready: added.ready,
    rendererWith,
    rendererFor: (captions: Captions) => rendererWith(fontsNeededBy(layersOf(captions))),

    /** The family that draws a font id: the fallback's, for a font that was removed. */
    familyOf: (id: string): string => (find(id) ?? bundledFont(FALLBACK_FONT_IDS.latin)!).family,

    fileOf: (id: string) => files.open(pathOf(id)),

    /** Throws the cause, and stores nothing, unless the file is a new, whole, English font. */
    add: (file: { name: string; bytes: Uint8Array }): Promise<ListedFont> =>
      workspace.withLock('add-font', async () => {
        const names = checkEnglishFont(graphics, file.bytes, file.name);
        await added.reload();
        if (list.get().fonts.some((font) => font.userAdded && font.name === names.name)) {
          throw new AppError('fonts.errors.alreadyAdded', { name: names.name });
        }
        const id = workspace.newId();
        await files.write(pathOf(id), file.bytes);
        try {
          await added.put({ id, ...names, addedAt: Date.now() });
        } catch (error) {
          await files.remove(pathOf(id));
          throw error;
        }
        return find(id)!;
      }),

    async remove(id: string): Promise<void> {
      await added.remove(id);
      opened.delete(id);
      await files.remove(pathOf(id));
    },
  };
}
