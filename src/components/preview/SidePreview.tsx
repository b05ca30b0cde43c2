import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { frameSize } from '@/captions/framing';
import { space } from '@/constants/theme';
import type { OpenProject } from '@/hooks/useCaptionSession';
import type { Playback } from '@/hooks/usePlayback';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import { clamp } from '@/utils/numbers';
import { PlayButton } from './PlayButton';
import { Row } from '../layout/Row';
import { Clock, Scrubber } from './Scrubber';
import { VideoPreview } from './VideoPreview';

const PREVIEW = { shareOfWindow: 0.17, least: 100, most: 160, widest: 112 };

type Shown = Pick<OpenProject, 'project' | 'session'> & { playback: Playback };

/** Alone in following the words, so that typing renders none of the tools. */
function Preview({
  project,
  session,
  playback,
  style,
}: Shown & Pick<ComponentProps<typeof VideoPreview>, 'style'>) {
  const captions = useStore(session, (state) => state.captions);
  return <VideoPreview playback={playback} frame={project.video} captions={captions} style={style} />;
}

/** The video, small, with its transport and a screen's tools beside it. It gives its room to the keyboard. */
export function SidePreview({ project, session, playback, children }: Shown & { children: ReactNode }) {
  const wide = useWide();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const height = clamp(useWindowDimensions().height * PREVIEW.shareOfWindow, PREVIEW.least, PREVIEW.most);
  const frame = frameSize(
    project.video,
    useStore(session, ({ captions }) => captions.shape),
  );
  const shape = frame.width / frame.height;
  const width = Math.min(PREVIEW.widest, height * shape);
  return (
    <View style={[styles.tools, wide ? styles.side : styles.top, typing && !wide && styles.hidden]}>
      <Preview
        {...{ project, session, playback }}
        style={wide ? [styles.large, { aspectRatio: shape }] : { width, height: width / shape }}
      />
      <View style={[styles.controls, !wide && styles.fill]}>
        <Row gap={space.xs}>
          <PlayButton playback={playback} />
          <Scrubber playback={playback} durationMs={project.video.durationMs} />
          <Clock playback={playback} durationMs={project.video.durationMs} />
        </Row>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
  top: { flexDirection: 'row', alignItems: 'center' },
  side: { width: '42%', paddingRight: 0 },
  hidden: { display: 'none' },
  fill: { flex: 1 },
  large: { width: '100%', flexShrink: 1 },
  controls: { gap: space.sm },
});
