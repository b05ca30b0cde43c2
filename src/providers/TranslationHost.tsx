import { useEffect } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useToast } from '@/hooks/useToast';
import { translateAndTell } from '@/hooks/useTranslate';
import { translatorOf } from '@/services/translation';
import { logFailure } from '@/utils/log';

/** Carries on the translations that were under way when the app was closed. */
export function TranslationHost() {
  const workspace = useWorkspace();
  const toast = useToast();
  useEffect(() => {
    translatorOf(workspace)
      .interrupted()
      .then((runs) => runs.forEach((run) => translateAndTell(workspace, run, toast)))
      .catch((error) => logFailure('resume translations', error));
  }, [workspace, toast]);
  return null;
}
