import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ChipGroup, NoKeyBanner, Notice, ProgressBar, Screen } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useHasKey } from '@/hooks/useHasKey';
import { useStore } from '@/hooks/useStore';
import { useTask } from '@/hooks/useTask';
import { describeError } from '@/i18n/i18n';
import { type Asset, assetsOf, toolTask } from '@/services/assets';
import { keepRunning } from '@/services/background';
import {
  findVoiceover,
  type Photo,
  textOfBeats,
  videoFromVoiceover,
  voiceoverFor,
  voiceoverFormOf,
  VOICES,
} from '@/services/voiceover';
import { BeatRow, type ListedBeat } from './BeatRow';

export interface VideoSource {
  beats: ListedBeat[];
  /** The voice, where it has been made already. */
  asset?: Asset;
  name?: string;
  scriptId?: string;
}

export function VideoForm({ asset, ...source }: VideoSource) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const hasKey = useHasKey();
  const [speaking, timing] = [useTask(toolTask('voiceover')), useTask()];
  const [beats, setBeats] = useState(source.beats);
  const usualVoice = useStore(voiceoverFormOf(workspace), (form) => form.voice);
  const [voice = usualVoice, setVoice] = useState<typeof usualVoice>();
  const reading = { text: textOfBeats(beats), voice };
  const hasVoice = useStore(assetsOf(workspace).records, ({ items }) =>
    Boolean(asset ?? findVoiceover(items.values(), reading)),
  );

  const make = useAttempt(async () => {
    const project = await keepRunning(
      { title: t('common.appName'), text: t('makeVideo.working') },
      async () => {
        const spoken = asset ?? (await voiceoverFor(workspace, reading));
        return timing.run((controls) =>
          videoFromVoiceover(workspace, spoken, { ...source, beats }, controls),
        );
      },
    );
    if (navigation.isFocused())
      navigation.navigate(project.captioned ? 'Editor' : 'Transcript', { projectId: project.id });
  });

  const setPhoto = (index: number) => (photo?: Photo) =>
    setBeats((held) => held.map((beat, at) => (at === index ? { ...beat, photo } : beat)));
  const photoAt = (index: number) =>
    [...beats.slice(0, index).reverse(), ...beats.slice(index)].find(({ photo }) => photo)?.photo;

  const running = timing.status ? timing : speaking;
  const label = t(timing.status ? 'makeVideo.working' : 'tools.working.voiceover');
  const footer =
    make.busy && running.status ? (
      <>
        <AppText variant="smallStrong" aria-live="polite">
          {label}
        </AppText>
        <ProgressBar share={running.status.share} label={label} />
        <Button compact variant="secondary" label={t('common.cancel')} onPress={running.cancel} />
      </>
    ) : (
      <>
        {make.error !== undefined && <Notice tone="danger" text={describeError(make.error)} />}
        <AppText variant="caption" color="textSoft" center>
          {t(hasVoice ? 'scripts.onward.captionText' : 'makeVideo.sends')}
        </AppText>
        <Button
          variant={hasVoice ? 'primary' : 'ai'}
          icon={hasVoice ? 'film' : 'sparkles'}
          label={t('makeVideo.title')}
          busy={make.busy}
          disabled={!hasVoice && !hasKey}
          onPress={make.run}
        />
      </>
    );

  return (
    <Screen title={t('makeVideo.title')} footer={footer}>
      {!hasVoice && <NoKeyBanner />}
      {!asset && (
        <ChipGroup
          tone="ai"
          label={t('tools.voiceover.voice')}
          options={VOICES.map((value) => ({ value, label: t(`tools.voiceover.voices.${value}`) }))}
          value={voice}
          onChange={setVoice}
        />
      )}
      <AppText variant="small" color="textSoft">
        {t(beats.length ? 'makeVideo.hint' : 'makeVideo.noText')}
      </AppText>
      {beats.map((beat, index) => (
        <BeatRow key={index} beat={beat} carried={photoAt(index)} onChange={setPhoto(index)} />
      ))}
      {!hasVoice && (
        <AppText variant="caption" color="textMuted">
          {t('tools.freeKeyTerms')}
        </AppText>
      )}
    </Screen>
  );
}
