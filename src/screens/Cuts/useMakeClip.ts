import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Span } from '@/captions/model';
import { useToast } from '@/hooks/useToast';
import type { Cutting } from './cutting';

/** Makes a clip and offers to open it. The user stays here, to make more. */
export function useMakeClip({ cutter, open }: Cutting): (passage: Span, name: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  return async (passage, name) => {
    const { id } = await cutter.makeClip(passage, name);
    toast.success(t('cuts.clip.made', { name }), {
      label: t('cuts.clip.open'),
      onPress() {
        open(null);
        navigation.dispatch(StackActions.push('Editor', { projectId: id }));
      },
    });
  };
}
