import { i18n } from '@/i18n/i18n';
import { AppError } from '@/utils/errors';
import { isDamage } from '../storage/format';
import { recordName } from './manifest';
import type { Shelf, ShelfName } from './shelves';
import { type OpenZip, refusal } from './zip/read';

/** Stores an unpacked file of the ZIP file at a path. It does nothing for a name that was not unpacked. */
export type Place = (name: string, path: string) => Promise<void>;

/** One thing in a ZIP file, checked and ready to be stored. */
export interface Addition {
  kind: ShelfName | 'projects' | 'videos';
  id: string;
  /** The files of the ZIP that it needs unpacked. */
  needs: string[];
  /** Absent when it is here already, as it is or newer. */
  store?: (place: Place) => Promise<unknown>;
}

/** Runs a decoder of stored text, and says what its failure means for the file. */
export function decoded<T>(decode: () => T): T {
  try {
    return decode();
  } catch (error) {
    throw isDamage(error)
      ? refusal('damaged', error)
      : new AppError('backup.errors.newer', {}, { cause: error });
  }
}

/** Ids become paths, so one that could lead anywhere else refuses the whole file. */
export async function recordsIn<T extends { id: string }>(
  zip: OpenZip,
  shelf: string,
  decode: (text: string) => T,
) {
  const items: T[] = [];
  for (const name of zip.names.filter((each) => each.startsWith(`records/${shelf}/`))) {
    const text = await zip.text(name);
    const item = decoded(() => decode(text));
    if (!/^[\w-]{1,200}(\.\w{3})?$/.test(item.id) || name !== recordName(shelf, item.id))
      throw refusal('outsidePath');
    items.push(item);
  }
  return items;
}

/** The same version always gets the same id, so restoring a file twice adds it once. */
export const copyId = (id: string, age: number): string => `${id.slice(0, 36)}-${age.toString(36)}`;
export const copyName = (name: string): string => i18n.t('backup.restoredName', { name });

export async function shelfAdditions(zip: OpenZip, shelf: Shelf): Promise<Addition[]> {
  const { name: kind, records } = shelf;
  await records.reload();
  const { items, damaged } = records.get();

  /** What to store of an item: itself, a copy beside the older version here, or nothing. */
  function wanted(item: { id: string }) {
    const own = items.get(item.id);
    if (!damaged.includes(item.id) && (!own || shelf.isRemoved?.(own))) return item;
    if (!shelf.age || (own && shelf.age(own) >= shelf.age(item))) return undefined;
    const copy = { ...(shelf.renamed?.(item, copyName) ?? item), id: copyId(item.id, shelf.age(item)) };
    return items.has(copy.id) ? undefined : copy;
  }

  return (await recordsIn(zip, kind, records.decode)).map((item) => {
    const adding = wanted(item);
    if (!adding) return { kind, id: item.id, needs: [] };
    const folder = shelf.videoFolder?.(item);
    const videos = zip.names.filter((name) => folder && name.startsWith(`${folder}/`));
    const from = [...shelf.paths(item), ...videos];
    const to = [...shelf.paths(adding), ...videos.map((name) => name.replace(item.id, adding.id))];
    return {
      kind,
      id: adding.id,
      needs: from.filter((path, index) => index === 0 || zip.has(path)),
      async store(place) {
        for (const [index, name] of from.entries()) await place(name, to[index]!);
        await records.put(adding);
      },
    };
  });
}
