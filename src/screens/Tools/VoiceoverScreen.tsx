import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Pending } from '@/components';
import { LanguageModePicker } from '@/components/projects/LanguageModePicker';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useConfirm } from '@/hooks/useConfirm';
import { useKeptForm } from '@/hooks/useKeptForm';
import { useLoaded } from '@/hooks/useLoaded';
import { i18n } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { lengthError } from '@/services/assets';
import { makeVoiceover, receiveText, splitText, voiceoverFormOf, VOICES } from '@/services/voiceover';
import { TextField } from './assets/TextField';
import { ToolScreen } from './assets/ToolScreen';
import { useTool } from './assets/useTool';

/** A script sent here goes into the stored form before the form is shown. */
export function VoiceoverScreen({ route }: ScreenProps<'Voiceover'>) {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const text = route.params?.text;

  const { value: received, error } = useLoaded(
    useCallback(async () => {
      const mayReplace = () =>
        confirm({
          title: i18n.t('tools.voiceover.replace.title'),
          text: i18n.t('tools.voiceover.replace.text'),
          confirmLabel: i18n.t('tools.voiceover.replace.confirm'),
          cancelLabel: i18n.t('tools.voiceover.replace.cancel'),
        });
      if (text) await receiveText(workspace, text, mayReplace);
      return true;
    }, [workspace, text, confirm]),
  );
  return received ? <VoiceoverForm /> : <Pending error={error} />;
}

function VoiceoverForm() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const form = useKeptForm(voiceoverFormOf(workspace));
  const tool = useTool('voiceover');
  if (!form) return <Pending />;
  const { value: reading, change } = form;
  const requests = lengthError(reading.text) ? 0 : splitText(reading.text).length;

  return (
    <ToolScreen
      tool={tool}
      title={t('home.tools.voiceover.title')}
      sends="text"
      make={{
        label: t('tools.voiceover.make'),
        onPress: () => tool.run(() => makeVoiceover(workspace, reading)),
      }}
      remedy={requests > 1 ? { text: t('tools.voiceover.resumes') } : undefined}
    >
      <TextField
        label={t('tools.voiceover.text')}
        placeholder={t('tools.voiceover.placeholder')}
        hint={requests ? t('tools.voiceover.requests', { n: requests }) : undefined}
        text={reading.text}
        onChangeText={(text) => {
          change({ text });
          tool.clearError();
        }}
      />
      <LanguageModePicker
        label={t('tools.voiceover.language')}
        value={reading.language}
        onChange={(language) => change({ language })}
      />
      <ChipGroup
        tone="ai"
        label={t('tools.voiceover.voice')}
        options={VOICES.map((value) => ({ value, label: t(`tools.voiceover.voices.${value}`) }))}
        value={reading.voice}
        onChange={(voice) => change({ voice })}
      />
    </ToolScreen>
  );
}
