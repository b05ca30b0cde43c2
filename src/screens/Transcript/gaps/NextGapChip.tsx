import { useTranslation } from 'react-i18next';
import { Chip } from '@/components';
import { useStore } from '@/hooks/useStore';
import type { Review } from '../review';
import { listedGaps, rowsOf } from './rows';

/** Says how many gaps there are, wherever the list is scrolled to, and goes to each in turn. */
export function NextGapChip({ review, selectedId }: { review: Review; selectedId: string | null }) {
  const { t } = useTranslation();
  const count = useStore(review.session, ({ captions }) => listedGaps(captions).length);
  if (count === 0) return null;

  function next() {
    const { captions } = review.session.get();
    const gaps = listedGaps(captions);
    const fromMs = rowsOf(captions).find(({ id }) => id === selectedId)?.startMs ?? -1;
    review.select((gaps.find(({ startMs }) => startMs > fromMs) ?? gaps[0]!).id);
  }

  return <Chip tone="warning" icon="ear" label={t('transcription.gaps.next', { n: count })} onPress={next} />;
}
