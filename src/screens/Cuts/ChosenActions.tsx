import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isCut, wordsOf } from '@/captions/cuts';
import { textOf } from '@/captions/model';
import { holds } from '@/captions/spans';
import { lengthOf } from '@/captions/timing';
import { AppText, Button, IconButton, NameModal, Row } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useKeptRanges } from '@/hooks/useKeptRanges';
import { useStore } from '@/hooks/useStore';
import { formatSeconds } from '@/utils/format';
import type { Chosen, Cutting } from './cutting';
import { useMakeClip } from './useMakeClip';

const NAME_WORDS = 5;

function Actions({ cutting, span }: { cutting: Cutting; span: Chosen }) {
  const { t } = useTranslation();
  const { session, cutter, playback, chosen } = cutting;
  const kept = useKeptRanges(cutting);
  const makeClip = useMakeClip(cutting);
  const [naming, setNaming] = useState(false);
  const words = wordsOf(session.get().captions).filter((word) => holds(span, word));
  const cutCount = words.filter((word) => isCut(kept, word)).length;
  const change = useAction(async (how: 'cut' | 'restore') => {
    await (how === 'cut' ? cutter.cut([{ ...span, reason: 'words' }]) : cutter.restore(span));
    chosen.set(null);
  });

  return (
    <>
      <Row gap={0}>
        <AppText role="status" variant="smallStrong" style={styles.fill}>
          {t('cuts.chosen', { n: words.length, seconds: formatSeconds(lengthOf(span)) })}
        </AppText>
        <IconButton
          icon="play"
          color="accentBright"
          label={t('cuts.hearChosen')}
          onPress={() => playback.playSpan(span, { uncut: true })}
        />
        <IconButton
          icon="close"
          color="textMuted"
          label={t('cuts.unchoose')}
          onPress={() => chosen.set(null)}
        />
      </Row>
      <Row wrap>
        {cutCount > 0 && (
          <Button
            compact
            variant={cutCount < words.length ? 'secondary' : 'primary'}
            label={t('cuts.restore')}
            onPress={() => change.run('restore')}
            style={styles.grow}
          />
        )}
        {cutCount < words.length && (
          <>
            <Button
              compact
              variant="secondary"
              label={t('cuts.clip.make')}
              onPress={() => setNaming(true)}
              style={styles.grow}
            />
            <Button
              compact
              icon="cut"
              label={t('cuts.cut')}
              busy={change.busy}
              onPress={() => change.run('cut')}
              style={styles.grow}
            />
          </>
        )}
      </Row>
      {naming && (
        <NameModal
          title={t('cuts.clip.name')}
          initial={textOf({ words: words.slice(0, NAME_WORDS) }).replace(/[.,]$/, '')}
          onSave={(name) => makeClip(span, name).then(() => chosen.set(null))}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}

/** What can be done with the chosen words or, with none, the way on. */
export function ChosenActions({ cutting }: { cutting: Cutting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const span = useStore(cutting.chosen);
  if (span) return <Actions cutting={cutting} span={span} />;
  return (
    <>
      <AppText variant="caption" color="textMuted" center>
        {t('cuts.hint')}
      </AppText>
      <Button
        label={t('transcript.continue')}
        onPress={() => navigation.navigate('Editor', { projectId: cutting.project.id }, { pop: true })}
      />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
