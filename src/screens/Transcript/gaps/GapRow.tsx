import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dismissGap, restoreDropped } from '@/captions/gaps';
import { gapsIn } from '@/captions/spans';
import { lengthOf, MAX_SEGMENT_MS } from '@/captions/timing';
import { AppText, Button, Card, IconButton, ProgressBar, Row } from '@/components';
import { colors, space, tint } from '@/constants/theme';
import { textStyle } from '@/constants/typography';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useEnsureConsent } from '@/hooks/useEnsureConsent';
import { useTask } from '@/hooks/useTask';
import { redoPassage } from '@/services/subtitles';
import { transcribeGap } from '@/services/transcription';
import { formatTime } from '@/utils/format';
import { scriptOf } from '@/captions/units';
import type { Review } from '../review';
import type { ListedGap } from './rows';

/** A gap is heard with the words on either side, which show where it lies. */
const HEARD_AROUND_MS = 700;
/** A shorter gap has no room for a caption of its own. */
const SHORTEST_TYPED_MS = 300;

/** A stretch without words, in its place among the captions, with each way to deal with it. */
export function GapRow({ review, gap }: { review: Review; gap: ListedGap }) {
  const { t } = useTranslation();
  const { project, session, recording, playback, open } = review;
  const workspace = useWorkspace();
  const ensureConsent = useEnsureConsent();
  // Scrolling unmounts the row, which must not stop its request.
  const asking = useTask(`${project.id}/${gap.id}`);
  const dropped = gap.dropped?.map(({ text }) => text).join(' ');
  const hasRoom = lengthOf(gap) >= SHORTEST_TYPED_MS;

  const hear = () =>
    playback.playSpan({
      startMs: Math.max(0, gap.startMs - HEARD_AROUND_MS),
      endMs: Math.min(recording.durationMs, gap.endMs + HEARD_AROUND_MS),
    });

  function type() {
    const [free = gap] = gapsIn(session.get().captions.segments, gap);
    const span = { startMs: free.startMs, endMs: Math.min(free.endMs, free.startMs + MAX_SEGMENT_MS) };
    open({ kind: 'add', span });
    playback.playSpan(span);
  }

  const ask = useAction(async () => {
    if (!(await ensureConsent())) return;
    const { segments } = session.get().captions;
    await asking.run((watch) =>
      redoPassage(
        session,
        gap,
        () => transcribeGap(workspace, project, { gap, segments }, watch),
        watch.signal,
      ),
    );
  });
  const restore = useAction(() => session.edit((captions) => restoreDropped(captions, gap)));

  function dismiss() {
    asking.cancel();
    session.edit((captions) => dismissGap(captions, gap));
  }

  return (
    <Card testID="gap-row" style={styles.card}>
      <Row>
        <IconButton
          filled
          icon="volume-high"
          color="warning"
          label={t('transcription.gaps.hear')}
          onPress={hear}
        />
        <View style={styles.grow}>
          <AppText variant="caption" color="warning">
            {`${formatTime(gap.startMs)} – ${formatTime(gap.endMs)}`}
          </AppText>
          <AppText variant="smallStrong">
            {t(dropped ? 'transcription.gaps.dropped' : 'transcription.gaps.missing')}
          </AppText>
        </View>
        <IconButton icon="close" label={t('transcription.gaps.dismiss')} onPress={dismiss} />
      </Row>
      {dropped && (
        <AppText color="textSoft" style={textStyle('body', scriptOf(dropped) === 'sinhala')}>
          “{dropped}”
        </AppText>
      )}
      {asking.status ? (
        <Row>
          <View style={styles.grow}>
            <ProgressBar share={asking.status.share} label={t('transcription.gaps.asking')} />
          </View>
          <Button compact variant="plain" label={t('common.cancel')} onPress={asking.cancel} />
        </Row>
      ) : (
        <Row wrap>
          {dropped && (
            <Button
              compact
              variant="secondary"
              icon="arrow-undo"
              label={t('transcription.gaps.restore')}
              onPress={restore.run}
              style={styles.action}
            />
          )}
          {hasRoom && (
            <Button
              compact
              variant="secondary"
              icon="pencil"
              label={t('transcription.gaps.type')}
              onPress={type}
              style={styles.action}
            />
          )}
          {hasRoom && (
            <Button
              compact
              variant="ai"
              icon="sparkles"
              label={t('transcription.gaps.ask')}
              onPress={ask.run}
              style={styles.action}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderStyle: 'dashed',
    borderColor: tint(colors.warning, 0.6),
    backgroundColor: tint(colors.warning, 0.06),
  },
  grow: { flex: 1 },
  action: { flexGrow: 1 },
});
