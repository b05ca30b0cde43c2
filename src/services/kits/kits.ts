import type { Captions, Size } from '@/captions/model';
import { DEFAULT_LOOK } from '@/captions/styles/presets';
import type { Project } from '@/types/project';
import { AppError } from '@/utils/errors';
import { planOf } from '../plan/plan';
import { NO_VOICE, type Voice } from '../scripts/model';
import { termsIn } from '../settings/glossary';
import { settingsOf } from '../settings/settings';
import { createCollection } from '../storage/collection';
import type { SingleRecord } from '../storage/singleRecord';
import { perWorkspace, type Workspace } from '../workspace/workspace';
import { type Kit, KIT_FORMAT, kitOfStyle, withLookOf } from './model';

const fold = (name: string) => name.normalize('NFC').trim().toLowerCase();

export const inNameOrder = (kits: ReadonlyMap<string, Kit>): Kit[] =>
  [...kits.values()].sort((a, b) => a.name.localeCompare(b.name));

/** Making a second kit needs Pro. Those that are there already can always be used. */
export const mayAddKit = (isPro: boolean, count: number): boolean => isPro || count === 0;

export const kitsOf = perWorkspace((workspace) => {
  // Saved styles became kits where they lay.
  const records = createCollection(workspace, 'styles', KIT_FORMAT);
  const find = (id: string | null | undefined) => (id ? records.get().items.get(id) : undefined);
  const named = (name: string) =>
    inNameOrder(records.get().items).find((kit) => fold(kit.name) === fold(name));
  const stamped = (kit: Kit): Kit => ({
    ...kit,
    style: { ...kit.style, id: kit.id, name: kit.name },
    updatedAt: new Date().toISOString(),
  });
  const change = (id: string, how: (kit: Kit) => Kit) => records.update(id, (kit) => stamped(how(kit)));

  function refuseUsedName(name: string, id?: string) {
    if (![undefined, id].includes(named(name)?.id)) throw new AppError('kits.errors.nameUsed', { name });
  }

  return {
    records,
    find,
    named,
    change,

    /** Makes a kit, from a project's look if one is given. */
    add: (name: string, from?: { captions: Captions; video: Size }): Promise<Kit> =>
      workspace.withLock('add-kit', async () => {
        await Promise.all([records.reload(), planOf(workspace).ready]);
        if (!mayAddKit(planOf(workspace).get().isPro, records.get().items.size))
          throw new AppError('kits.needsPro');
        refuseUsedName(name);
        const blank = { ...kitOfStyle({ ...DEFAULT_LOOK.style, id: workspace.newId(), name }), colours: [] };
        const kit = stamped(from ? withLookOf(blank, from.captions, from.video) : blank);
        await records.put(kit);
        return kit;
      }),

    async rename(id: string, name: string): Promise<void> {
      refuseUsedName(name, id);
      await change(id, (kit) => ({ ...kit, name }));
    },

    /** A kit's voice, as a form keeps it. */
    voiceOf: (id: string): SingleRecord<Voice> => ({
      ready: records.ready,
      get: () => find(id)?.voice ?? NO_VOICE,
      subscribe: records.subscribe,
      update: async (how) => void (await change(id, (each) => ({ ...each, voice: how(each.voice) }))),
    }),
  };
});

/** The names to spell exactly in a project: its kit's, then the account's. */
export async function glossaryFor(
  workspace: Workspace,
  { kitId }: Pick<Project, 'kitId'>,
): Promise<string[]> {
  const [kits, settings] = [kitsOf(workspace), settingsOf(workspace)];
  await Promise.all([kits.records.ready, settings.ready]);
  const own = termsIn(kits.find(kitId)?.voice.glossary ?? '');
  const spelt = new Set(own.map(fold));
  return [...own, ...settings.get().glossary.filter((term) => !spelt.has(fold(term)))];
}
