import { z } from 'zod';
import { AppError, isCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { planOf } from '../plan/plan';
import { projectsOf } from '../projects/projects';
import { createCollection } from '../storage/collection';
import { type TaskControls, tasksOf } from '../tasks';
import type { Workspace } from '../workspace/workspace';
import { choiceSchema, type ExportChoice, isSameOutput } from './choice';

/** A video that is still to be made. It is stored, so that it goes on after a kill, a reload or a sign-out. */
const burnSchema = choiceSchema.extend({
  id: z.string(),
  projectId: z.string(),
  position: z.number(),
  /** The furthest that it has come, roughly, and how often it has been started since. */
  share: z.number(),
  starts: z.int(),
  failure: z
    .object({
      /** The key of the message that explains it. */
      code: z.string(),
      params: z.record(z.string(), z.union([z.string(), z.number()])),
      /** When the project had last been changed. */
      projectAt: z.string(),
    })
    .optional(),
});
export type Burn = z.infer<typeof burnSchema>;

export const isUnderWay = (burn: Burn): boolean => !burn.failure;
export const burnTask = (burn: Pick<Burn, 'id'>): string => `burn/${burn.id}`;

/** A project's burns, in their order. */
export const burnsOfProject = (items: ReadonlyMap<string, Burn>, projectId: string): Burn[] =>
  [...items.values()].filter((burn) => burn.projectId === projectId).sort((a, b) => a.position - b.position);

interface Steps {
  burn: (burn: Burn, controls: TaskControls) => Promise<unknown>;
  /** Wraps a whole run of burns: Android lets a foreground service start only while the app is in view. */
  keepRunning: (work: () => Promise<void>) => Promise<void>;
}

/** Held by the one tab that is burning. */
const RUN_LOCK = 'burns:run';
const STORED_STEP = 0.05;
/** A burn that takes the app down with it this often, and gets no further, is not started again by itself. */
const MOST_STARTS = 3;

/** Burns videos one after another. A finished burn leaves the queue, since the history then holds it. */
export function createBurnQueue(workspace: Workspace, steps: Steps) {
  const records = createCollection(workspace, 'burns', { schema: burnSchema });
  const [projects, plan, tasks] = [projectsOf(workspace).records, planOf(workspace), tasksOf(workspace)];
  const listeners = new Set<(burn: Burn) => void>();
  const all = () => [...records.get().items.values()].sort((a, b) => a.position - b.position);
  const next = () => (workspace.closed.aborted ? undefined : all().find(isUnderWay));
  let draining = false;

  async function attempt(burn: Burn) {
    if (burn.starts >= MOST_STARTS) throw new AppError('exports.errors.interrupted');
    if (!(await records.update(burn.id, (held) => ({ ...held, starts: held.starts + 1 })))) return;
    let storedShare = burn.share;
    const unfollow = records.subscribe(
      () => records.get().items.has(burn.id) || tasks.cancel(burnTask(burn)),
    );
    const work = tasks.run(burnTask(burn), (controls) =>
      steps.burn(burn, {
        ...controls,
        onProgress(share) {
          controls.onProgress(share);
          if (share < storedShare + STORED_STEP) return;
          storedShare = share;
          records
            .update(burn.id, (held) => ({ ...held, share, starts: 1 }))
            .catch((error) => logFailure('note progress', error));
        },
      }),
    );
    await work.finally(unfollow);
    await records.remove(burn.id);
    for (const listener of listeners) listener(burn);
  }

  async function run(burn: Burn) {
    try {
      await attempt(burn);
    } catch (error) {
      // Signing out is no fault of the burn's.
      if (workspace.closed.aborted)
        return void (await records.update(burn.id, (held) => ({ ...held, starts: 0 })));
      if (isCancelled(error)) return records.remove(burn.id);
      if (!(error instanceof AppError)) logFailure('burn', error);
      const { code, params } = error instanceof AppError ? error : new AppError('common.errors.unexpected');
      const failure = { code, params, projectAt: projects.get().items.get(burn.projectId)?.updatedAt ?? '' };
      // A full device cannot store the failure, but can still drop the burn.
      await records.update(burn.id, (held) => ({ ...held, failure })).catch(() => records.remove(burn.id));
      for (const listener of listeners) listener({ ...burn, failure });
    }
  }

  async function drain() {
    await records.ready;
    if (draining || !next()) return;
    draining = true;
    await steps
      .keepRunning(() =>
        workspace.withLock(RUN_LOCK, async () => {
          await records.reload();
          for (let burn = next(); burn; burn = next()) await run(burn);
        }),
      )
      .finally(() => (draining = false));
    // One may have been added while the background service was stopping.
    await drain();
  }
  const resume = () => void drain().catch((error) => logFailure('run the burns', error));

  /** A failure is about the project and the plan as they were, and a deleted project needs no video. */
  async function dropOutdated() {
    await Promise.all([projects.ready, records.ready]);
    for (const { id, projectId, failure } of all()) {
      const project = projects.get().items.get(projectId);
      const isMended =
        failure &&
        (failure.projectAt !== project?.updatedAt ||
          (failure.code === 'exports.errors.needsPro' && plan.get().isPro));
      if (isMended || (!project && !(await projects.isStored(projectId)))) await records.remove(id);
    }
  }
  const tidy = () => void dropOutdated().catch((error) => logFailure('tidy burns', error));
  for (const store of [projects, plan]) workspace.closed.addEventListener('abort', store.subscribe(tidy));

  return {
    get: records.get,
    subscribe: records.subscribe,
    ready: records.ready,

    /** Goes on with whatever was waiting or interrupted. */
    resume,

    /** Does nothing where that video is already waiting or running. */
    async start(projectId: string, choice: ExportChoice): Promise<void> {
      await workspace.withLock('burns:start', async () => {
        await records.reload();
        const twin = all().find((burn) => burn.projectId === projectId && isSameOutput(burn, choice));
        if (twin && isUnderWay(twin)) return;
        if (twin) await records.remove(twin.id);
        const position = (all().at(-1)?.position ?? 0) + 1;
        await records.put({ ...choice, id: workspace.newId(), projectId, position, share: 0, starts: 0 });
      });
      resume();
    },

    /** Stops a project's burns, in whichever tab they run. Their finished pieces are kept for the next time. */
    async cancel(projectId: string): Promise<void> {
      const burns = burnsOfProject(records.get().items, projectId).reverse();
      for (const burn of burns) tasks.cancel(burnTask(burn));
      for (const burn of burns) await records.remove(burn.id);
    },

    /** Reports each burn that finishes or fails in this tab. */
    onResult(listener: (burn: Burn) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
