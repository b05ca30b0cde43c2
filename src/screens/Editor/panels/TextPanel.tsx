import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addSegment, deleteSegment, freeSpanFrom, mergeWithNext, splitSegment } from '@/captions/edits';
import { AppText, Chip } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { SegmentTextField } from '@/screens/Transcript/SegmentTextField';
import { AppError } from '@/utils/errors';
import { useEditor } from '../editor';
import { Strip } from './controls';

export function TextPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, selection, playback, project, durationMs } = useEditor();
  const selected = useStore(selection);
  const lastId = useStore(session, ({ captions }) => captions.segments.at(-1)?.id);

  const add = useAction(() => {
    const span = freeSpanFrom(session.get().captions, Math.round(playback.timeMs.get()), durationMs);
    if (!span) throw new AppError('editor.text.noRoom');
    session.edit((captions) => addSegment(captions, span, t('editor.text.newCaption'), durationMs));
    playback.seek(span.startMs);
  });

  const always = (
    <>
      <Chip icon="add" label={t('editor.text.add')} onPress={add.run} />
      <Chip
        icon="document-text"
        label={t('editor.text.transcript')}
        onPress={() => navigation.navigate('Transcript', { projectId: project.id }, { pop: true })}
      />
    </>
  );

  if (!selected) {
    return (
      <>
        <AppText variant="small" color="textSoft">
          {t('editor.noCaptionHere')}
        </AppText>
        <Strip>{always}</Strip>
      </>
    );
  }

  const { segment, word } = selected;
  const index = segment.words.indexOf(word);
  return (
    <>
      <SegmentTextField key={segment.id} session={session} segment={segment} />
      <Strip>
        <Chip
          icon="cut"
          label={t('editor.text.split')}
          disabled={index === 0}
          onPress={() => session.edit((captions) => splitSegment(captions, segment.id, index))}
        />
        <Chip
          icon="git-merge"
          label={t('editor.text.merge')}
          disabled={segment.id === lastId}
          onPress={() => session.edit((captions) => mergeWithNext(captions, segment.id))}
        />
        <Chip
          icon="trash"
          tone="danger"
          label={t('common.delete')}
          onPress={() => session.edit((captions) => deleteSegment(captions, segment.id))}
        />
        {always}
      </Strip>
    </>
  );
}
