import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moveWordEdge, shiftAll } from '@/captions/edits';
import { AppText, Chip, IconButton, Row, Stepper } from '@/components';
import { useStore } from '@/hooks/useStore';
import { formatTime } from '@/utils/format';
import { useEditor } from '../editor';

const NUDGE_MS = 20;
const SHIFT_MS = 100;

function EdgeNudger({ edge }: { edge: 'start' | 'end' }) {
  const { t } = useTranslation();
  const { session, selection, durationMs } = useEditor();
  const selected = useStore(selection);
  if (!selected) return null;
  const { segment, word } = selected;
  const atMs = edge === 'start' ? word.startMs : word.endMs;
  const name = t(`editor.timing.${edge}`);
  const nudge = (byMs: number) => () =>
    session.edit((captions) => moveWordEdge(captions, segment.id, word.id, edge, atMs + byMs, durationMs));
  return (
    <Row gap={0} style={styles.fill}>
      <IconButton
        filled
        icon="remove"
        label={t('editor.timing.earlier', { name })}
        onPress={nudge(-NUDGE_MS)}
      />
      <View style={styles.fill}>
        <AppText variant="tiny" color="textMuted" center maxFontSizeMultiplier={1.1}>
          {name}
        </AppText>
        <AppText testID={`word-${edge}`} variant="label" center maxFontSizeMultiplier={1.1}>
          {formatTime(atMs)}
        </AppText>
      </View>
      <IconButton filled icon="add" label={t('editor.timing.later', { name })} onPress={nudge(NUDGE_MS)} />
    </Row>
  );
}

function WordRow() {
  const { t } = useTranslation();
  const { selection, playback, stepWord } = useEditor();
  const word = useStore(selection, (selected) => selected?.word);
  return (
    <Row>
      <IconButton icon="chevron-back" label={t('editor.timing.previousWord')} onPress={() => stepWord(-1)} />
      <View style={[styles.fill, styles.centred]}>
        {word ? (
          <Chip
            icon="volume-high"
            label={t('editor.timing.hear', { word: word.text })}
            onPress={() => playback.playSpan(word)}
          />
        ) : (
          <AppText variant="small" color="textSoft" center>
            {t('editor.timing.pickWord')}
          </AppText>
        )}
      </View>
      <IconButton icon="chevron-forward" label={t('editor.timing.nextWord')} onPress={() => stepWord(1)} />
    </Row>
  );
}

export function TimingPanel() {
  const { t } = useTranslation();
  const { session, durationMs } = useEditor();
  return (
    <>
      <Row gap={12}>
        <EdgeNudger edge="start" />
        <EdgeNudger edge="end" />
      </Row>
      <WordRow />
      <Stepper
        label={t('editor.timing.shiftAll')}
        text={t('editor.timing.seconds', { n: SHIFT_MS / 1000 })}
        onStep={(direction) =>
          session.edit((captions) => shiftAll(captions, direction * SHIFT_MS, durationMs))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
});
