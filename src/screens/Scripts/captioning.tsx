import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Dialog, ListRow, ProgressBar } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useStartTranscription } from '@/hooks/useStartTranscription';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { pickVideos } from '@/services/projects/importVideo';
import { lengthProblem } from '@/services/scripts/brief';
import { type Captioned, captionFromScript } from '@/services/scripts/captioning';
import { blanksIn, spokenText } from '@/services/scripts/draft';
import { SCRIPT_LIMITS } from '@/services/scripts/model';
import type { ScriptSession } from '@/services/scripts/session';
import { spanLabel } from '@/services/scripts/wording';
import type { PickedFile } from '@/types/files';
import { AppError } from '@/utils/errors';

const PLACES_NAMED = 3;

/** Picks a recording of the script and captions it. Render a `CaptioningModal` with the result. */
export function useCaptioning(session: ScriptSession) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const startTranscription = useStartTranscription();
  const task = useTask();

  function placesOf({ strays }: Captioned): string {
    const places = strays.slice(0, PLACES_NAMED).map(spanLabel).join(', ');
    return places && t('scripts.captioning.straysAt', { places });
  }

  function wantsTranscription(captioned: Captioned) {
    return confirm({
      title: t('scripts.captioning.straysTitle'),
      text: `${placesOf(captioned)} ${t('scripts.captioning.straysText')}`.trim(),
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

    const captioned = await task.run((controls) => captionFromScript(workspace, file, draft, controls));
    const transcribe = captioned.straying && (await wantsTranscription(captioned));
    if (!captioned.straying && captioned.strays.length) toast.info(placesOf(captioned));
    if (!transcribe) navigation.navigate('Transcript', { projectId: captioned.project.id });
    else if (!(await startTranscription(captioned.project))) toast.info(t('scripts.captioning.onHome'));
  });

  return {
    status: task.status,
    start: (onPicked?: () => void) => run(undefined, onPicked),
    startWith: (file: PickedFile) => run(file),
    cancel: task.cancel,
  };
}

export function CaptioningModal({ captioning }: { captioning: ReturnType<typeof useCaptioning> }) {
  const { t } = useTranslation();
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

export function CaptionRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon="film-outline"
        label={t('scripts.onward.caption')}
        description={t('scripts.onward.captionText')}
        onPress={onPress}
      />
    </Card>
  );
}
