import { useTranslation } from 'react-i18next';
import { AppText, Button, Pending, Screen } from '@/components';
import { VoiceFields } from '@/components/kits/VoiceFields';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useKeptForm } from '@/hooks/useKeptForm';
import type { ScreenProps } from '@/navigation/routes';
import { voiceOf } from '@/services/scripts';

export function ScriptVoiceScreen({ navigation }: ScreenProps<'ScriptVoice'>) {
  const { t } = useTranslation();
  const form = useKeptForm(voiceOf(useWorkspace()));
  return (
    <Screen
      title={t('scripts.voice.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <AppText variant="small" color="textSoft">
        {t('scripts.voice.intro')}
      </AppText>
      {form ? <VoiceFields form={form} /> : <Pending />}
    </Screen>
  );
}
