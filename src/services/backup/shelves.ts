import { assetPath, assetsOf } from '../assets/assets';
import { addedFontsOf, fontPath } from '../fonts/addedFonts';
import { invoicePath, invoicesOf } from '../invoices/invoices';
import { kitsOf } from '../kits';
import { picturePath } from '../pictures/files';
import { pictureRecordsOf } from '../pictures/pictureStore';
import { takesFolder } from '../recording/takes';
import { libraryOf, scriptPaths } from '../scripts/library';
import type { Collection } from '../storage/collection';
import type { Workspace } from '../workspace/workspace';

export type ShelfName = 'fonts' | 'pictures' | 'kits' | 'scripts' | 'invoices' | 'assets';

/** One kind of thing that a backup holds beside projects: a record for each, and its files. */
export interface Shelf<T extends { id: string } = { id: string }> {
  name: ShelfName;
  records: Collection<T>;
  /** The first is the one that it cannot do without. */
  paths(item: T): string[];
  /** Holds folders of recordings, which go only into a backup with videos. */
  videoFolder?(item: T): string;
  /** Which of two versions is the later. Without it, one that is here already is never added again. */
  age?(item: T): number;
  /** Only its record is left. */
  isRemoved?(item: T): boolean;
  renamed?(item: T, name: (old: string) => string): T;
}

const shelf = <T extends { id: string }>(definition: Shelf<T>) => definition as unknown as Shelf;

export const shelvesOf = (workspace: Workspace): Shelf[] => [
  shelf({
    name: 'fonts',
    records: addedFontsOf(workspace).records,
    paths: ({ id }) => [fontPath(id)],
    isRemoved: ({ removed = false }) => removed,
  }),
  shelf({ name: 'pictures', records: pictureRecordsOf(workspace), paths: ({ id }) => [picturePath(id)] }),
  shelf({
    name: 'kits',
    records: kitsOf(workspace).records,
    paths: () => [],
    age: ({ updatedAt }) => Date.parse(updatedAt),
    renamed: (kit, name) => ({ ...kit, name: name(kit.name) }),
  }),
  shelf({
    name: 'scripts',
    records: libraryOf(workspace).summaries,
    paths: ({ id }) => scriptPaths(id),
    videoFolder: ({ id }) => takesFolder(id),
    age: ({ updatedAt }) => Date.parse(updatedAt),
  }),
  shelf({
    name: 'invoices',
    records: invoicesOf(workspace).summaries,
    paths: ({ id }) => [invoicePath(id)],
    age: ({ revision }) => revision,
  }),
  shelf({ name: 'assets', records: assetsOf(workspace).records, paths: (asset) => [assetPath(asset)] }),
];
