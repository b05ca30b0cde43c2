import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { GoogleError } from '@/api/google/errors';
import { useAttempt } from '@/hooks/useAttempt';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { type Asset, type AssetKind, toolTask } from '@/services/assets';
import { keepRunning } from '@/services/background';
import { haptic } from '@/services/haptics';

/** A tool's job and the asset on show. A result opens by itself, or is announced if the user has left. */
export function useTool(kind: AssetKind) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { status, cancel } = useTask(toolTask(kind));
  const [openId, open] = useState<string>();

  const { run, error, clearError } = useAttempt(async (make: () => Promise<Asset>) => {
    Keyboard.dismiss();
    try {
      const { id } = await keepRunning(
        { title: t('common.appName'), text: t(`tools.working.${kind}`) },
        make,
      );
      if (!navigation.isFocused()) return toast.success(t(`tools.ready.${kind}`));
      haptic('success');
      open(id);
    } catch (failure) {
      const isPause = failure instanceof GoogleError && failure.kind === 'rateLimited';
      if (isPause || !navigation.isFocused()) toast.failure(failure);
      throw failure;
    }
  });

  return { kind, share: status?.share, error, clearError, openId, open, run, cancel };
}
export type Tool = ReturnType<typeof useTool>;
