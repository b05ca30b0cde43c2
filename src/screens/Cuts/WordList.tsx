import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isCut, keptLength, type KeptRange } from '@/captions/cuts';
import type { Segment, Span } from '@/captions/model';
import { holds } from '@/captions/spans';
import { lengthOf, spanOf } from '@/captions/timing';
import { AppText, EmptyState, Tappable } from '@/components';
import { colors, radii, sizes, space, tint } from '@/constants/theme';
import { struck, textStyle } from '@/constants/typography';
import { useKeptRanges } from '@/hooks/useKeptRanges';
import { usePlayingId } from '@/hooks/usePlayingId';
import { useStore } from '@/hooks/useStore';
import { formatDuration, formatSeconds } from '@/utils/format';
import type { Store } from '@/utils/store';
import { choose, type Cutting } from './cutting';

/** A shorter pause is part of speaking, and is not shown. */
const SHOWN_PAUSE_MS = 700;

interface RowProps {
  cutting: Cutting;
  segment: Segment;
  /** When the word before it ends. */
  afterMs: number;
  kept: readonly KeptRange[];
  playingId: Store<string | null>;
}

function PauseMark({ pause, kept }: { pause: Span; kept: readonly KeptRange[] }) {
  const { t } = useTranslation();
  const [whole, left] = [lengthOf(pause), keptLength(kept, pause)];
  if (whole < SHOWN_PAUSE_MS || left === 0) return null;
  const seconds = { whole: formatSeconds(whole), left: formatSeconds(left) };
  return (
    <AppText variant="caption" color="textMuted" style={styles.pause}>
      {t(left < whole ? 'cuts.gapShortened' : 'cuts.gap', seconds)}
    </AppText>
  );
}

const WordRow = memo(function WordRow({
  cutting: { chosen, playback },
  segment,
  afterMs,
  kept,
  playingId,
}: RowProps) {
  const { t } = useTranslation();
  const playing = useStore(playingId, (id) => id === segment.id);
  // A string, so that only the rows whose words change sides render again.
  const marks = useStore(chosen, (span) =>
    segment.words.map((word) => Number(span !== null && holds(span, word))).join(''),
  );
  const spoken = spanOf(segment.words);
  const time = formatDuration(spoken.startMs);

  function tap(span: Span) {
    chosen.set(choose(chosen.get(), span));
    playback.pause();
    playback.seek(span.startMs);
  }

  return (
    <View style={styles.item}>
      <PauseMark pause={{ startMs: afterMs, endMs: spoken.startMs }} kept={kept} />
      <View style={[styles.row, playing && styles.playing]}>
        <Tappable label={t('cuts.chooseCaption', { time })} onPress={() => tap(spoken)} style={styles.time}>
          <AppText variant="caption" color="accentBright" maxFontSizeMultiplier={1.2}>
            {time}
          </AppText>
        </Tappable>
        <View style={styles.words}>
          {segment.words.map((word, index) => {
            const cut = isCut(kept, word);
            return (
              <Tappable
                key={index}
                role="checkbox"
                aria-checked={marks[index] === '1'}
                label={cut ? t('cuts.cutWord', { word: word.text }) : word.text}
                onPress={() => tap(word)}
                style={[styles.word, marks[index] === '1' && styles.chosen]}
              >
                <AppText style={[textStyle('body', word.script === 'sinhala'), cut && struck]}>
                  {word.text}
                </AppText>
              </Tappable>
            );
          })}
        </View>
      </View>
    </View>
  );
});

/** Every word, to be tapped. Cut ones stay, struck through. */
export function WordList({ cutting }: { cutting: Cutting }) {
  const { t } = useTranslation();
  const segments = useStore(cutting.session, ({ captions }) => captions.segments);
  const kept = useKeptRanges(cutting);
  const playingId = usePlayingId(cutting);
  if (!segments.length)
    return <EmptyState icon="cut" title={t('cuts.empty.title')} text={t('cuts.empty.text')} />;
  return (
    <View style={styles.list}>
      <FlashList
        data={segments}
        extraData={kept}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <WordRow
            cutting={cutting}
            segment={item}
            afterMs={segments[index - 1]?.words.at(-1)?.endMs ?? 0}
            kept={kept}
            playingId={playingId}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: space.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radii.control },
  playing: { backgroundColor: colors.card },
  time: { minWidth: 52, minHeight: sizes.touch, paddingLeft: space.sm, justifyContent: 'center' },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  word: {
    minWidth: sizes.touch,
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: tint(colors.accent, 0.3) },
  pause: { marginLeft: 57 },
});
