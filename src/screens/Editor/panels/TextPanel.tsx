import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { addSegment, deleteSegment, freeSpanFrom, mergeWithNext, splitSegment } from '@/captions/edits';
import { AppText, Chip } from '@/components';
import { SegmentTextField } from '@/components/captions/SegmentTextField';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { AppError } from '@/utils/errors';
import { useEditor } from '../editor';
import { Strip } from './controls';

/** These follow only where the selection is, so that typing does not render them. */
const Actions = memo(function Actions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, selection, playback, project, durationMs } = useEditor();
  const id = useStore(selection, (selected) => selected?.segment.id);
  const index = useStore(selection, (selected) => selected?.segment.words.indexOf(selected.word) ?? 0);
  const isLast = useStore(session, ({ captions }) => captions.segments.at(-1)?.id === id);

  const add = useAction(() => {
    const span = freeSpanFrom(session.get().captions, Math.round(playback.timeMs.get()), durationMs);
    if (!span) throw new AppError('editor.text.noRoom');
    session.edit((captions) => addSegment(captions, span, t('editor.text.newCaption'), durationMs));
    playback.seek(span.startMs);
  });

  return (
    <Strip>
      {id && (
        <>
          <Chip
            icon="cut"
            label={t('editor.text.split')}
            disabled={index === 0}
            onPress={() => session.edit((captions) => splitSegment(captions, id, index))}
          />
          <Chip
            icon="git-merge"
            label={t('editor.text.merge')}
            disabled={isLast}
            onPress={() => session.edit((captions) => mergeWithNext(captions, id))}
          />
          <Chip
            icon="trash"
            tone="danger"
            label={t('common.delete')}
            onPress={() => session.edit((captions) => deleteSegment(captions, id))}
          />
        </>
      )}
      <Chip icon="add" label={t('editor.text.add')} onPress={add.run} />
      <Chip
        icon="document-text"
        label={t('editor.text.transcript')}
        onPress={() => navigation.navigate('Transcript', { projectId: project.id }, { pop: true })}
      />
    </Strip>
  );
});

export function TextPanel() {
  const { t } = useTranslation();
  const { session, selection, playback } = useEditor();
  const segment = useStore(selection, (selected) => selected?.segment);
  return (
    <>
      {segment ? (
        <SegmentTextField session={session} segment={segment} playback={playback} />
      ) : (
        <AppText variant="small" color="textSoft">
          {t('editor.noCaptionHere')}
        </AppText>
      )}
      <Actions />
    </>
  );
}
