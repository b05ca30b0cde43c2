import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Pending, Row, Sheet } from '@/components';
import { PlayButton } from '@/components/preview/PlayButton';
import { Clock, Scrubber } from '@/components/preview/Scrubber';
import { VideoPreview } from '@/components/preview/VideoPreview';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { usePlayback } from '@/hooks/usePlayback';
import { type ExportRecord, exportsOf } from '@/services/exports';
import type { LocalFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';

const HEIGHT_SHARE = 0.55;

function Player({ file, video }: { file: LocalFile; video: VideoInfo }) {
  const playback = usePlayback(file, video);
  const window = useWindowDimensions();
  const height = Math.min(window.height * HEIGHT_SHARE, (window.width * video.height) / video.width);
  return (
    <>
      <VideoPreview playback={playback} frame={video} style={{ height }} />
      <Row>
        <PlayButton playback={playback} />
        <Scrubber playback={playback} durationMs={video.durationMs} />
        <Clock playback={playback} durationMs={video.durationMs} />
      </Row>
    </>
  );
}

interface ExportPlayerProps {
  title: string;
  record: ExportRecord;
  /** An export of the first release is as long as its source. */
  source: VideoInfo;
  onClose: () => void;
}

/** Plays the exported file itself. */
export function ExportPlayer({ title, record, source, onClose }: ExportPlayerProps) {
  const { history } = exportsOf(useWorkspace());
  const { value: file, error } = useLoaded(useCallback(() => history.open(record), [history, record]));
  const video = useMemo(() => {
    const { durationMs, width, height, frameRate, hasAudio } = source;
    return {
      width,
      height,
      frameRate,
      hasAudio,
      ...record.video,
      durationMs: record.video?.durationMs ?? durationMs,
    };
  }, [record, source]);
  return (
    <Sheet title={title} onClose={onClose}>
      {file ? <Player file={file} video={video} /> : <Pending error={error} />}
    </Sheet>
  );
}
