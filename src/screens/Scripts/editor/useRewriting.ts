import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { type Change, rewriteTask, type ScriptSession, studioOf } from '@/services/scripts';

export function useRewriting(session: ScriptSession) {
  const { t } = useTranslation();
  const toast = useToast();
  const studio = studioOf(useWorkspace());
  const { status: work, cancel } = useTask(rewriteTask(session.id));
  // The user's own instruction outlives its sheet, so that a failure does not lose it.
  const [instruction, setInstruction] = useState('');

  const { run } = useAction(async (partId: string | null, change: Change) => {
    const outcome = await studio.rewrite(session, partId, change);
    if (change.kind === 'own') setInstruction('');
    if (!outcome.late) return toast.success(t('scripts.rewrite.done'));
    const use = () => void outcome.use().catch(toast.failure);
    toast.info(t('scripts.rewrite.late'), { label: t('scripts.rewrite.useLate'), onPress: use });
  });

  return { work, cancel, start: run, instruction, setInstruction };
}
export type RewritingControls = ReturnType<typeof useRewriting>;
