import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moveWordEdge, shiftAll } from '@/captions/edits';
import { AppText, Chip, IconButton, Row, Stepper } from '@/components';
import { useStore } from '@/hooks/useStore';
import { formatTime } from '@/utils/format';
import { useEditor, usePart } from '../editor';

const NUDGE_MS = 20;
const SHIFT_MS = 100;

type Edge = 'start' | 'end';

/** Alone in following the word's times, so that a drag renders nothing else here. */
function EdgeTime({ edge }: { edge: Edge }) {
  const atMs = useStore(useEditor().selection, (selected) => selected?.word[`${edge}Ms`] ?? 0);
  return (
    <AppText testID={`word-${edge}`} variant="label" center maxFontSizeMultiplier={1.1}>
      {formatTime(atMs)}
    </AppText>
  );
}

function EdgeNudger({ edge }: { edge: Edge }) {
  const { t } = useTranslation();
  const { selection, retime, durationMs } = useEditor();
  if (!useStore(selection, (selected) => selected !== null)) return null;
  const name = t(`editor.timing.${edge}`);
  const nudge = (byMs: number) => () =>
    retime((captions, { segment, word }) =>
      moveWordEdge(captions, segment.id, word.id, edge, word[`${edge}Ms`] + byMs, durationMs),
    );
  return (
    <Row gap={0} style={styles.fill}>
      <IconButton
        filled
        repeats
        icon="remove"
        label={t('editor.timing.earlier', { name })}
        onPress={nudge(-NUDGE_MS)}
      />
      <View style={styles.fill}>
        <AppText variant="tiny" color="textMuted" center maxFontSizeMultiplier={1.1}>
          {name}
        </AppText>
        <EdgeTime edge={edge} />
      </View>
      <IconButton
        filled
        repeats
        icon="add"
        label={t('editor.timing.later', { name })}
        onPress={nudge(NUDGE_MS)}
      />
    </Row>
  );
}

function WordRow() {
  const { t } = useTranslation();
  const { selection, playback } = useEditor();
  const { stepWord } = selection;
  const word = useStore(selection, (selected) => selected?.word.text);
  return (
    <Row>
      <IconButton
        repeats
        icon="chevron-back"
        label={t('editor.timing.previousWord')}
        onPress={() => stepWord(-1)}
      />
      <View style={[styles.fill, styles.centred]}>
        {word ? (
          <Chip
            icon="volume-high"
            label={t('editor.timing.hear', { word })}
            onPress={() => playback.playSpan(selection.get()!.word)}
          />
        ) : (
          <AppText variant="small" color="textSoft" center>
            {t('editor.timing.pickWord')}
          </AppText>
        )}
      </View>
      <IconButton
        repeats
        icon="chevron-forward"
        label={t('editor.timing.nextWord')}
        onPress={() => stepWord(1)}
      />
    </Row>
  );
}

function ShiftAll() {
  const { t } = useTranslation();
  const { session, durationMs } = useEditor();
  const totalMs = usePart('shift')?.totalMs ?? 0;
  const sign = totalMs > 0 ? '+' : totalMs < 0 ? '−' : '';
  return (
    <Stepper
      label={t('editor.timing.shiftAll')}
      text={t('editor.timing.seconds', { n: sign + (Math.abs(totalMs) / 1000).toFixed(1) })}
      onStep={(direction) => session.edit((captions) => shiftAll(captions, direction * SHIFT_MS, durationMs))}
    />
  );
}

export function TimingPanel() {
  return (
    <>
      <Row gap={12}>
        <EdgeNudger edge="start" />
        <EdgeNudger edge="end" />
      </Row>
      <WordRow />
      <ShiftAll />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
});
