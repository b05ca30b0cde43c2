import { type KeptRange, keptRanges } from '@/captions/cuts';
import type { OpenProject } from './useCaptionSession';
import { useStore } from './useStore';

/** What the project's cuts leave. It renders again only when they change. */
export const useKeptRanges = ({ project, session }: Pick<OpenProject, 'project' | 'session'>): KeptRange[] =>
  keptRanges(
    useStore(session, ({ captions }) => captions.cuts),
    project.video.durationMs,
  );
