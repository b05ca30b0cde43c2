import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { GoogleError } from '@/api/google/errors';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import type { KeptForm } from '@/hooks/useKeptForm';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { describeError } from '@/i18n/i18n';
import { haptic } from '@/services/haptics';
import { type Brief, emptyDraft, libraryOf, nextBrief, type Stage, studioOf } from '@/services/scripts';
import { AppError } from '@/utils/errors';

/** Turns the brief into a script and opens it. After a failure the brief stays, with the cause in `error`. */
export function useWriting({ value: brief, change }: KeptForm<Brief>) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const toast = useToast();
  const task = useTask('write-script');
  const [failed, setFailed] = useState<{ brief: Brief; error: AppError }>();

  function open(scriptId: string) {
    change(nextBrief(brief));
    // A browser's Back can leave while the script is written. It then waits in the library.
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('ScriptEditor', { scriptId }));
  }

  const write = useAction(async () => {
    Keyboard.dismiss();
    setFailed(undefined);
    try {
      const { id, repairError } = await task.run((controls) => studioOf(workspace).write(brief, controls));
      if (repairError) toast.info(t('scripts.working.notRepaired', { reason: describeError(repairError) }));
      haptic('success');
      open(id);
    } catch (error) {
      // A wait gets the countdown dialog instead.
      if (!(error instanceof AppError) || (error instanceof GoogleError && error.retryAtMs)) throw error;
      haptic('error');
      setFailed({ brief, error });
    }
  });

  const startEmpty = useAction(async () => {
    const { language, seconds, topic } = brief;
    const draft = emptyDraft({ language, seconds, title: topic.trim() }, workspace.newId);
    open(await libraryOf(workspace).create(brief, draft));
  });

  return {
    stage: task.status?.stage as Stage | undefined,
    error: failed?.brief === brief ? failed.error : undefined,
    write: write.run,
    startEmpty: () => startEmpty.run(),
    stop: task.cancel,
  };
}
