import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ChipGroup, Field, NoKeyBanner, Notice, Pending, Screen } from '@/components';
import { GROWING, growingStyle } from '@/components/layout/growing';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useHasKey } from '@/hooks/useHasKey';
import { type KeptForm, useKeptForm } from '@/hooks/useKeptForm';
import { describeError } from '@/i18n/i18n';
import {
  type Brief,
  type BriefField,
  briefOf,
  briefProblems,
  SCRIPT_LANGUAGES,
  TONES,
} from '@/services/scripts';
import { MoreOptions } from './brief/MoreOptions';
import { SourceChoice } from './brief/SourceChoice';
import { useWriting } from './brief/useWriting';
import { WorkingModal } from './brief/WorkingModal';
import { LengthPicker } from './LengthPicker';

export function ScriptBriefScreen() {
  const { t } = useTranslation();
  const form = useKeptForm(briefOf(useWorkspace()));
  if (form) return <BriefForm form={form} />;
  return (
    <Screen title={t('scripts.brief.title')}>
      <Pending />
    </Screen>
  );
}

function BriefForm({ form }: { form: KeptForm<Brief> }) {
  const { t } = useTranslation();
  const { value: brief, change } = form;
  const hasKey = useHasKey();
  const writing = useWriting(form);
  const [tried, setTried] = useState(false);
  const problems = briefProblems(brief);

  const field = (name: BriefField) => ({
    ...GROWING,
    label: t(`scripts.brief.${name}`),
    defaultValue: form.initial[name],
    onChangeText: (text: string) => change({ [name]: text }),
    error: problems[name] && (tried || brief[name].trim()) ? describeError(problems[name]) : undefined,
    style: growingStyle,
  });

  const writeMyself = (
    <Button
      variant={hasKey ? 'plain' : 'secondary'}
      icon="create-outline"
      label={t('scripts.brief.writeMyself')}
      onPress={writing.startEmpty}
    />
  );

  function write() {
    setTried(true);
    writing.write();
  }

  return (
    <Screen
      title={t('scripts.brief.title')}
      footer={
        <>
          {writing.error ? <Notice tone="danger" text={describeError(writing.error)} /> : null}
          {!hasKey && writeMyself}
          <Button
            variant="ai"
            icon="sparkles"
            label={t('scripts.brief.write')}
            disabled={!hasKey}
            onPress={write}
          />
        </>
      }
    >
      <NoKeyBanner />
      <Field
        {...field('topic')}
        placeholder={t(brief.source ? 'scripts.brief.topicWithSource' : 'scripts.brief.topicExample')}
        style={[growingStyle, { minHeight: 96 }]}
      />
      <SourceChoice source={brief.source} onChange={(source) => change({ source })} />
      <ChipGroup
        label={t('scripts.brief.tone')}
        options={TONES.map((value) => ({ value, label: t(`scripts.tones.${value}`) }))}
        value={brief.tone}
        onChange={(tone) => change({ tone })}
      />
      <LengthPicker seconds={brief.seconds} onChange={(seconds) => change({ seconds })} />
      <ChipGroup
        label={t('scripts.brief.language')}
        options={SCRIPT_LANGUAGES.map((value) => ({ value, label: t(`scripts.languages.${value}`) }))}
        value={brief.language}
        onChange={(language) => change({ language })}
      />
      <AppText variant="small" color="textMuted">
        {t('scripts.brief.sounds', { sample: t(`scripts.samples.${brief.language}`) })}
      </AppText>
      <MoreOptions form={form} field={field} />
      <AppText variant="caption" color="textMuted">
        {t('scripts.brief.sent')}
      </AppText>
      {hasKey && writeMyself}
      {writing.stage && <WorkingModal stage={writing.stage} topic={brief.topic} onStop={writing.stop} />}
    </Screen>
  );
}
