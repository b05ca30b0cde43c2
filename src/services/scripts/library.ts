import { z } from 'zod';
import { AppError } from '@/utils/errors';
import { createCollection } from '../storage/collection';
import { readDocument, writeDocument } from '../storage/documents';
import type { Format } from '../storage/format';
import { perWorkspace } from '../workspace/workspace';
import { draftSyllables, spokenText } from './draft';
import {
  type Brief,
  briefSchema,
  type Draft,
  draftSchema,
  summarySchema,
  type Version,
  versionSchema,
} from './model';

const BRIEF = { schema: briefSchema };
const DRAFT = { schema: draftSchema };
const VERSIONS = { schema: z.array(versionSchema) };

/** Beyond this the oldest version goes, though never the first. */
export const MOST_VERSIONS = 30;
const SUMMARY_CHARACTERS = 140;

const folder = (id: string) => `scripts/${id}`;
const path = (id: string, name: 'brief' | 'draft' | 'versions') => `${folder(id)}/${name}.json`;

/** Cuts between words, so that no Sinhala letter loses its signs. */
function excerpt(text: string): string {
  const flat = text.replace(/\s+/g, ' ').trim();
  if (flat.length <= SUMMARY_CHARACTERS) return flat;
  return `${flat.slice(0, SUMMARY_CHARACTERS).replace(/ \S*$/, '')}…`;
}

export type NewVersion = Pick<Version, 'reason' | 'draft'>;

/** Each script is a small record for the list, and three files: its brief, its text and its versions. */
export const libraryOf = perWorkspace((workspace) => {
  const { files, newId } = workspace;
  const summaries = createCollection(workspace, 'scripts', { schema: summarySchema });

  async function writeDraft(id: string, draft: Draft, revision: number) {
    await writeDocument(files, path(id, 'draft'), DRAFT, draft);
    await summaries.put({
      id,
      title: excerpt(draft.title),
      opening: excerpt(spokenText(draft)),
      language: draft.language,
      syllables: draftSyllables(draft),
      revision,
      updatedAt: new Date().toISOString(),
    });
    return revision;
  }

  async function required<T>(id: string, name: 'brief' | 'draft', format: Format<T>): Promise<T> {
    const value = await readDocument(files, path(id, name), format);
    if (!value) throw new AppError('scripts.errors.missing');
    return value;
  }

  const readDraft = (id: string) => required(id, 'draft', DRAFT);
  const readVersions = async (id: string) =>
    (await readDocument(files, path(id, 'versions'), VERSIONS)) ?? [];

  async function appendVersions(id: string, added: NewVersion[]) {
    const at = new Date().toISOString();
    const all = [...(await readVersions(id)), ...added.map((version) => ({ ...version, id: newId(), at }))];
    all.splice(1, all.length - MOST_VERSIONS);
    await writeDocument(files, path(id, 'versions'), VERSIONS, all);
  }

  /** Runs `work` on a script that still exists, with its current revision. Else it gives undefined. */
  const withScript = <T>(id: string, work: (revision: number) => Promise<T>) =>
    workspace.withLock(`script:${id}`, async () => {
      await summaries.ready;
      const summary = summaries.get().items.get(id);
      return summary && work(summary.revision);
    });

  return {
    summaries,
    readDraft,
    readBrief: (id: string) => required(id, 'brief', BRIEF),
    /** Oldest first. */
    readVersions,

    async create(brief: Brief, draft: Draft, versions: NewVersion[] = []): Promise<string> {
      const id = newId();
      try {
        await writeDocument(files, path(id, 'brief'), BRIEF, brief);
        await appendVersions(id, versions);
        await writeDraft(id, draft, 1);
      } catch (error) {
        await files.remove(folder(id));
        throw error;
      }
      return id;
    },

    /** Gives the new revision. Text that another tab has saved since `basedOn` is kept as a version. */
    save: (id: string, draft: Draft, basedOn: number | undefined) =>
      withScript(id, async (revision) => {
        const theirs = revision === basedOn ? null : await readDraft(id);
        if (theirs) await appendVersions(id, [{ reason: 'otherTab', draft: theirs }]);
        return writeDraft(id, draft, revision + 1);
      }),

    addVersion: (id: string, version: NewVersion) => withScript(id, () => appendVersions(id, [version])),

    remove: (id: string) =>
      workspace.withLock(`script:${id}`, async () => {
        await summaries.remove(id);
        await files.remove(folder(id));
      }),
  };
});
export type Library = ReturnType<typeof libraryOf>;
