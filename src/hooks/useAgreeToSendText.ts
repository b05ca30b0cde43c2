import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { perWorkspace } from '@/services/workspace';
import type { Project } from '@/types/project';
import { useConfirm } from './useConfirm';

const agreedProjectsOf = perWorkspace(() => new Set<string>());

/**
 * Asks whether a project's words may go to Google, and gives whether they may. Consent to send audio does not
 * cover them, since they may have been typed or imported. A yes holds for that project until the app closes.
 */
export function useAgreeToSendText(): (project: Pick<Project, 'id' | 'name'>) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const agreed = agreedProjectsOf(useWorkspace());
  return async ({ id, name }) => {
    const question = {
      title: t('subtitles.sendText.title'),
      text: t('subtitles.sendText.text', { name }),
      confirmLabel: t('subtitles.sendText.agree'),
    };
    if (!agreed.has(id) && (await confirm(question))) agreed.add(id);
    return agreed.has(id);
  };
}
