import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moveWordEdge, shiftAll } from '@/captions/edits';
import { AppText, Chip, IconButton, Row, Stepper } from '@/components';
import { useStore } from '@/hooks/useStore';
import { formatTime } from '@/utils/format';
import { useEditor } from '../editor';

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
  const { session, selection, durationMs } = useEditor();
  if (!useStore(selection, (selected) => selected !== null)) return null;
  const name = t(`editor.timing.${edge}`);
  const nudge = (byMs: number) => () => {
    const { segment, word } = selection.get()!;
    session.edit((captions) =>
      moveWordEdge(captions, segment.id, word.id, edge, word[`${edge}Ms`] + byMs, durationMs),
    );
  };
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
  const { selection, playback, stepWord } = useEditor();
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
