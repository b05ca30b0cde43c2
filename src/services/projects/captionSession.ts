import type { Captions } from '@/captions/model';
import { DEFAULT_LOOK } from '@/captions/styles/presets';
import { createEditSessions, type EditSession } from '../storage/editSession';
import { perWorkspace } from '../workspace/workspace';
import { projectsOf } from './projects';

/** One project's captions while screens edit them. */
export type CaptionSession = EditSession<'captions', Captions>;
export type SessionState = ReturnType<CaptionSession['get']>;

const NO_CAPTIONS: Captions = { segments: [], look: DEFAULT_LOOK, wordsPerCaption: null };

export const captionSessionsOf = perWorkspace((workspace) => {
  const projects = projectsOf(workspace);
  return createEditSessions<'captions', Captions>(
    {
      key: 'captions',
      records: projects.records,
      read: async (id) => (await projects.readCaptions(id)) ?? NO_CAPTIONS,
      save: async (id, captions) => (await projects.saveCaptions(id, captions))?.revision,
    },
    workspace.closed,
  );
});
