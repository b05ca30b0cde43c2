import { z } from 'zod';
import { AppError } from '@/utils/errors';
import { createCollection } from '../storage/collection';
import { guardedDocuments, readDocument, readIfWhole, writeDocument } from '../storage/documents';
import { type Recovery, STALE } from '../storage/documentSource';
import { perWorkspace } from '../workspace/workspace';
import { draftSyllables, spokenText } from './draft';
import { emptyDraft } from './edits';
import {
  type Brief,
  briefSchema,
  type Draft,
  draftSchema,
  FIRST_BRIEF,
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

/** A script's documents, its text first. */
export const scriptPaths = (id: string): string[] => [
  path(id, 'draft'),
  path(id, 'brief'),
  path(id, 'versions'),
];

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
  const drafts = guardedDocuments(files, DRAFT);

  async function writeDraft(id: string, draft: Draft, revision: number) {
    await drafts.write(path(id, 'draft'), draft);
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

  async function readDraft(id: string): Promise<Draft> {
    const draft = await readDocument(files, path(id, 'draft'), DRAFT);
    if (draft) return draft;
    throw new AppError(
      summaries.get().items.has(id) ? 'common.errors.damagedRecord' : 'scripts.errors.missing',
    );
  }

  // Neither is worth locking the user out of their text for.
  const readBrief = async (id: string) => (await readIfWhole(files, path(id, 'brief'), BRIEF)) ?? FIRST_BRIEF;
  const readVersions = async (id: string) => (await readIfWhole(files, path(id, 'versions'), VERSIONS)) ?? [];

  async function recoverDraft(id: string): Promise<Recovery<Draft>> {
    const copy = (await drafts.recover(path(id, 'draft'))) ?? (await readVersions(id)).at(-1)?.draft;
    if (copy) return { value: copy, from: 'copy' };
    const { language, seconds, topic } = await readBrief(id);
    return { value: emptyDraft({ language, seconds, title: topic }, newId), from: 'nothing' };
  }

  async function appendVersions(id: string, added: NewVersion[]) {
    const at = new Date().toISOString();
    const all = [...(await readVersions(id)), ...added.map((version) => ({ ...version, id: newId(), at }))];
    all.splice(1, all.length - MOST_VERSIONS);
    await writeDocument(files, path(id, 'versions'), VERSIONS, all);
  }

  /** Runs `work` on a script that still exists, with its current revision. Else it gives undefined. */
  const withScript = <T>(id: string, work: (revision: number) => Promise<T>) =>
    workspace.withLock(`script:${id}`, async () => {
      const summary = await summaries.read(id);
      return summary && work(summary.revision);
    });

  return {
    summaries,
    readDraft,
    recoverDraft,
    readBrief,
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

    /** Writes only over the revision that the text was made from. */
    save: (id: string, draft: Draft, basedOn: number | undefined) =>
      withScript(id, async (revision) =>
        revision === basedOn ? writeDraft(id, draft, revision + 1) : STALE,
      ),

    /** Lists again the scripts whose records are damaged. A record holds nothing that the text does not. */
    async relist(): Promise<void> {
      for (const id of summaries.get().damaged) {
        await workspace.withLock(`script:${id}`, async () => {
          const draft = await readIfWhole(files, path(id, 'draft'), DRAFT);
          await writeDraft(id, draft ?? (await recoverDraft(id)).value, 1);
        });
      }
    },

    addVersion: (id: string, version: NewVersion) => withScript(id, () => appendVersions(id, [version])),

    remove: (id: string) =>
      workspace.withLock(`script:${id}`, async () => {
        await summaries.remove(id);
        await files.remove(folder(id));
      }),
  };
});
