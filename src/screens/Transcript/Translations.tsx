import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Segment } from '@/captions/model';
import { keyOf, type Passage, passagesUnder, progressOf, type TrackLanguage } from '@/captions/tracks';
import { AppText, Badge, Chip, Row, Tappable } from '@/components';
import { colors, sizes, space } from '@/constants/theme';
import { struck, textStyle } from '@/constants/typography';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { useTranslate } from '@/hooks/useTranslate';
import { tasksOf } from '@/services/tasks';
import { translationTask } from '@/services/translation';
import { sum } from '@/utils/numbers';
import type { Review } from './review';

interface LineProps {
  review: Review;
  language: TrackLanguage;
  passage: Passage;
}

const Line = memo(function Line({ review, language, passage }: LineProps) {
  const { t } = useTranslation();
  const { entry, state } = passage;
  const name = t(`tracks.names.${language}`);
  const mark = state === 'stale' || state === 'missing' ? t(`tracks.states.${state}`) : undefined;
  return (
    <Tappable
      testID="translation-row"
      label={[name, entry?.text, mark].filter(Boolean).join(', ')}
      onPress={() => review.open({ kind: 'translation', language, key: keyOf(passage) })}
      style={[styles.line, mark !== undefined && styles.marked]}
    >
      <Row>
        <AppText variant="tiny" color="violetText">
          {name}
        </AppText>
        {mark && <Badge tone="warning" label={mark} />}
      </Row>
      {entry && (
        <AppText color="textSoft" style={[textStyle('small', language !== 'en'), state === 'cut' && struck]}>
          {entry.text}
        </AppText>
      )}
    </Tappable>
  );
});

const NO_SEGMENTS: Segment[] = [];

/** The tracks, and the speech that they follow. A keystroke shows first, and the tracks then catch up with it. */
function useTracks({ session }: Review) {
  const tracks = useStore(session, ({ captions }) => captions.tracks);
  const cuts = useStore(session, ({ captions }) => captions.cuts);
  const segments = useStore(session, ({ captions }) =>
    captions.tracks?.length ? captions.segments : NO_SEGMENTS,
  );
  return { tracks, spoken: { segments: useDeferredValue(segments), cuts } };
}

/** The translations of the sentences that end in a caption. */
export function Translations({ review, segment }: { review: Review; segment: Segment }) {
  const { tracks, spoken } = useTracks(review);
  return tracks?.map((track) =>
    passagesUnder(spoken, track, segment.id)
      .filter(({ entry, state }) => entry ?? state !== 'cut')
      .map((passage) => (
        <Line key={track.id + keyOf(passage)} review={review} language={track.id} passage={passage} />
      )),
  );
}

/** One tap brings every translation that the speech has left behind up to date. */
export function RefreshChip({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { session } = review;
  const translate = useTranslate(review);
  const { tracks, spoken } = useTracks(review);
  const count = sum((tracks ?? []).map((track) => progressOf(spoken, track).stale));
  const busy = useStore(tasksOf(useWorkspace()), (tasks) =>
    tracks?.some(({ id }) => tasks.has(translationTask(session.id, id))),
  );
  const refresh = useAction(async () => {
    for (const track of tracks ?? [])
      if (progressOf(session.get().captions, track).stale > 0) await translate.fill(track);
  });
  if (count === 0 && !busy) return null;
  const label = busy ? t('tracks.stages.translating') : t('tracks.refresh', { n: count });
  return <Chip tone="ai" icon="sparkles" label={label} disabled={busy} onPress={refresh.run} />;
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    marginTop: space.xs,
    marginLeft: space.lg,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.violet,
  },
  marked: { borderLeftColor: colors.warning },
});
