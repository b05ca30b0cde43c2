import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Dialog, ProgressBar } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useStartTranscription } from '@/hooks/useStartTranscription';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { pickVideos } from '@/services/projects';
import {
  blanksIn,
  type Captioned,
  captionFromScript,
  lengthProblem,
  placesLabel,
  SCRIPT_LIMITS,
  type ScriptSession,
  spokenText,
} from '@/services/scripts';
import type { PickedFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import { TakeSheet } from './TakeSheet';

/** Picks a recording of the script and captions it. Render a `CaptioningModal` with the result. */
export function useCaptioning(session: ScriptSession) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const startTranscription = useStartTranscription();
  const task = useTask();

  const [take, setTake] = useState<Captioned>();

  function wantsTranscription(captioned: Captioned) {
    return confirm({
      title: t('scripts.captioning.straysTitle'),
      text: `${placesLabel(captioned.strays)} ${t('scripts.captioning.straysText')}`.trim(),
      confirmLabel: t('scripts.captioning.transcribe'),
      cancelLabel: t('scripts.captioning.keep'),
    });
  }

  const { run } = useAction(async (given?: PickedFile, onPicked?: () => void) => {
    const { draft } = session.get();
    const text = spokenText(draft);
    const problem = text
      ? lengthProblem(text, SCRIPT_LIMITS.spoken)
      : new AppError('scripts.errors.emptyScript');
    if (problem) throw problem;
    const [file] = given ? [given] : await pickVideos({ multiple: false });
    if (!file) return;
    onPicked?.();
    const blanks = blanksIn(text).join(' ');
    const question = {
      title: t('scripts.captioning.blanksTitle'),
      text: t('scripts.captioning.blanksText', { blanks }),
      confirmLabel: t('common.continue'),
    };
    if (blanks && !(await confirm(question))) return;

    const script = { id: session.id, draft };
    const captioned = await task.run((controls) => captionFromScript(workspace, file, script, controls));
    if (!captioned.straying || !(await wantsTranscription(captioned))) setTake(captioned);
    else if (!(await startTranscription(captioned.project, captioned.project.languageMode)))
      toast.info(t('scripts.captioning.onHome'));
  });

  function openTake(withOffers: boolean) {
    if (!take) return;
    const projectId = take.project.id;
    setTake(undefined);
    navigation.navigate('Transcript', { projectId });
    if (withOffers) navigation.navigate('Cuts', { projectId, offers: take.offers });
  }

  return {
    status: task.status,
    take,
    openTake,
    start: (onPicked?: () => void) => run(undefined, onPicked),
    startWith: (file: PickedFile) => run(file),
    cancel: task.cancel,
  };
}

export function CaptioningModal({ captioning }: { captioning: ReturnType<typeof useCaptioning> }) {
  const { t } = useTranslation();
  if (captioning.take) return <TakeSheet take={captioning.take} onDone={captioning.openTake} />;
  if (!captioning.status) return null;
  const title = t('scripts.captioning.working');
  return (
    <Dialog
      title={title}
      onClose={captioning.cancel}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={captioning.cancel} />}
    >
      <ProgressBar share={captioning.status.share} label={title} />
      <AppText variant="small" color="textSoft">
        {t('scripts.onward.captionText')}
      </AppText>
    </Dialog>
  );
}
