import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { DEFAULT_LAYOUTS, frameAspect, layoutOf, layoutSchema, withLayout } from '@/captions/layouts';
import type { Captions, Size } from '@/captions/model';
import { withoutPro } from '@/captions/styles/pro';
import { captionStyleSchema } from '@/captions/styles/schema';
import { ASPECTS } from '@/captions/aspect';
import { planOf } from '../plan/plan';
import { createSingleRecord } from '../storage/singleRecord';
import { perWorkspace, type Workspace } from '../workspace/workspace';
import { kitsOf } from './kits';
import { withKit } from './model';

const schema = z.partialRecord(z.enum(ASPECTS), layoutSchema.extend({ style: captionStyleSchema }));

const lastLooksOf = perWorkspace((workspace) => createSingleRecord(workspace, 'last-looks', { schema }, {}));

const wholeLook = (captions: Captions) => ({ ...layoutOf(captions), style: captions.look.style });

/** Notes a look that the user has just changed, for the next project of that aspect. */
export async function rememberLook(workspace: Workspace, before: Captions, after: Captions, video: Size) {
  const look = wholeLook(after);
  if (isEqual(wholeLook(before), look)) return;
  await lastLooksOf(workspace).update((looks) => ({ ...looks, [frameAspect(after, video)]: look }));
}

/** A new project's document in its kit's look, else the look last used for its aspect, else the default. */
export async function withStartingLook(
  workspace: Workspace,
  blank: Captions,
  video: Size,
  kitId?: string,
): Promise<Captions> {
  const [kits, lastLooks, plan] = [kitsOf(workspace), lastLooksOf(workspace), planOf(workspace)];
  await Promise.all([kits.records.ready, lastLooks.ready, plan.ready]);
  const aspect = frameAspect(blank, video);
  const [kit, last] = [kits.find(kitId), lastLooks.get()[aspect]];
  const plain = withLayout(blank, DEFAULT_LAYOUTS[aspect]);
  if (kit) return withKit(plain, kit, video);
  if (!last) return plain;
  const usual = withLayout({ ...blank, look: { ...blank.look, style: last.style } }, last);
  // A Pro style that was only tried must not stand between a Free user and their next export.
  return plan.get().isPro ? usual : withoutPro(usual);
}
