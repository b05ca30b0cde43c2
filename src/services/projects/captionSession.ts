import type { Captions } from '@/captions/model';
import { rememberLook } from '../kits';
import { createEditSessions, type EditSession } from '../storage/editSession';
import { perWorkspace } from '../workspace/workspace';
import { mergeCaptions } from './mergeCaptions';
import { NO_CAPTIONS, projectsOf } from './projects';

/** One project's captions while screens edit them. */
export type CaptionSession = EditSession<'captions', Captions>;
export type SessionState = ReturnType<CaptionSession['get']>;

/** Times imported words after they already show. It is the one task that changes captions unasked. */
export const alignTask = (projectId: string): string => `align/${projectId}`;

export const captionSessionsOf = perWorkspace((workspace) => {
  const projects = projectsOf(workspace);
  return createEditSessions<'captions', Captions>(
    {
      key: 'captions',
      records: projects.records,
      read: projects.readCaptions,
      async recover(id) {
        const spare = await projects.recoverCaptions(id);
        return spare ? { value: spare, from: 'copy' } : { value: NO_CAPTIONS, from: 'nothing' };
      },
      save: projects.saveCaptions,
      keep: (id, captions, reason) => projects.earlier(id).keep(captions, reason),
      async onSaved(id, before, after) {
        const project = projects.records.get().items.get(id);
        if (project) await rememberLook(workspace, before, after, project.video);
      },
      merge: mergeCaptions,
      basisOf: (id) => projects.records.get().items.get(id)?.videoPath,
      isBlank: ({ segments }) => segments.length === 0,
    },
    workspace.closed,
  );
});
