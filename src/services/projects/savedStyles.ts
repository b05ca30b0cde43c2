import { captionStyleSchema } from '@/captions/styles/schema';
import { createCollection } from '../storage/collection';
import { perWorkspace } from '../workspace/workspace';

/** The user's own styles. A project keeps a copy, so deleting one changes no captions. */
export const savedStylesOf = perWorkspace((workspace) =>
  createCollection(workspace, 'styles', { schema: captionStyleSchema }),
);
