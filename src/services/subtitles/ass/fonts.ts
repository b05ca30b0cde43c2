import { FONT_ASSETS, fontLicence } from '@/assets/fonts';
import { layersOf } from '@/captions/layers';
import type { Captions } from '@/captions/model';
import { isBundledFontId, SPARE_FONTS } from '@/captions/styles/fonts';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import { fontPath } from '../../fonts/addedFonts';
import { bundledBytes } from '../../fonts/bundledBytes';
import { readFontFacts } from '../../fonts/fontFile';
import { fontsOf } from '../../fonts/fonts';
import type { Workspace } from '../../workspace/workspace';

async function fontFilesFor(workspace: Workspace, captions: Captions): Promise<Map<string, Uint8Array>> {
  const library = fontsOf(workspace);
  await library.ready;
  const files = new Map<string, Uint8Array>();
  for (const id of fontsNeededBy(layersOf(captions))) {
    if (id === SPARE_FONTS.emoji.id || !library.has(id)) continue;
    const bytes = await (isBundledFontId(id)
      ? bundledBytes(FONT_ASSETS[id])
      : workspace.files.readBytes(fontPath(id)));
    if (bytes) files.set(id, bytes);
  }
  return files;
}

export const typesettingFor = async (workspace: Workspace, captions: Captions) => ({
  fontFiles: await fontFilesFor(workspace, captions),
  renderer: await fontsOf(workspace).rendererFor(captions),
});

/** The fonts that a player needs for a document's ASS file, and the licences that must travel with them. */
export async function fontsToOffer(workspace: Workspace, captions: Captions) {
  const fonts = [...(await fontFilesFor(workspace, captions))].map(([id, content]) => {
    const { name } = readFontFacts(content, id);
    const isOpenType = content[0] === 'O'.charCodeAt(0);
    const licence = isBundledFontId(id) ? `${name}\n\n${fontLicence(id)}\n\n` : '';
    return {
      name: `${name}.${isOpenType ? 'otf' : 'ttf'}`,
      mimeType: `font/${isOpenType ? 'otf' : 'ttf'}`,
      content,
      licence,
    };
  });
  const licences = {
    name: 'Font licences.txt',
    mimeType: 'text/plain',
    content: fonts.map((font) => font.licence).join(''),
  };
  return [...fonts, licences];
}
