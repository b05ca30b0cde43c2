import type { Facing, Recorder } from '@/services/recording';

/** Give the view a new key to change cameras or to try again. */
export interface ViewfinderProps {
  facing: Facing;
  onReady: (recorder: Recorder) => void;
  onError: (error: unknown) => void;
}
