import { clockTime } from '@/utils/format';
import type { IconName } from '@/components';
import type { Tone } from '@/constants/theme';
import { i18n, messageFor } from '@/i18n/i18n';
import {
  awaitsKey,
  BACKOFF_MS,
  caveatsOf,
  type Hold,
  type Job,
  type JobIn,
  type Pause,
} from '@/services/queue';

export interface Status {
  label: string;
  tone: Tone;
  icon: IconName;
  /** Sentences that explain it. */
  notes: string[];
  /** What to count down to. */
  pause?: Pause;
}

const HOLD_ICONS: Record<Hold, IconName> = {
  network: 'cloud-offline',
  consent: 'shield',
  key: 'key',
  storage: 'save',
};

function waitingStatus({ pause, attempts }: JobIn<'waiting'>, hold: Hold | null): Status {
  if (hold)
    return { label: i18n.t(`queue.hold.${hold}`), tone: 'warning', icon: HOLD_ICONS[hold], notes: [] };
  if (!pause) return { label: i18n.t('queue.state.waiting'), tone: 'neutral', icon: 'time', notes: [] };
  const { reason, code, untilMs } = pause;
  return {
    label: i18n.t(`queue.pause.${reason}`, { n: attempts, total: BACKOFF_MS.length }),
    tone: 'warning',
    icon: 'hourglass',
    notes: [
      reason === 'backoff'
        ? messageFor(code)
        : i18n.t(`queue.pause.${reason}Text`, { time: clockTime(untilMs) }),
    ],
    pause,
  };
}

/** A job's state in words. A project with captions may have been given them since, and then waits for Retry. */
export function statusOf(job: Job, hold: Hold | null, captioned = false): Status {
  switch (job.state) {
    case 'waiting':
      return waitingStatus(job, hold);
    case 'running':
      // On a full disk the job could not even be marked as waiting.
      if (hold === 'storage' || hold === 'network') return waitingStatus({ ...job, state: 'waiting' }, hold);
      return { label: i18n.t(`queue.stage.${job.stage}`), tone: 'accent', icon: 'pulse', notes: [] };
    case 'done':
      return {
        label: i18n.t('queue.state.done'),
        tone: 'success',
        icon: 'checkmark-circle',
        notes: caveatsOf(job),
      };
    case 'cancelled':
      return { label: i18n.t('queue.state.cancelled'), tone: 'neutral', icon: 'remove-circle', notes: [] };
    case 'failed': {
      const { code, params, keyInvalid } = job.failure;
      return {
        label: i18n.t(keyInvalid ? 'queue.state.keyInvalid' : 'queue.state.failed'),
        tone: 'danger',
        icon: 'alert-circle',
        notes: [
          messageFor(code, params),
          ...(awaitsKey(job) && !captioned ? [i18n.t('queue.keyFixResumes')] : []),
        ],
      };
    }
  }
}
