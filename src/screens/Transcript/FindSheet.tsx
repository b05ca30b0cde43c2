import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { createFinder, type Match, replaceAll } from '@/captions/edits';
import type { Segment } from '@/captions/model';
import { splitWords } from '@/captions/units';
import { editableText } from '@/captions/words';
import { AppText, Button, Notice, Sheet, Tappable, ToggleRow } from '@/components';
import { CaptionInput } from '@/components/captions/CaptionInput';
import { colors, sizes } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { settingsOf } from '@/services/settings';
import { formatDuration } from '@/utils/format';
import { sum } from '@/utils/numbers';
import type { Review } from './review';

const SHOWN_PLACES = 20;
const MAX_CHARACTERS = 100;

function Place({ review, segment, match }: { review: Review; segment: Segment; match: Match }) {
  const text = editableText(segment).replaceAll('\n', ' ');
  const time = formatDuration(segment.startMs);
  return (
    <Tappable
      label={`${time}, ${text}`}
      style={styles.place}
      onPress={() => {
        review.open(null);
        review.select(segment.id);
      }}
    >
      <AppText variant="small" color="textSoft">
        <Text style={styles.time}>{time} </Text>
        {text.slice(0, match[0])}
        <Text style={styles.match}>{text.slice(...match)}</Text>
        {text.slice(match[1])}
      </AppText>
    </Tappable>
  );
}

/** Says what was replaced, and offers the new spelling to the glossary that later transcriptions get. */
function Outcome({ count, term }: { count: number; term: string }) {
  const { t } = useTranslation();
  const settings = settingsOf(useWorkspace());
  const listed = useStore(settings, ({ glossary }) => glossary.includes(term));
  const add = useAction(() =>
    settings.update((value) => ({ ...value, glossary: [...new Set([...value.glossary, term])] })),
  );
  const offer = term ? t(listed ? 'transcript.find.listed' : 'transcript.find.offer', { term }) : '';
  return (
    <Notice
      tone="success"
      icon="checkmark-circle"
      text={`${t('transcript.find.replaced', { n: count })} ${offer}`}
      action={term && !listed ? { label: t('transcript.find.addToGlossary'), onPress: add.run } : undefined}
    />
  );
}

export function FindSheet({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { session, open } = review;
  const segments = useStore(session, (state) => state.captions.segments);
  const [search, setSearch] = useState({ text: '', wholeWords: true });
  const [replacement, setReplacement] = useState('');
  const [outcome, setOutcome] = useState<{ count: number; term: string }>();

  const shown = useDeferredValue(search);
  const places = useMemo(() => {
    const find = createFinder(shown);
    return segments
      .map((segment) => ({ segment, matches: find(segment) }))
      .filter(({ matches }) => matches.length);
  }, [segments, shown]);
  const count = sum(places.map(({ matches }) => matches.length));

  const replace = useAction(() => {
    session.edit((captions) => replaceAll(captions, shown, replacement));
    setOutcome({ count, term: splitWords(replacement).join(' ') });
    setSearch({ ...search, text: '' });
    setReplacement('');
  });

  return (
    <Sheet
      title={t('transcript.find.title')}
      onClose={() => open(null)}
      footer={
        <Button
          label={t(
            replacement.trim() || count === 0 ? 'transcript.find.replaceAll' : 'transcript.find.removeAll',
          )}
          disabled={count === 0 || shown !== search}
          onPress={replace.run}
        />
      }
    >
      {outcome && <Outcome {...outcome} />}
      <CaptionInput
        session={session}
        label={t('transcript.find.find')}
        autoFocus
        compact
        maxLength={MAX_CHARACTERS}
        value={search.text}
        onChangeText={(text) => setSearch({ ...search, text })}
        hint={shown.text.trim() ? t('transcript.find.count', { n: count }) : undefined}
      />
      <CaptionInput
        session={session}
        label={t('transcript.find.replaceWith')}
        compact
        maxLength={MAX_CHARACTERS}
        value={replacement}
        onChangeText={setReplacement}
      />
      <ToggleRow
        label={t('transcript.find.wholeWords')}
        value={search.wholeWords}
        onChange={(wholeWords) => setSearch({ ...search, wholeWords })}
      />
      {places.slice(0, SHOWN_PLACES).map(({ segment, matches }) => (
        <Place key={segment.id} review={review} segment={segment} match={matches[0]!} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: sizes.touch, justifyContent: 'center' },
  time: { color: colors.textMuted },
  match: { color: colors.ground, backgroundColor: colors.accentBright },
});
