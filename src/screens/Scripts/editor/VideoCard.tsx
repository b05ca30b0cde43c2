import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components';

/** The two ways from a script to a video, besides filming it in the teleprompter. */
export function VideoCard({ onCaption, onMake }: { onCaption: () => void; onMake: () => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon="film"
        label={t('scripts.onward.caption')}
        description={t('scripts.onward.captionText')}
        onPress={onCaption}
      />
      <ListRow
        icon="images"
        tone="ai"
        label={t('makeVideo.offer')}
        description={t('makeVideo.offerText')}
        onPress={onMake}
      />
    </Card>
  );
}
