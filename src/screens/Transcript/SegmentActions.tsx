import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isCut, keptRanges } from '@/captions/cuts';
import { deleteSegment, mergeWithNext, roomAround } from '@/captions/edits';
import { spanOf } from '@/captions/timing';
import { AppText, Icon, type IconName, Row, Tappable } from '@/components';
import { type ColorName, sizes, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useCutter } from '@/hooks/useCutter';
import { useHasKey } from '@/hooks/useHasKey';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { segmentIn } from '@/services/subtitles';
import { offerNewCaption } from './AddSheet';
import { MARGIN_MS, type Review } from './review';

interface ActionProps {
  icon: IconName;
  name: 'split' | 'merge' | 'add' | 'again' | 'cut' | 'restore' | 'delete';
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

/** Cuts the caption's stretch from the video, which deleting the caption does not. */
function CutAction({ review, segmentId }: { review: Review; segmentId: string }) {
  const { session, recording } = review;
  const cutter = useCutter(review);
  const words = () => segmentIn(session.get().captions, segmentId)?.words ?? [];
  const cut = useStore(session, ({ captions }) =>
    words().every((word) => isCut(keptRanges(captions.cuts, recording.durationMs), word)),
  );
  const toggle = useAction(() =>
    cut ? cutter.restore(spanOf(words())) : cutter.cut([{ ...spanOf(words()), reason: 'words' }]),
  );
  return <Action name={cut ? 'restore' : 'cut'} icon={cut ? 'refresh' : 'cut'} onPress={toggle.run} />;
}

interface SegmentActionsProps {
  review: Review;
  segmentId: string;
  isLast: boolean;
  /** Absent for a caption of one word. */
  onSplit?: () => void;
}

/** What can be done to the selected caption. It takes only the id, so that typing does not render it. */
export const SegmentActions = memo(function SegmentActions({
  review,
  segmentId,
  isLast,
  onSplit,
}: SegmentActionsProps) {
  const { t } = useTranslation();
  const { session, recording, open } = review;
  const toast = useToast();
  const hasKey = useHasKey();

  function addAfter() {
    const segment = segmentIn(session.get().captions, segmentId);
    if (segment) offerNewCaption(review, segment.endMs);
  }

  function askAgain() {
    const { segments } = session.get().captions;
    const index = segments.findIndex(({ id }) => id === segmentId);
    const segment = segments[index];
    if (!segment) return;
    const room = roomAround(segments, index, recording.durationMs);
    const startMs = Math.max(room.startMs, segment.startMs - MARGIN_MS);
    open({ kind: 'passage', span: { startMs, endMs: Math.min(room.endMs, segment.endMs + MARGIN_MS) } });
  }

  function remove() {
    session.edit((captions) => deleteSegment(captions, segmentId));
    toast.info(t('transcript.deleted'));
  }

  return (
    <Row gap={0} style={styles.actions}>
      <Action name="split" icon="git-branch" disabled={!onSplit} onPress={() => onSplit?.()} />
      <Action
        name="merge"
        icon="git-merge"
        disabled={isLast}
        onPress={() => session.edit((captions) => mergeWithNext(captions, segmentId))}
      />
      <Action name="add" icon="add-circle" onPress={addAfter} />
      <Action
        name="again"
        icon="sparkles"
        color="violetText"
        disabled={!hasKey || !recording.readAudio}
        onPress={askAgain}
      />
      <CutAction review={review} segmentId={segmentId} />
      <Action name="delete" icon="trash" color="dangerText" onPress={remove} />
    </Row>
  );
});

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', marginHorizontal: -space.sm },
  action: { flex: 1, minHeight: sizes.touch, alignItems: 'center', gap: 2, paddingVertical: space.xs },
});
