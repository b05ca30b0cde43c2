import { AppError } from '@/utils/errors';
import { googleOf } from '../google/google';
import { planOf } from '../plan/plan';
import { tasksOf } from '../tasks';
import type { Workspace } from '../workspace/workspace';
import { assetsOf } from './assets';
import type { Asset, AssetKind, Maker } from './model';

export const needsPro = (kind: AssetKind): boolean => kind !== 'voiceover';

/** Each tool runs one task at a time. */
export const toolTask = (kind: AssetKind): string => `tool/${kind}`;

/** Runs a tool, and adds its result to the tool's list. */
export const makeAsset = (workspace: Workspace, kind: AssetKind, make: Maker): Promise<Asset> =>
  tasksOf(workspace).run(toolTask(kind), async (controls) => {
    const [google, plan] = [googleOf(workspace), planOf(workspace)];
    await Promise.all([google.ready, plan.ready]);
    if (needsPro(kind) && !plan.get().isPro) throw new AppError('home.tools.needsPro');
    return assetsOf(workspace).add(await make(google.client(), controls));
  });
