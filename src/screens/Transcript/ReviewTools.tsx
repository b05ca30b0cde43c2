import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Segment } from '@/captions/model';
import { AppText, Chip, IconButton, Row } from '@/components';
import { SidePreview } from '@/components/preview/SidePreview';
import { useStore } from '@/hooks/useStore';
import { sum } from '@/utils/numbers';
import { offerNewCaption } from './AddSheet';
import { NextGapChip } from './gaps/NextGapChip';
import type { Review } from './review';
import { isUnsure } from './SegmentRow';
import { RefreshChip } from './Translations';

const unsureCounts = new WeakMap<Segment, number>();

function countUnsure(segment: Segment): number {
  const count = unsureCounts.get(segment) ?? segment.words.filter((word) => word.unsure).length;
  unsureCounts.set(segment, count);
  return count;
}

/** The video beside the tools for the whole transcript. */
export function ReviewTools({ review, selectedId }: { review: Review; selectedId: string | null }) {
  const { t } = useTranslation();
  const { project, session, playback, select, open } = review;
  const navigation = useNavigation();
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

  return (
    <SidePreview {...review}>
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
            <IconButton
              filled
              icon="cut"
              color="accentBright"
              label={t('cuts.title')}
              onPress={() => navigation.navigate('Cuts', { projectId: project.id }, { pop: true })}
            />
            <IconButton
              filled
              icon="language"
              color="accentBright"
              label={t('tracks.title')}
              onPress={() => navigation.navigate('Languages', { projectId: project.id }, { pop: true })}
            />
          </>
        )}
        <RefreshChip review={review} />
        <NextGapChip review={review} selectedId={selectedId} />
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
    </SidePreview>
  );
}
