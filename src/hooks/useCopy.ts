import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { AppError } from '@/utils/errors';

export function useCopy(): (text: string) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return useAction(async (text: string) => {
    if (!(await setStringAsync(text))) throw new AppError('scripts.errors.copyFailed');
    toast.success(t('common.copied'));
  }).run;
}
