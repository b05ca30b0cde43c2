import { createStore } from '@/utils/store';
import { fontsOf } from '../fonts/fonts';
import { picturesOf } from '../pictures';
import type { Workspace } from '../workspace/workspace';
import type { ExportTools } from './exporter';

/** The account's fonts and pictures as one, since an export is out of date when any that it shows has changed. */
export function drawingAssets(workspace: Workspace): ExportTools['assets'] {
  const [fonts, pictures] = [fontsOf(workspace), picturesOf(workspace)];
  const changes = createStore(0);
  for (const store of [fonts, pictures]) store.subscribe(() => changes.set(changes.get() + 1));
  return {
    ...changes,
    ready: Promise.all([fonts.ready, pictures.ready]),
    has: (id) => fonts.editionOf(id) ?? pictures.has(id),
  };
}
