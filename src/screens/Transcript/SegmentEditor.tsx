import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { confirmSegment, deleteSegment, mergeWithNext, roomAround, splitSegment } from '@/captions/edits';
import type { Segment } from '@/captions/model';
import { AppText, Button, Card, Chip, Icon, type IconName, Row, Tappable } from '@/components';
import { SegmentTextField } from '@/components/captions/SegmentTextField';
import { type ColorName, sizes, space } from '@/constants/theme';
import { useHasKey } from '@/hooks/useHasKey';
import { useToast } from '@/hooks/useToast';
import { spanToOffer } from './AddSheet';
import type { Review } from './review';
import { isUnsure } from './SegmentRow';
import { SegmentTimes } from './SegmentTimes';

/** A word is heard with a little of what is around it, and a passage is sent with some silence. */
const MARGIN_MS = 250;

interface ActionProps {
  icon: IconName;
  name: 'split' | 'merge' | 'add' | 'again' | 'delete';
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

function Action({ icon, name, color = 'accentBright', ...props }: ActionProps) {
  const { t } = useTranslation();
  return (
    <Tappable label={t(`transcript.actions.${name}.label`)} style={styles.action} {...props}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="tiny" color={color} center maxFontSizeMultiplier={1.15}>
        {t(`transcript.actions.${name}.short`)}
      </AppText>
    </Tappable>
  );
}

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
  const { t } = useTranslation();
  const { session, recording, open } = review;
  const toast = useToast();
  const hasKey = useHasKey();
  const [splitting, setSplitting] = useState(false);

  function askAgain() {
    const { segments } = session.get().captions;
    const index = segments.findIndex(({ id }) => id === segment.id);
    if (index < 0) return;
    const room = roomAround(segments, index, recording.durationMs);
    const startMs = Math.max(room.startMs, segment.startMs - MARGIN_MS);
    open({ kind: 'passage', span: { startMs, endMs: Math.min(room.endMs, segment.endMs + MARGIN_MS) } });
  }

  function remove() {
    session.edit((captions) => deleteSegment(captions, segment.id));
    toast.info(t('transcript.deleted'));
  }

  return (
    <Card selected testID="caption-editor" style={styles.card}>
      {splitting ? (
        <SplitChoice review={review} segment={segment} onDone={() => setSplitting(false)} />
      ) : (
        <>
          <SegmentTimes review={review} segment={segment} />
          <SegmentTextField session={session} segment={segment} />
          {isUnsure(segment) && <UnsureWords review={review} segment={segment} />}
          <Row gap={0} style={styles.actions}>
            <Action
              name="split"
              icon="cut"
              disabled={segment.words.length < 2}
              onPress={() => setSplitting(true)}
            />
            <Action
              name="merge"
              icon="git-merge"
              disabled={isLast}
              onPress={() => session.edit((captions) => mergeWithNext(captions, segment.id))}
            />
            <Action
              name="add"
              icon="add-circle"
              onPress={() => open({ kind: 'add', span: spanToOffer(review, segment.endMs) })}
            />
            <Action
              name="again"
              icon="sparkles"
              color="violetText"
              disabled={!hasKey || !recording.readAudio}
              onPress={askAgain}
            />
            <Action name="delete" icon="trash" color="dangerText" onPress={remove} />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, paddingBottom: space.sm },
  actions: { alignItems: 'flex-start', marginHorizontal: -space.sm },
  action: { flex: 1, minHeight: sizes.touch, alignItems: 'center', gap: 2, paddingVertical: space.xs },
});
