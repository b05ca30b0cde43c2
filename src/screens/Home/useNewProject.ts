import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { inspectVideo, pickVideos, watchIncomingVideos } from '@/services/projects';
import { extensionOf } from '@/services/sharing';
import type { PickedFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';

/** A picked file, with what it holds or why it cannot be used. */
export interface Candidate {
  file: PickedFile;
  video?: VideoInfo;
  error?: unknown;
}

async function inspectAll(files: PickedFile[]): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const file of files) {
    candidates.push(
      await inspectVideo(file).then(
        (video) => ({ file, video }),
        (error: unknown) => ({ file, error }),
      ),
    );
  }
  return candidates;
}

/** Gathers the videos for new projects: picked, shared by another app, or dropped on the page. A ZIP file among them goes to `onZip`. */
export function useNewProject(onZip: (file: PickedFile) => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { failure } = useToast();
  const [candidates, setCandidates] = useState<Candidate[]>([]);

  const pick = useAction(async (sound?: boolean) => {
    try {
      setCandidates(await inspectAll(await pickVideos({ multiple: true, sound })));
    } catch (error) {
      if (!(error instanceof AppError) || error.code !== 'home.errors.permissionDenied') throw error;
      const question = { title: t('home.permission.title'), text: t('home.errors.permissionDenied') };
      if (await confirm({ ...question, confirmLabel: t('home.permission.open') }))
        await Linking.openSettings();
    }
  });

  useEffect(
    () =>
      watchIncomingVideos((files) => {
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
        const zip = files.find(({ name }) => extensionOf(name) === 'zip');
        if (zip) onZip(zip);
        void inspectAll(files.filter((file) => file !== zip)).then((more) =>
          setCandidates((held) => [...held, ...more]),
        );
      }, failure),
    [navigation, failure, onZip],
  );

  return { candidates, setCandidates, pick };
}
