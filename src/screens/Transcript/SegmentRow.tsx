import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { isCut } from '@/captions/cuts';
import type { Segment } from '@/captions/model';
import { editableText } from '@/captions/words';
import { AppText, Badge, Card, Row } from '@/components';
import { colors, space, tint } from '@/constants/theme';
import { struck, textStyle } from '@/constants/typography';
import { useKeptRanges } from '@/hooks/useKeptRanges';
import { useStore } from '@/hooks/useStore';
import { formatTime } from '@/utils/format';
import type { Store } from '@/utils/store';
import type { Review } from './review';

interface SegmentRowProps {
  review: Review;
  segment: Segment;
  /** The id of the caption that is playing. */
  playingId: Store<string | null>;
}

export const isUnsure = (segment: Segment): boolean => segment.words.some((word) => word.unsure);

/** A caption at rest. A tap plays it and opens it for editing. */
export const SegmentRow = memo(function SegmentRow({ review, segment, playingId }: SegmentRowProps) {
  const { t } = useTranslation();
  const playing = useStore(playingId, (id) => id === segment.id);
  const text = editableText(segment);
  const unsure = isUnsure(segment);
  const kept = useKeptRanges(review);
  const cutCount = segment.words.filter((word) => isCut(kept, word)).length;
  const cut = cutCount === segment.words.length;
  const times = `${formatTime(segment.startMs)} – ${formatTime(segment.endMs)}`;
  const sinhala = segment.words.some((word) => word.script === 'sinhala');
  return (
    <Card
      testID="caption-row"
      selected={playing}
      label={[
        text,
        times,
        ...(cut ? [t('cuts.cutBadge')] : []),
        ...(unsure ? [t('transcript.unsure.badge')] : []),
      ].join(', ')}
      onPress={() => {
        review.select(segment.id);
        review.playback.playSpan(segment);
      }}
      style={styles.card}
    >
      <Row style={styles.head}>
        <AppText variant="caption" color="accentBright">
          {times}
        </AppText>
        {cut && <Badge icon="cut" label={t('cuts.cutBadge')} />}
        {unsure && !cut && <Badge tone="warning" icon="help-circle" label={t('transcript.unsure.badge')} />}
      </Row>
      <AppText style={textStyle('body', sinhala)}>
        {unsure || cutCount > 0
          ? segment.words.map((word) => (
              <Text key={word.id}>
                <Text style={isCut(kept, word) ? struck : word.unsure && styles.unsure}>{word.text}</Text>
                {word.breakAfter ? '\n' : ' '}
              </Text>
            ))
          : text}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  head: { justifyContent: 'space-between' },
  // An underline would cut through the signs below Sinhala letters.
  unsure: {
    color: colors.warning,
    backgroundColor: tint(colors.warning, 0.2),
  },
});
