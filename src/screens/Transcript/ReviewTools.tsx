import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { frameSize } from '@/captions/framing';
import type { Segment } from '@/captions/model';
import { AppText, Chip, IconButton, Row } from '@/components';
import { PlayButton } from '@/components/PlayButton';
import { Clock, Scrubber } from '@/components/Scrubber';
import { VideoPreview } from '@/components/VideoPreview';
import { space } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import { clamp, sum } from '@/utils/numbers';
import { offerNewCaption } from './AddSheet';
import type { Review } from './review';
import { isUnsure } from './SegmentRow';

const PREVIEW = { shareOfWindow: 0.17, least: 100, most: 160, widest: 112 };

const unsureCounts = new WeakMap<Segment, number>();

function countUnsure(segment: Segment): number {
  const count = unsureCounts.get(segment) ?? segment.words.filter((word) => word.unsure).length;
  unsureCounts.set(segment, count);
  return count;
}

/** Alone in following the words, so that typing renders none of the tools. */
function Preview({ review, style }: { review: Review } & Pick<ComponentProps<typeof VideoPreview>, 'style'>) {
  const captions = useStore(review.session, (state) => state.captions);
  return (
    <VideoPreview playback={review.playback} frame={review.project.video} captions={captions} style={style} />
  );
}

/** The video, small, beside the tools for the whole transcript. It gives its room to the keyboard. */
export function ReviewTools({ review, selectedId }: { review: Review; selectedId: string | null }) {
  const { t } = useTranslation();
  const { project, session, playback, select, open } = review;
  const wide = useWide();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const count = useStore(session, ({ captions }) => captions.segments.length);
  const unsureCount = useStore(session, ({ captions }) => sum(captions.segments.map(countUnsure)));

  function nextUnsure() {
    const { segments } = session.get().captions;
    const after = segments.findIndex(({ id }) => id === selectedId);
    const next = segments.slice(after + 1).find(isUnsure) ?? segments.find(isUnsure);
    if (!next) return;
    select(next.id);
    playback.playSpan(next);
  }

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
        review={review}
        style={wide ? [styles.large, { aspectRatio: shape }] : { width, height: width / shape }}
      />
      <View style={[styles.controls, !wide && styles.fill]}>
        <Row gap={space.xs}>
          <PlayButton playback={playback} />
          <Scrubber playback={playback} durationMs={project.video.durationMs} />
          <Clock playback={playback} durationMs={project.video.durationMs} />
        </Row>
        <Row wrap>
          {count > 0 && (
            <>
              <IconButton
                filled
                icon="search"
                color="accentBright"
                label={t('transcript.find.title')}
                onPress={() => open({ kind: 'find' })}
              />
              <IconButton
                filled
                icon="add"
                color="accentBright"
                label={t('transcript.add.title')}
                onPress={() => offerNewCaption(review, playback.timeMs.get())}
              />
            </>
          )}
          {unsureCount > 0 ? (
            <Chip
              tone="warning"
              icon="help-circle"
              label={t('transcript.unsure.next', { n: unsureCount })}
              onPress={nextUnsure}
            />
          ) : (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {count > 0 ? t('transcript.summary', { n: count }) : project.name}
            </AppText>
          )}
        </Row>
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
