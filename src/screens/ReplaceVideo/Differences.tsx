import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Span } from '@/captions/model';
import { AppText, Card, ListRow, Notice, SectionTitle } from '@/components';
import type { Comparison } from '@/services/projects';
import { formatDuration } from '@/utils/format';
import { sum } from '@/utils/numbers';

const MOST_LISTED = 50;

function Passages({
  title,
  hint,
  spans,
}: {
  title: string;
  hint: string;
  spans: (Span & { text?: string })[];
}) {
  const { t } = useTranslation();
  if (spans.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        <AppText variant="small" color="textSoft">
          {hint}
        </AppText>
        {spans.slice(0, MOST_LISTED).map(({ startMs, endMs, text }) => (
          <View key={startMs} testID="difference">
            <AppText variant="smallStrong" color="accentBright">
              {`${formatDuration(startMs)}–${formatDuration(endMs + 999)}`}
            </AppText>
            {text ? <AppText numberOfLines={4}>{text}</AppText> : null}
          </View>
        ))}
        {spans.length > MOST_LISTED && (
          <AppText variant="small" color="textMuted">
            {t('replaceVideo.more', { n: spans.length - MOST_LISTED })}
          </AppText>
        )}
      </Card>
    </>
  );
}

/** What replacing the video would do to the captions. */
export function Differences({
  comparison: { file, video, match, words, lost, added },
}: {
  comparison: Comparison;
}) {
  const { t } = useTranslation();
  const found = words - sum(lost.map((passage) => passage.words));
  const summary = match ? t('replaceVideo.found', { n: found, total: words }) : t('replaceVideo.unmoved');
  return (
    <>
      <ListRow icon="film" label={file.name} description={formatDuration(video.durationMs)} />
      <Notice tone={found < words / 2 ? 'warning' : 'success'} text={summary} />
      <Passages title={t('replaceVideo.lost')} hint={t('replaceVideo.lostHint')} spans={lost} />
      <Passages title={t('replaceVideo.added')} hint={t('replaceVideo.addedHint')} spans={added} />
    </>
  );
}
