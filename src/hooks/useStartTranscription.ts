import { useNavigation } from '@react-navigation/native';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { PlanRefusal, queueOf } from '@/services/queue/queue';
import { aiKeyOf } from '@/services/settings/aiKey';
import type { Project } from '@/types/project';
import type { VideoInfo } from '@/types/video';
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
      await queueOf(workspace).ready;
      queueOf(workspace).check(videos);
    } catch (error) {
      if (!(error instanceof PlanRefusal)) throw error;
      navigation.navigate('Paywall', { reason: error.code });
      return 'redirected';
    }
    return (await ensureConsent()) ? 'yes' : 'declined';
  };
}

/** Queues projects for transcription if they may be, and shows the queue. */
export function useStartTranscription(): (projects: Project[]) => Promise<boolean> {
  const queue = queueOf(useWorkspace());
  const navigation = useNavigation();
  const mayTranscribe = useMayTranscribe();
  return async (projects) => {
    if ((await mayTranscribe(projects.map((project) => project.video))) !== 'yes') return false;
    for (const { id } of projects) await queue.enqueue(id);
    navigation.navigate('Tabs', { screen: 'Queue' }, { pop: true });
    return true;
  };
}
