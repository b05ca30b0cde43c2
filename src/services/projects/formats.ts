import isEqual from 'fast-deep-equal';
import { groupWords } from '@/captions/lines';
import { type Captions, captionsSchema, type Segment } from '@/captions/model';
import { spanOf } from '@/captions/timing';
import { type Project, projectSchema } from '@/types/project';
import type { Format } from '../storage/format';

/** Version 1 held a copy of its job's status, which the schema drops. */
const recordFromVersion1 = (data: unknown) => ({
  ...(data as object),
  captioned: (data as Project).revision > 0,
});

/** The full lines of captions that were regrouped. Those with different looks stay apart. */
function rejoined(segments: readonly Segment[]): Segment[] {
  const runs: Segment[][] = [];
  for (const segment of segments) {
    const run = runs.at(-1);
    if (run && isEqual(run[0]!.look, segment.look)) run.push(segment);
    else runs.push([segment]);
  }
  return runs.flatMap((run) => {
    const { look } = run[0]!;
    const lines = groupWords(
      run.flatMap(({ words }) => words),
      spanOf(run),
    );
    // The ids come from stored ones, so that every reading of the file gives the same document.
    return lines.map((line) => ({ ...line, id: `${line.words[0]!.id}-line`, ...(look && { look }) }));
  });
}

/**
 * In version 1, words at once regrouped the captions themselves. Now that it pages through a caption, they become
 * full lines again. Where the user had made one longer by hand, all stay as they are, and paging is turned off.
 */
function documentFromVersion1(data: unknown) {
  const { segments, wordsPerCaption } = data as Captions;
  if (wordsPerCaption === null) return data;
  return segments.some(({ words }) => words.length > wordsPerCaption)
    ? { ...(data as object), wordsPerCaption: null }
    : { ...(data as object), segments: rejoined(segments) };
}

export const PROJECT_FORMAT: Format<Project> = { schema: projectSchema, migrations: [recordFromVersion1] };
export const CAPTIONS_FORMAT: Format<Captions> = {
  schema: captionsSchema,
  migrations: [documentFromVersion1],
};
