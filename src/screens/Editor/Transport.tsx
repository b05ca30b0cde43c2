import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row } from '@/components';
import { PlayButton } from '@/components/preview/PlayButton';
import { Clock, Scrubber } from '@/components/preview/Scrubber';
import { space } from '@/constants/theme';
import { useEditor } from './editor';

export function Transport() {
  const { t } = useTranslation();
  const { playback, selection, durationMs } = useEditor();
  return (
    <Row gap={0} style={styles.transport}>
      <IconButton
        repeats
        icon="play-skip-back"
        color="textSoft"
        label={t('editor.previousCaption')}
        onPress={() => selection.stepCaption(-1)}
      />
      <PlayButton playback={playback} />
      <IconButton
        repeats
        icon="play-skip-forward"
        color="textSoft"
        label={t('editor.nextCaption')}
        onPress={() => selection.stepCaption(1)}
      />
      <Scrubber playback={playback} durationMs={durationMs} />
      <Clock playback={playback} durationMs={durationMs} />
    </Row>
  );
}

const styles = StyleSheet.create({
  transport: { paddingVertical: space.xs, paddingLeft: space.xs, paddingRight: space.md },
});
