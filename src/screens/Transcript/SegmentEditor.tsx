import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { confirmSegment, splitSegment } from '@/captions/edits';
import type { Segment } from '@/captions/model';
import { AppText, Button, Card, Chip, Row } from '@/components';
import { SegmentTextField } from '@/components/captions/SegmentTextField';
import { space } from '@/constants/theme';
import { MARGIN_MS, type Review } from './review';
import { SegmentActions } from './SegmentActions';
import { isUnsure } from './SegmentRow';
import { SegmentTimes } from './SegmentTimes';

interface PartProps {
  review: Review;
  segment: Segment;
}

function SplitChoice({ review, segment, onDone }: PartProps & { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="small" color="textSoft">
        {t('transcript.splitHint')}
      </AppText>
      <Row wrap>
        {segment.words.map((word, index) => (
          <Chip
            key={word.id}
            label={word.text}
            disabled={index === 0}
            onPress={() => {
              review.session.edit((captions) => splitSegment(captions, segment.id, index));
              onDone();
            }}
          />
        ))}
      </Row>
      <Button compact variant="plain" label={t('common.cancel')} onPress={onDone} />
    </>
  );
}

function UnsureWords({ review: { session, playback }, segment }: PartProps) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {segment.words
        .filter((word) => word.unsure)
        .map(({ id, text, startMs, endMs }) => (
          <Chip
            key={id}
            tone="warning"
            icon="help-circle"
            label={text}
            onPress={() => playback.playSpan({ startMs: startMs - MARGIN_MS, endMs: endMs + MARGIN_MS })}
          />
        ))}
      <Chip
        tone="success"
        icon="checkmark"
        label={t('transcript.unsure.confirm')}
        onPress={() => session.edit((captions) => confirmSegment(captions, segment.id))}
      />
    </Row>
  );
}

/** The selected caption: its times, its text and what can be done to it. */
export function SegmentEditor({ review, segment, isLast }: PartProps & { isLast: boolean }) {
  const [splitting, setSplitting] = useState(false);
  const split = useCallback(() => setSplitting(true), []);
  return (
    <Card selected testID="caption-editor" style={styles.card}>
      {splitting ? (
        <SplitChoice review={review} segment={segment} onDone={() => setSplitting(false)} />
      ) : (
        <>
          <SegmentTimes review={review} segment={segment} />
          <SegmentTextField session={review.session} segment={segment} playback={review.playback} />
          {isUnsure(segment) && <UnsureWords review={review} segment={segment} />}
          <SegmentActions
            review={review}
            segmentId={segment.id}
            isLast={isLast}
            onSplit={segment.words.length > 1 ? split : undefined}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, paddingBottom: space.sm },
});
