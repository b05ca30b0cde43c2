import { google, workspace } from '../../../../tests/support/keyedAccount';
import { USUAL_PACE } from '@/captions/speaking/pace';
import { fitOf, spokenText } from '../draft';
import { libraryOf } from '../library';
import { FIRST_BRIEF } from '../model';
import { scriptSessionsOf } from '../session';
import { studioOf } from '../studio';

export { google, workspace };
export let studio, library;
beforeEach(() => {
  studio = studioOf(workspace);
  library = libraryOf(workspace);
});

const briefWith = (fields) => ({ ...FIRST_BRIEF, topic: 'Filming at home', ...fields });
export const requests = async () => (await google.generations()).length;
export const reasons = async (id) => (await library.readVersions(id)).map(({ reason }) => reason);

export async function write(fields = {}, options = {}) {
  const { id, repairError } = await studio.write(briefWith(fields), options);
  const session = await scriptSessionsOf(workspace).open(id);
  const { draft } = session.get();
  return { id, repairError, session, draft, text: spokenText(draft), fit: fitOf(draft, USUAL_PACE) };
}
