import type { Span } from '@/captions/model';
import type { TrackLanguage } from '@/captions/tracks';
import type { Playback } from '@/hooks/usePlayback';
import type { CaptionSession } from '@/services/projects';
import type { Recording } from '@/services/subtitles';
import type { Project } from '@/types/project';

/** A word is heard with a little of what is around it, and a passage is sent with some silence. */
export const MARGIN_MS = 250;

/** What is open above the list. */
export type Panel =
  | { kind: 'menu' | 'find' | 'paste' | 'redo' }
  | { kind: 'add' | 'passage'; span: Span }
  | { kind: 'translation'; language: TrackLanguage; key: string };

/** What the parts of Transcript review share. It stays the same while the screen is open. */
export interface Review {
  project: Project;
  session: CaptionSession;
  recording: Recording;
  playback: Playback;
  /** Opens a caption for editing and scrolls to it. */
  select: (segmentId: string | null) => void;
  open: (panel: Panel | null) => void;
}
