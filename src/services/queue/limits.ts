import type { PlanLimits } from '@contract/plans';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';

export interface Allowance {
  isPro: boolean;
  limits: PlanLimits;
  transcriptionsToday: number;
}

/** Lengths are shown in whole seconds, rounded down, and a clip that is shown at the limit is within it. */
const LENGTH_SLACK_MS = 999;

/** A limit that Pro would lift. Its code is the Paywall's reason. */
export class PlanRefusal extends AppError {}

/** Throws for a video that no plan can transcribe. */
export function checkVideo({ hasAudio }: VideoInfo): void {
  if (!hasAudio) throw new AppError('transcription.errors.noAudio');
}

/** Throws unless the plan has room for these videos beside the jobs that are already queued. */
export function checkPlan(plan: Allowance, queued: number, videos: readonly VideoInfo[]): void {
  const { isPro, limits, transcriptionsToday } = plan;
  videos.forEach(checkVideo);
  if (videos.some(({ durationMs }) => durationMs > limits.clipMs + LENGTH_SLACK_MS)) {
    throw new PlanRefusal('queue.limits.length');
  }
  if (transcriptionsToday + queued + videos.length > limits.transcriptionsPerDay) {
    throw new PlanRefusal('queue.limits.daily');
  }
  if (queued + videos.length > limits.queueSize) {
    throw isPro
      ? new AppError('queue.errors.full', { n: limits.queueSize })
      : new PlanRefusal('queue.limits.queue');
  }
}
