import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { trimOf } from '@/captions/cuts';
import type { LanguageMode } from '@/captions/model';
import { lengthOf } from '@/captions/timing';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { captionSessionsOf, projectsOf } from '@/services/projects';
import { PlanRefusal, queueOf } from '@/services/queue';
import { aiKeyOf } from '@/services/settings';
import type { Project } from '@/types/project';
import type { VideoInfo } from '@/types/video';
import { useConfirm } from './useConfirm';
import { useEnsureConsent } from './useEnsureConsent';

/**
 * Checks all that must hold before audio is sent: a key, room in the plan, and consent. Where one is
 * missing it opens the place to get it.
 */
export function useMayTranscribe(): (videos: VideoInfo[]) => Promise<'yes' | 'redirected' | 'declined'> {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const ensureConsent = useEnsureConsent();
  return async (videos) => {
    if (!aiKeyOf(workspace).get()) {
      navigation.navigate('KeySetup');
      return 'redirected';
    }
    try {
      await queueOf(workspace).check(videos);
    } catch (error) {
      if (!(error instanceof PlanRefusal)) throw error;
      navigation.navigate('Paywall', { reason: error.code });
      return 'redirected';
    }
    return (await ensureConsent()) ? 'yes' : 'declined';
  };
}

/**
 * Queues a project for transcription if it may be, and shows the queue. Over captions it asks first, unless the
 * user has just chosen a language to redo them in.
 */
export function useStartTranscription(): (project: Project, languageMode?: LanguageMode) => Promise<boolean> {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const mayTranscribe = useMayTranscribe();
  const confirm = useConfirm();
  const { t } = useTranslation();
  return async ({ id, video, name }, languageMode) => {
    await captionSessionsOf(workspace).flush();
    const { captions } = await projectsOf(workspace).read(id);
    if (!languageMode && captions.segments.length > 0) {
      const question = { title: t('queue.replace.title', { name }), text: t('queue.replace.text') };
      if (!(await confirm({ ...question, confirmLabel: t('queue.replace.confirm') }))) return false;
    }
    const durationMs = lengthOf(trimOf(captions, video.durationMs));
    if ((await mayTranscribe([{ ...video, durationMs }])) !== 'yes') return false;
    if (languageMode) await projectsOf(workspace).update(id, { languageMode });
    await queueOf(workspace).enqueue(id);
    navigation.navigate('Tabs', { screen: 'Queue' }, { pop: true });
    return true;
  };
}
