import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type Cut, keptRanges, outputLength, restoreCuts, setTrim, trimOf } from '@/captions/cuts';
import { AppText } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { formatDuration } from '@/utils/format';
import { useEditor, usePart } from '../editor';
import { Action, Actions } from './Actions';
import { CutAction } from './CutAction';

/** What can be done at the playhead. */
function AtPlayhead() {
  const { t } = useTranslation();
  const { session, playback, durationMs } = useEditor();
  const cuts = usePart('cuts') ?? [];
  const isHere = ({ startMs, endMs }: Cut) =>
    startMs <= playback.restingMs.get() && playback.restingMs.get() < endMs;
  const inCut = useStore(playback.restingMs, () => cuts.some(isHere));

  const trim = useAction((edge: 'startMs' | 'endMs') => {
    playback.pause();
    const atMs = Math.round(playback.restingMs.get());
    session.edit((captions) =>
      setTrim(captions, { ...trimOf(captions, durationMs), [edge]: atMs }, durationMs),
    );
  });

  return (
    <>
      {inCut && (
        <Action
          icon="arrow-undo"
          color="success"
          label={t('editor.cut.restore')}
          onPress={() => session.edit((captions) => restoreCuts(captions, isHere))}
        />
      )}
      <Action icon="enter-outline" label={t('editor.startHere')} onPress={() => trim.run('startMs')} />
      <Action icon="exit-outline" label={t('editor.endHere')} onPress={() => trim.run('endMs')} />
      <CutAction what="word" />
      <CutAction what="caption" />
    </>
  );
}

export function CutPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { project, session, durationMs } = useEditor();
  const cuts = usePart('cuts');
  const leftMs = outputLength(keptRanges(cuts, durationMs));
  return (
    <>
      <AppText variant="caption" color={cuts ? 'accentBright' : 'textMuted'} aria-live="polite">
        {cuts
          ? t('editor.cut.summary', {
              left: formatDuration(leftMs),
              seconds: ((durationMs - leftMs) / 1000).toFixed(1),
            })
          : t('editor.cut.hint')}
      </AppText>
      <Actions>
        <AtPlayhead />
        <Action
          icon="flash"
          label={t('editor.cut.byWords')}
          onPress={() => navigation.navigate('Cuts', { projectId: project.id }, { pop: true })}
        />
        {cuts && (
          <Action
            icon="refresh"
            label={t('cuts.list.restoreAll')}
            onPress={() => session.edit((captions) => restoreCuts(captions, () => true))}
          />
        )}
      </Actions>
    </>
  );
}
