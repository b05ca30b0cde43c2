import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/hooks/useConfirm';
import { blanksIn, type Draft, spokenText, withoutBlanks } from '@/services/scripts';
import { AppError } from '@/utils/errors';

/** Gives a script's words for a voice to read, which would read a blank aloud. Null when the user will fill them first. */
export function useTextToSpeak(): (draft: Draft) => Promise<string | null> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (draft) => {
    const text = spokenText(draft);
    if (!withoutBlanks(text).trim()) throw new AppError('scripts.errors.emptyScript');
    const blanks = blanksIn(text).join(' ');
    if (!blanks) return text;
    const leaveOut = await confirm({
      title: t('scripts.captioning.blanksTitle'),
      text: t('scripts.onward.blanksText', { blanks }),
      confirmLabel: t('scripts.onward.leaveOut'),
      cancelLabel: t('scripts.onward.fillFirst'),
    });
    return leaveOut ? withoutBlanks(text) : null;
  };
}
