import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Cut, restoreCuts } from '@/captions/cuts';
import { firstEndingAfter, type Segment, textOf } from '@/captions/model';
import { holds } from '@/captions/spans';
import { lengthOf } from '@/captions/timing';
import { AppText, Button, IconButton, Row, Sheet } from '@/components';
import { useStore } from '@/hooks/useStore';
import { formatDuration, formatSeconds } from '@/utils/format';
import type { Cutting } from './cutting';
import { Paged } from './Paged';

/** The first words that a cut takes out. */
function openingOf(segments: readonly Segment[], cut: Cut): string {
  const first = firstEndingAfter(segments, cut.startMs);
  return textOf({
    words: segments.slice(first, first + 2).flatMap(({ words }) => words.filter((word) => holds(cut, word))),
  });
}

/** Every cut, each of which can be taken back at any time. */
export function CutListSheet({ cutting: { session, playback, open } }: { cutting: Cutting }) {
  const { t } = useTranslation();
  const { cuts = [], segments } = useStore(session, ({ captions }) => captions);

  function restore(which: (cut: Cut) => boolean) {
    session.edit((captions) => restoreCuts(captions, which));
    if (!session.get().captions.cuts) open(null);
  }
  const pauses = cuts.filter(({ reason }) => reason === 'pause').length;

  const footer = (
    <Row wrap>
      {pauses > 1 && pauses < cuts.length && (
        <Button
          compact
          variant="secondary"
          label={t('cuts.list.restorePauses')}
          onPress={() => restore(({ reason }) => reason === 'pause')}
          style={styles.grow}
        />
      )}
      <Button
        compact
        variant="secondary"
        label={t('cuts.list.restoreAll')}
        onPress={() => restore(() => true)}
        style={styles.grow}
      />
    </Row>
  );

  return (
    <Sheet title={t('cuts.list.title', { n: cuts.length })} onClose={() => open(null)} footer={footer}>
      <Paged
        items={cuts}
        render={(cut) => {
          const time = formatDuration(cut.startMs);
          const [opening, reason] = [openingOf(segments, cut), t(`cuts.reasons.${cut.reason}`)];
          const seconds = t('cuts.seconds', { seconds: formatSeconds(lengthOf(cut)) });
          return (
            <Row key={cut.id} gap={0}>
              <View style={styles.fill}>
                <AppText variant="smallStrong" numberOfLines={1}>
                  {opening || reason}
                </AppText>
                <AppText variant="caption" color="textMuted">
                  {[time, seconds, ...(opening ? [reason] : [])].join(' · ')}
                </AppText>
              </View>
              <IconButton
                icon="play"
                color="accentBright"
                label={t('cuts.hear', { time })}
                onPress={() => playback.playSpan(cut, { uncut: true })}
              />
              <IconButton
                icon="refresh"
                color="accentBright"
                label={t('cuts.list.restore', { time })}
                onPress={() => restore(({ id }) => id === cut.id)}
              />
            </Row>
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
