import { useTranslation } from 'react-i18next';
import type { KeptForm } from '@/hooks/useKeptForm';
import { describeError } from '@/i18n/i18n';
import { type Voice, voiceProblems } from '@/services/scripts';
import { Field } from '../controls/Field';
import { GROWING, growingStyle } from '../layout/growing';

const LIST_STYLE = [growingStyle, { minHeight: 96 }];

/** What makes scripts sound like one creator or client. */
export function VoiceFields({ form }: { form: KeptForm<Voice> }) {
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
      <Field {...field('channel')} placeholder={t('scripts.voice.channelExample')} />
      <Field {...field('audience')} placeholder={t('scripts.brief.audienceExample')} />
      <Field {...field('catchphrases')} style={LIST_STYLE} hint={t('scripts.voice.catchphrasesHint')} />
      <Field {...field('glossary')} style={LIST_STYLE} hint={t('scripts.voice.glossaryHint')} />
    </>
  );
}
