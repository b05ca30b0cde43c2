import { useEffect } from 'react';
import { isCut, keptRanges } from '@/captions/cuts';
import type { Span } from '@/captions/model';
import type { OpenProject } from './useCaptionSession';
import type { Playback } from './usePlayback';

/** Opens a preview on a caption whose words have all appeared. */
export function useOpenOnCaption(
  { project, session }: Pick<OpenProject, 'project' | 'session'>,
  playback: Playback,
) {
  useEffect(() => {
    const { cuts, segments } = session.get().captions;
    const isKept = (word: Span) => !isCut(keptRanges(cuts, project.video.durationMs), word);
    const word = segments
      .find(({ words }) => words.some(isKept))
      ?.words.filter(isKept)
      .at(-1);
    if (word) playback.seek((word.startMs + 3 * word.endMs) / 4);
  }, [playback, session, project.video.durationMs]);
}
