import { useNavigation } from '@react-navigation/native';
import { putTrack, type Track, trackOf } from '@/captions/tracks';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { i18n } from '@/i18n/i18n';
import { type Run, translatorOf } from '@/services/translation';
import type { Workspace } from '@/services/workspace';
import { useAgreeToSendText } from './useAgreeToSendText';
import type { OpenProject } from './useCaptionSession';
import { useHasKey } from './useHasKey';
import { useToast } from './useToast';

/** Translates what a track lacks, and says how it went. The work and its message outlive the screen. */
export function translateAndTell(workspace: Workspace, run: Run, toast: ReturnType<typeof useToast>): void {
  const language = i18n.t(`tracks.names.${run.language}`);
  translatorOf(workspace)
    .start(run)
    .then(({ missing, stale }) => {
      if (missing + stale > 0) toast.info(i18n.t('tracks.partly', { language, n: missing + stale }));
      else toast.success(i18n.t('tracks.done', { language }));
    }, toast.failure);
}

/** Starts translations of a project, once there is a key and the user has agreed to send its text. */
export function useTranslate({ project, session }: Pick<OpenProject, 'project' | 'session'>) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const toast = useToast();
  const hasKey = useHasKey();
  const agree = useAgreeToSendText();

  async function prepare(wanted: Pick<Track, 'id' | 'formal'>): Promise<boolean> {
    if (!hasKey) {
      navigation.navigate('KeySetup');
      return false;
    }
    if (trackOf(session.get().captions, wanted.id)?.agreed) return true;
    if (!(await agree(project))) return false;
    session.edit((now) =>
      putTrack(now, { ...(trackOf(now, wanted.id) ?? { ...wanted, entries: [] }), agreed: true }),
    );
    return true;
  }

  return {
    async fill(track: Pick<Track, 'id' | 'formal'>): Promise<void> {
      if (await prepare(track))
        translateAndTell(workspace, { projectId: project.id, language: track.id }, toast);
    },
    /** Translates one passage afresh, whoever worded it. */
    async again(id: Track['id'], key: string): Promise<void> {
      if (await prepare({ id }))
        await translatorOf(workspace).translateAgain({ projectId: project.id, language: id }, key);
    },
  };
}
