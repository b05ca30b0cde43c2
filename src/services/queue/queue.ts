import { i18n } from '@/i18n/i18n';
import { googleOf } from '../google/google';
import { media } from '../media/engine';
import { notify } from '../notifications/notifications';
import { planOf } from '../plan/plan';
import { perWorkspace } from '../workspace/workspace';
import { systemClock } from './context';
import { createQueue } from './createQueue';
import { networkState } from '../network';
import { describeResult } from './results';

export { PlanRefusal } from './limits';

/** The account's queue, on this device's clock, network and media engine. */
export const queueOf = perWorkspace((workspace) =>
  createQueue({
    workspace,
    media,
    google: googleOf(workspace),
    plan: planOf(workspace),
    clock: systemClock,
    online: networkState(),
    announce(job, project) {
      const { title, body } = describeResult(job, project.name);
      const target = { projectId: project.id, ready: job.state === 'done' };
      return notify({ title, body: body || i18n.t('queue.result.open'), target });
    },
  }),
);
