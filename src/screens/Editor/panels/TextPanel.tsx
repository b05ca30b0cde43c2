import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { addSegment, deleteSegment, mergeWithNext, spanForNewSegment, splitSegment } from '@/captions/edits';
import { AppText } from '@/components';
import { SegmentTextField } from '@/components/captions/SegmentTextField';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { AppError } from '@/utils/errors';
import { useEditor } from '../editor';
import { Action, Actions } from './Actions';
import { CutAction } from './CutAction';

/** These follow only where the selection is, so that typing does not render them. */
const CaptionActions = memo(function CaptionActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    session,
    selection,
    playback,
    project,
    durationMs,
    editSelected,
    typeInCaption,
    tool,
    styleSection,
  } = useEditor();
  const id = useStore(selection, (selected) => selected?.segment.id);
  const onFirstWord = useStore(selection, (selected) => selected?.word === selected?.segment.words[0]);
  const isLast = useStore(session, ({ captions }) => captions.segments.at(-1)?.id === id);

  const add = useAction(() => {
    playback.pause();
    const span = spanForNewSegment(session.get().captions, playback.restingMs.get(), durationMs);
    if (!span) throw new AppError('editor.text.noRoom');
    session.edit((captions) => addSegment(captions, span, t('editor.text.newCaption'), durationMs));
    playback.seek(span.startMs);
    typeInCaption();
  });

  return (
    <Actions>
      {id && (
        <>
          <Action
            icon="git-branch"
            label={t('editor.text.split')}
            disabled={onFirstWord}
            onPress={() =>
              editSelected((captions, { segment, word }) =>
                splitSegment(captions, segment.id, segment.words.indexOf(word)),
              )
            }
          />
          <Action
            icon="git-merge"
            label={t('editor.text.merge')}
            disabled={isLast}
            onPress={() => editSelected((captions, { segment }) => mergeWithNext(captions, segment.id))}
          />
          <Action
            icon="sparkles"
            label={t('editor.style.emphasis')}
            onPress={() => {
              styleSection.set('emphasis');
              tool.set('style');
            }}
          />
          <Action
            icon="trash"
            color="dangerText"
            label={t('common.delete')}
            onPress={() => editSelected((captions, { segment }) => deleteSegment(captions, segment.id))}
          />
          <CutAction what="word" />
          <CutAction what="caption" />
        </>
      )}
      <Action icon="add" label={t('editor.text.add')} onPress={add.run} />
      <Action
        icon="document-text"
        label={t('editor.text.transcript')}
        onPress={() => navigation.navigate('Transcript', { projectId: project.id }, { pop: true })}
      />
    </Actions>
  );
});

export function TextPanel() {
  const { t } = useTranslation();
  const { session, selection, playback, typing } = useEditor();
  const segment = useStore(selection, (selected) => selected?.segment);
  const { segmentId, taps } = useStore(typing);
  return (
    <>
      {segment ? (
        <SegmentTextField
          key={taps}
          session={session}
          segment={segment}
          playback={playback}
          autoFocus={segmentId === segment.id}
        />
      ) : (
        <AppText variant="small" color="textSoft">
          {t('editor.noCaptionHere')}
        </AppText>
      )}
      <CaptionActions />
    </>
  );
}
