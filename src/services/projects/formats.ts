import { type Captions, captionsSchema } from '@/captions/model';
import { type Project, projectSchema } from '@/types/project';
import type { Format } from '../storage/format';

/** Version 1 held a copy of its job's status, which the schema drops. */
const recordFromVersion1 = (data: unknown) => ({
  ...(data as object),
  captioned: (data as Project).revision > 0,
});

/**
 * In version 1, words at once regrouped the captions themselves. They keep that grouping and their times, until
 * the user rebuilds the lines. Where one had been made longer by hand, paging would divide it, and is turned off.
 */
function documentFromVersion1(data: unknown) {
  const { segments, wordsPerCaption } = data as Captions;
  const wouldDivide = segments.some(({ words }) => words.length > (wordsPerCaption ?? Infinity));
  return { ...(data as object), wordsPerCaption: wouldDivide ? null : wordsPerCaption };
}

export const PROJECT_FORMAT: Format<Project> = { schema: projectSchema, migrations: [recordFromVersion1] };
export const CAPTIONS_FORMAT: Format<Captions> = {
  schema: captionsSchema,
  migrations: [documentFromVersion1],
};
