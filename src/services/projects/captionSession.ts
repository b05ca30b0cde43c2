import type { Captions } from '@/captions/model';
import { DEFAULT_LOOK } from '@/captions/styles/presets';
import { AppError } from '@/utils/errors';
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
      async read(id) {
        const wasSaved = Boolean(projects.records.get().items.get(id)?.revision);
        const captions = await projects.readCaptions(id);
        if (!captions && wasSaved) throw new AppError('common.errors.damagedRecord');
        return captions ?? NO_CAPTIONS;
      },
      async recover(id) {
        const spare = await projects.recoverCaptions(id);
        return spare ? { value: spare, from: 'copy' } : { value: NO_CAPTIONS, from: 'nothing' };
      },
      save: async (id, captions) => (await projects.saveCaptions(id, captions))?.revision,
    },
    workspace.closed,
  );
});
