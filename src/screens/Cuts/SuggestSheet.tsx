import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, IconButton, NoKeyBanner, Notice, Row, Sheet } from '@/components';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useAgreeToSendText } from '@/hooks/useAgreeToSendText';
import { useAttempt } from '@/hooks/useAttempt';
import { useHasKey } from '@/hooks/useHasKey';
import { useTask } from '@/hooks/useTask';
import { describeError } from '@/i18n/i18n';
import type { CaptionSession } from '@/services/projects';
import { suggestClips, type SuggestedClip } from '@/services/cutting';
import { formatDuration } from '@/utils/format';
import type { Cutting } from './cutting';
import { useMakeClip } from './useMakeClip';

/** Suggestions outlive their sheet, since each costs one of the day's requests. */
const suggested = new WeakMap<CaptionSession, SuggestedClip[]>();

function ClipCard({ cutting, clip }: { cutting: Cutting; clip: SuggestedClip }) {
  const { t } = useTranslation();
  const [made, setMade] = useState(false);
  const makeClip = useMakeClip(cutting);
  const make = useAction(() => makeClip(clip, clip.title).then(() => setMade(true)));
  const time = formatDuration(clip.startMs);
  return (
    <Card testID="suggested-clip" style={styles.card}>
      <AppText variant="bodyStrong">{clip.title}</AppText>
      <AppText variant="small" color="textSoft" numberOfLines={3}>
        {clip.text}
      </AppText>
      <Row>
        <AppText variant="caption" color="textMuted" style={styles.fill}>
          {t('cuts.suggest.place', { time, length: formatDuration(clip.lengthMs) })}
        </AppText>
        <IconButton
          icon="play"
          color="accentBright"
          label={t('cuts.hear', { time })}
          onPress={() => cutting.playback.playSpan(clip)}
        />
        <Button
          compact
          variant="secondary"
          label={t(made ? 'cuts.clip.done' : 'cuts.clip.make')}
          disabled={made}
          busy={make.busy}
          onPress={make.run}
        />
      </Row>
    </Card>
  );
}

export function SuggestSheet({ cutting }: { cutting: Cutting }) {
  const { t } = useTranslation();
  const { project, session, playback, open } = cutting;
  const workspace = useWorkspace();
  const hasKey = useHasKey();
  const agree = useAgreeToSendText();
  const task = useTask();
  const [clips, setClips] = useState(suggested.get(session));

  const ask = useAttempt(async () => {
    if (!(await agree(project))) return;
    const found = await task.run(({ signal }) =>
      suggestClips(workspace, session.get().captions, project.video.durationMs, signal),
    );
    suggested.set(session, found);
    setClips(found);
  });

  return (
    <Sheet
      title={t('cuts.suggest.title')}
      onClose={() => {
        playback.pause();
        open(null);
      }}
      footer={
        <Button
          variant="ai"
          icon="sparkles"
          label={t(clips ? 'cuts.suggest.again' : 'cuts.suggest.ask')}
          disabled={!hasKey}
          busy={Boolean(task.status)}
          onPress={ask.run}
        />
      }
    >
      <NoKeyBanner />
      {ask.error ? <Notice tone="danger" text={describeError(ask.error)} /> : null}
      {!clips?.length && (
        <AppText variant="small" color="textSoft">
          {t(clips ? 'cuts.suggest.none' : 'cuts.suggest.hint')}
        </AppText>
      )}
      {clips?.map((clip) => (
        <ClipCard key={`${clip.startMs}-${clip.endMs}`} cutting={cutting} clip={clip} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs }, fill: { flex: 1 } });
