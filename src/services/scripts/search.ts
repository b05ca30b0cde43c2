import { logFailure } from '@/utils/log';
import { perWorkspace } from '../workspace/workspace';
import { allParts, postText } from './draft';
import { libraryOf } from './library';
import type { ScriptSummary } from './model';

const FILES_AT_ONCE = 25;

/** Keyboards differ on the joiner and on how they build ො, so neither may decide a match. */
const fold = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\u200B-\u200D]/g, '')
    .toLowerCase();

/** Searches the topic and the whole text of every script. Each is read once, at the first search after it changes. */
export const searchOf = perWorkspace((workspace) => {
  const library = libraryOf(workspace);
  const texts = new Map<string, { revision: number; text: string }>();

  async function index({ id, revision, title, opening }: ScriptSummary) {
    const draft = await library.readDraft(id).catch((error) => logFailure('index script', error));
    const { topic } = await library.readBrief(id);
    const pieces = draft
      ? [postText(draft), ...allParts(draft).flatMap((part) => [part.spoken, part.shot])]
      : [title, opening];
    texts.set(id, { revision, text: fold([topic, ...pieces].join('\n')) });
  }

  /** The scripts that hold every word of the query, those with them in the title first. */
  return (scripts: readonly ScriptSummary[], query: string): Promise<ScriptSummary[]> =>
    workspace.withLock('script-search', async () => {
      const stale = scripts.filter(({ id, revision }) => texts.get(id)?.revision !== revision);
      for (let at = 0; at < stale.length; at += FILES_AT_ONCE) {
        await Promise.all(stale.slice(at, at + FILES_AT_ONCE).map(index));
      }
      const terms = fold(query).split(/\s+/);
      const holds = (text: string) => terms.every((term) => text.includes(term));
      const found = scripts.filter(({ id }) => holds(texts.get(id)!.text));
      const inTitle = new Set(found.filter(({ title }) => holds(fold(title))));
      return [...inTitle, ...found.filter((script) => !inTitle.has(script))];
    });
});
