import { FONT_ASSETS } from '@/assets/fonts';
import { graphics } from '@/rendering/graphics';
import { perWorkspace } from '../workspace/workspace';
import { bundledBytes } from './bundledBytes';
import { createFontLibrary } from './fontLibrary';

export const fontsOf = perWorkspace((workspace) =>
  createFontLibrary(workspace, { graphics, bundledBytes: (id) => bundledBytes(FONT_ASSETS[id]) }),
);
