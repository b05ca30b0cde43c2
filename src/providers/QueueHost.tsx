import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { keepRunning, setRecovery } from '@/services/background';
import { askToNotify, onNotificationTap, type Target } from '@/services/notifications';
import { projectsOf } from '@/services/projects';
import { describeResult, isActive, onResult, queueOf, stayAwake, systemClock } from '@/services/queue';
import { perWorkspace } from '@/services/workspace';

/** It lasts until sign-out, not until unmounting: swiping the app away on Android unmounts every screen. */
const keepAwake = perWorkspace((workspace) =>
  workspace.closed.addEventListener('abort', stayAwake(queueOf(workspace), keepRunning, systemClock)),
);

/** Runs the queue while an account is signed in, toasts its results and opens the ones that are tapped. */
export function QueueHost() {
  const workspace = useWorkspace();
  const queue = queueOf(workspace);
  const started = useLoaded(useCallback(() => queue.start().then(() => true), [queue]));
  return started.value ? <RunningQueue /> : null;
}

function RunningQueue() {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useContext(NavigationContainerRefContext);
  const workspace = useWorkspace();
  const queue = queueOf(workspace);
  const projects = projectsOf(workspace).records;
  const hasWork = useStore(queue.jobs, (jobs) => jobs.some(isActive));
  const asked = useRef(false);

  const open = useCallback(
    ({ projectId, ready }: Target) => {
      if (!projects.get().items.has(projectId)) toast.error(t('common.errors.projectMissing'));
      else if (ready) navigation?.navigate('Transcript', { projectId });
      else navigation?.navigate('Tabs', { screen: 'Queue' }, { pop: true });
    },
    [navigation, projects, t, toast],
  );

  useEffect(() => keepAwake(workspace), [workspace]);
  useEffect(() => onNotificationTap(open), [open]);

  useEffect(() => {
    setRecovery(hasWork);
    if (!hasWork || asked.current) return;
    asked.current = true;
    void askToNotify();
  }, [hasWork]);

  useEffect(
    () =>
      onResult(queue.jobs, (job) => {
        const { title, body } = describeResult(job, projects.get().items.get(job.projectId)?.name ?? '');
        const ready = job.state === 'done';
        const action = {
          label: t(ready ? 'queue.open' : 'queue.view'),
          onPress: () => open({ projectId: job.projectId, ready }),
        };
        (ready ? toast.success : toast.error)(body ? `${title}. ${body}` : title, action);
      }),
    [open, projects, queue, t, toast],
  );

  return null;
}
