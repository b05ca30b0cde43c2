import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, ChipGroup, IconButton, Pending, Row, Sheet } from '@/components';
import { PlayButton } from '@/components/preview/PlayButton';
import { Clock, Scrubber } from '@/components/preview/Scrubber';
import { VideoPreview } from '@/components/preview/VideoPreview';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useLoaded } from '@/hooks/useLoaded';
import { usePlayback } from '@/hooks/usePlayback';
import { formatMoment } from '@/i18n/dates';
import { inspectVideo } from '@/services/projects';
import { recordingsOf, type Take } from '@/services/recording';
import type { PickedFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';
import { formatBytes } from '@/utils/format';

function TakePlayer({ file, video }: { file: PickedFile; video: VideoInfo }) {
  const playback = usePlayback(file, video);
  const { width, height } = useWindowDimensions();
  const fitted = Math.min(0.36 * height, (width * video.height) / video.width);
  return (
    <>
      <VideoPreview playback={playback} frame={video} style={{ height: fitted }} />
      <Row>
        <PlayButton playback={playback} />
        <Scrubber playback={playback} durationMs={video.durationMs} />
        <Clock playback={playback} durationMs={video.durationMs} />
      </Row>
    </>
  );
}

interface TakesSheetProps {
  takes: Take[];
  take: Take;
  /** For the project that a take becomes. */
  title: string;
  onChoose: (take?: Take) => void;
  onCaption: (file: PickedFile) => void;
  onRetake: () => void;
}

export function TakesSheet({ takes, take, title, onChoose, onCaption, onRetake }: TakesSheetProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const recordings = recordingsOf(useWorkspace());
  const { scriptId, startedAtMs } = take;
  const { value: opened, error } = useLoaded(
    useCallback(async () => {
      const file = await recordings.open({ scriptId, startedAtMs }, title);
      return { file, video: await inspectVideo(file) };
    }, [recordings, scriptId, startedAtMs, title]),
  );

  const remove = useAction(async () => {
    const question = { title: t('recording.deleteTitle'), text: t('recording.deleteText') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await recordings.remove(take);
    onChoose(takes.filter((each) => each !== take).at(-1));
  });

  const footer = (
    <>
      <Button
        icon="film"
        label={t('recording.caption')}
        disabled={!opened}
        onPress={() => opened && onCaption(opened.file)}
      />
      <Row>
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('recording.retake')}
          onPress={onRetake}
          style={styles.fill}
        />
        <IconButton filled icon="trash-outline" label={t('recording.delete')} onPress={remove.run} />
      </Row>
    </>
  );
  const facts = [formatMoment(startedAtMs), opened && formatBytes(opened.file.sizeBytes)];

  return (
    <Sheet title={t('recording.takes')} onClose={() => onChoose(undefined)} footer={footer}>
      {opened ? <TakePlayer key={startedAtMs} {...opened} /> : <Pending error={error} />}
      <ChipGroup
        label={facts.filter(Boolean).join(' · ')}
        options={takes.map((each, index) => ({
          value: each.startedAtMs,
          label: t('recording.take', { n: index + 1 }),
        }))}
        value={startedAtMs}
        onChange={(chosen) => onChoose(takes.find((each) => each.startedAtMs === chosen))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
