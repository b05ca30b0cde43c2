import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LanguageMode } from '@/captions/model';
import { AppText, Button, IconButton, ListRow, NoKeyBanner, Sheet } from '@/components';
import { KitChoice } from '@/components/kits/KitChoice';
import { LanguageModePicker } from '@/components/projects/LanguageModePicker';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useHasKey } from '@/hooks/useHasKey';
import { useMayTranscribe } from '@/hooks/useStartTranscription';
import { describeError } from '@/i18n/i18n';
import { discardScratch } from '@/services/exports';
import { importVideo } from '@/services/projects';
import { queueOf } from '@/services/queue';
import { settingsOf } from '@/services/settings';
import type { Project } from '@/types/project';
import { aspectOf } from '@/captions/aspect';
import { formatDuration } from '@/utils/format';
import type { Candidate } from './useNewProject';

function CandidateRow({
  candidate: { file, video, error },
  onRemove,
}: {
  candidate: Candidate;
  onRemove?: () => void;
}) {
  const { t } = useTranslation();
  const remove = onRemove && (
    <IconButton
      icon="close"
      color="textMuted"
      label={t('home.new.remove', { name: file.name })}
      onPress={onRemove}
    />
  );
  if (!video)
    return (
      <ListRow
        icon="alert-circle"
        tone="danger"
        label={file.name}
        description={describeError(error)}
        trailing={remove}
      />
    );
  if (video.soundOnly) {
    const description = `${formatDuration(video.durationMs)} · ${t('home.new.soundOnly')}`;
    return <ListRow icon="musical-notes" label={file.name} description={description} trailing={remove} />;
  }
  const facts = `${formatDuration(video.durationMs)} · ${t(`home.aspects.${aspectOf(video)}`)} · ${video.width}×${video.height}`;
  return video.hasAudio ? (
    <ListRow icon="film" label={file.name} description={facts} trailing={remove} />
  ) : (
    <ListRow
      icon="volume-mute"
      tone="warning"
      label={file.name}
      description={`${facts}\n${t('home.new.noAudio')}`}
      trailing={remove}
    />
  );
}

interface NewProjectSheetProps {
  candidates: Candidate[];
  onChange: (change: (candidates: Candidate[]) => Candidate[]) => void;
  onPickAgain: () => void;
}

/** Asks for the language, then makes the projects. It waits, hidden, while the Paywall or Key setup is open. */
export function NewProjectSheet({ candidates, onChange, onPickAgain }: NewProjectSheetProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const hasKey = useHasKey();
  const mayTranscribe = useMayTranscribe();
  const [languageMode, setLanguageMode] = useState<LanguageMode>(settingsOf(workspace).get().defaultLanguage);
  const [kitId, setKitId] = useState<string>();
  const usable = candidates.flatMap(({ file, video }) => (video ? [{ file, video }] : []));
  const spoken = usable.filter(({ video }) => video.hasAudio);
  const hide = () => onChange(() => []);
  /** Also frees the picker's copies of videos that did not become projects. */
  const close = () => {
    for (const { file } of candidates) if (file.temporary) void discardScratch(file);
    hide();
  };
  const drop = (file: Candidate['file']) => onChange((held) => held.filter((other) => other.file !== file));

  /** Each video leaves the list as its project is made, so a failure part-way repeats none. */
  async function importEach(then?: (project: Project) => Promise<unknown>) {
    const made: Project[] = [];
    for (const { file, video } of usable) {
      const project = await importVideo(workspace, file, { languageMode, video, kitId });
      made.push(project);
      try {
        await then?.(project);
      } finally {
        drop(file);
      }
    }
    close();
    return made;
  }

  const transcribe = useAction(async () => {
    const verdict = await mayTranscribe(spoken.map(({ video }) => video));
    if (verdict === 'declined') close();
    if (verdict !== 'yes') return;
    await importEach(async ({ id, video }) => video.hasAudio && queueOf(workspace).enqueue(id));
    navigation.navigate('Tabs', { screen: 'Queue' });
  });

  const captionByHand = useAction(async () => {
    const [first, second] = await importEach();
    if (first && !second) navigation.navigate('Transcript', { projectId: first.id });
  });

  const busy = transcribe.busy || captionByHand.busy;
  const rows = candidates.map((candidate) => (
    <CandidateRow
      key={candidate.file.uri}
      candidate={candidate}
      onRemove={candidates.length > 1 && !busy ? () => drop(candidate.file) : undefined}
    />
  ));

  const footer =
    usable.length === 0 ? (
      <Button label={t('home.new.pickAnother')} onPress={onPickAgain} />
    ) : (
      <>
        {spoken.length > 0 && (
          <Button
            variant="ai"
            icon="sparkles"
            label={t('home.new.transcribe')}
            disabled={!hasKey || busy}
            busy={transcribe.busy}
            onPress={transcribe.run}
          />
        )}
        <Button
          variant={spoken.length > 0 ? 'secondary' : 'primary'}
          label={t('home.new.byHand')}
          disabled={busy}
          busy={captionByHand.busy}
          onPress={captionByHand.run}
        />
      </>
    );

  return (
    <Sheet visible={useIsFocused()} title={t('home.new.title')} onClose={busy ? hide : close} footer={footer}>
      {candidates.length === 1 && rows}
      {spoken.length > 0 && (
        <>
          <AppText variant="label" color="textSoft" aria-hidden>
            {t('home.new.language')}
          </AppText>
          <LanguageModePicker
            label={t('home.new.language')}
            value={languageMode}
            onChange={setLanguageMode}
          />
          <AppText variant="caption" color="textMuted">
            {t(`home.new.languageHints.${languageMode}`)}
          </AppText>
          <NoKeyBanner />
        </>
      )}
      {usable.length > 0 && <KitChoice value={kitId} onChange={setKitId} />}
      {/* A long list would push the question out of sight. */}
      {candidates.length > 1 && rows}
    </Sheet>
  );
}
