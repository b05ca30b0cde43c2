import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending, Screen } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { i18n } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { assetsOf } from '@/services/assets';
import { partName, scriptSessionsOf, spokenParts, withoutBlanks } from '@/services/scripts';
import { beatsIn } from '@/services/voiceover';
import type { Workspace } from '@/services/workspace';
import { AppError } from '@/utils/errors';
import { VideoForm, type VideoSource } from './VideoForm';

async function fromScript(workspace: Workspace, scriptId: string): Promise<VideoSource> {
  const { draft } = (await scriptSessionsOf(workspace).open(scriptId)).get();
  const beats = spokenParts(draft)
    .map(({ spoken, shot }, at, all) => ({
      name: partName(at, all.length),
      text: withoutBlanks(spoken).trim(),
      shot,
    }))
    .filter(({ text }) => text);
  if (!beats.length) throw new AppError('scripts.errors.emptyScript');
  return { beats, scriptId, name: draft.title.trim() || undefined };
}

async function fromVoiceover(workspace: Workspace, assetId: string): Promise<VideoSource> {
  const asset = await assetsOf(workspace).records.read(assetId);
  if (asset?.kind !== 'voiceover') throw new AppError('tools.errors.fileMissing');
  const beats = beatsIn(asset.text ?? '').map((text, at) => ({
    text,
    name: i18n.t('scripts.editor.beat', { n: at + 1 }),
  }));
  return { beats, asset };
}

/** A video with no camera: a voice, a photo for each beat, and captions. */
export function MakeVideoScreen({ route }: ScreenProps<'MakeVideo'>) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { from, id } = route.params;
  const { value, error } = useLoaded(
    useCallback(() => (from === 'script' ? fromScript : fromVoiceover)(workspace, id), [workspace, from, id]),
  );
  if (value) return <VideoForm key={id} {...value} />;
  return (
    <Screen title={t('makeVideo.title')}>
      <Pending error={error} />
    </Screen>
  );
}
