import { graphics } from '@/rendering/graphics';
import { perWorkspace } from '../workspace/workspace';
import { bundledFontBytes } from './bundledBytes';
import { createFontLibrary } from './fontLibrary';

export const fontsOf = perWorkspace((workspace) =>
  createFontLibrary(workspace, { graphics, bundledBytes: bundledFontBytes }),
);
