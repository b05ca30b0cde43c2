import { timeText } from '@/captions/alignment';
import { DEFAULT_BACKDROP } from '@/captions/framing';
import { buildSegments } from '@/captions/lines';
import type { Captions } from '@/captions/model';
import type { Project } from '@/types/project';
import { throwIfCancelled } from '@/utils/errors';
import type { WorkOptions } from '@/utils/pacer';
import { assetsOf } from '../assets/assets';
import { type Asset, fileNameOf } from '../assets/model';
import { readAudioOf } from '../projects/audio';
import { importVideo } from '../projects/importVideo';
import { finishProject } from '../projects/finishProject';
import type { Workspace } from '../workspace/workspace';
import { type Beat, photosOf, textOfBeats } from './beats';
import type { Reading } from './speak';
import { languageOf, makeVoiceover } from './voiceover';

/** A voiceover that already says this in this voice, so that it is not paid for twice. */
export const findVoiceover = (
  assets: Iterable<Asset>,
  { text, voice }: Omit<Reading, 'language'>,
): Asset | undefined => [...assets].find((asset) => asset.text === text && asset.voice === voice);

export async function voiceoverFor(workspace: Workspace, reading: Omit<Reading, 'language'>): Promise<Asset> {
  const { records } = assetsOf(workspace);
  await records.ready;
  return (
    findVoiceover(records.get().items.values(), reading) ??
    makeVoiceover(workspace, { ...reading, language: languageOf(reading.text) })
  );
}

/** Makes an ordinary project of a voiceover: its sound, the beats' photos, and captions timed from their text. */
export async function videoFromVoiceover(
  workspace: Workspace,
  asset: Asset,
  { beats, ...details }: { beats: Beat[]; name?: string; scriptId?: string },
  options: WorkOptions = {},
): Promise<Project> {
  const text = textOfBeats(beats);
  const file = { ...(await assetsOf(workspace).open(asset)), name: fileNameOf(asset) };
  const languageMode = languageOf(text || asset.input);
  const project = await importVideo(workspace, file, {
    ...details,
    languageMode,
    spellingHint: text,
    voiceover: true,
  });
  const made = await finishProject(workspace, project, async () => {
    const readAudio = readAudioOf(workspace, project, options.signal);
    const { words } = await timeText(readAudio, project.video.durationMs, text, options);
    throwIfCancelled(options.signal);
    const segments = buildSegments(words, project.video);
    const backdrop = { ...DEFAULT_BACKDROP, photos: photosOf(beats, words) };
    return { fill: (blank: Captions) => ({ ...blank, segments, backdrop }) };
  });
  return made.project;
}
