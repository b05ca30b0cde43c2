import { useTranslation } from 'react-i18next';
import { AppText, Button, Field, Pending, Screen } from '@/components';
import { GROWING, growingStyle } from '@/components/growing';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type KeptForm, useKeptForm } from '@/hooks/useKeptForm';
import { describeError } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { voiceProblems } from '@/services/scripts/brief';
import type { Voice } from '@/services/scripts/model';
import { voiceOf } from '@/services/scripts/preferences';

const LIST_STYLE = [growingStyle, { minHeight: 96 }];

function VoiceFields({ form }: { form: KeptForm<Voice> }) {
  const { t } = useTranslation();
  const problems = voiceProblems(form.value);
  const field = (name: keyof Voice) => ({
    ...GROWING,
    label: t(`scripts.voice.${name}`),
    defaultValue: form.initial[name],
    onChangeText: (text: string) => form.change({ [name]: text }),
    error: problems[name] && describeError(problems[name]),
    style: growingStyle,
  });
  return (
    <>
      <AppText variant="small" color="textSoft">
        {t('scripts.voice.intro')}
      </AppText>
      <Field {...field('channel')} placeholder={t('scripts.voice.channelExample')} />
      <Field {...field('audience')} placeholder={t('scripts.brief.audienceExample')} />
      <Field {...field('catchphrases')} style={LIST_STYLE} hint={t('scripts.voice.catchphrasesHint')} />
      <Field {...field('glossary')} style={LIST_STYLE} hint={t('scripts.voice.glossaryHint')} />
    </>
  );
}

export function ScriptVoiceScreen({ navigation }: ScreenProps<'ScriptVoice'>) {
  const { t } = useTranslation();
  const form = useKeptForm(voiceOf(useWorkspace()));
  return (
    <Screen
      title={t('scripts.voice.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {form ? <VoiceFields form={form} /> : <Pending />}
    </Screen>
  );
}
