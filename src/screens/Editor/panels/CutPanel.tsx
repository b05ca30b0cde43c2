import { useTranslation } from 'react-i18next';
import { keptRanges, outputLength, restoreCuts, setTrim, trimOf } from '@/captions/cuts';
import { holds, joined } from '@/captions/spans';
import { AppText, Chip } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { formatDuration } from '@/utils/format';
import { useEditor, usePart } from '../editor';
import { Strip } from './controls';

/** What can be done at the playhead. */
function AtPlayhead() {
  const { t } = useTranslation();
  const { session, playback, durationMs } = useEditor();
  const cuts = usePart('cuts') ?? [];
  const nowMs = useStore(playback.restingMs);
  const stretch = joined(cuts).find(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs);

  const trim = useAction((edge: 'startMs' | 'endMs') => {
    playback.pause();
    const atMs = Math.round(playback.restingMs.get());
    session.edit((captions) => setTrim(captions, { ...trimOf(captions, durationMs), [edge]: atMs }, durationMs));
  });

  return (
    <Strip>
      {stretch && (
        <Chip
          icon="arrow-undo"
          tone="success"
          label={t('editor.cut.restore')}
          onPress={() => session.edit((captions) => restoreCuts(captions, (cut) => holds(stretch, cut)))}
        />
      )}
      <Chip icon="enter-outline" label={t('editor.startHere')} onPress={() => trim.run('startMs')} />
      <Chip icon="exit-outline" label={t('editor.endHere')} onPress={() => trim.run('endMs')} />
    </Strip>
  );
}

export function CutPanel() {
  const { t } = useTranslation();
  const { session, durationMs } = useEditor();
  const cuts = usePart('cuts');
  const leftMs = outputLength(keptRanges(cuts, durationMs));
  return (
    <>
      <AppText variant="caption" color={cuts ? 'accentBright' : 'textMuted'} aria-live="polite">
        {cuts
          ? t('editor.cut.summary', { left: formatDuration(leftMs), seconds: ((durationMs - leftMs) / 1000).toFixed(1) })
          : t('editor.cut.hint')}
      </AppText>
      <AtPlayhead />
      <Strip>
        {cuts && (
          <Chip
            icon="refresh"
            label={t('editor.cut.restoreAll')}
            onPress={() => session.edit((captions) => restoreCuts(captions, () => true))}
          />
        )}
      </Strip>
    </>
  );
}
