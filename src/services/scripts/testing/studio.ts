import './development';
import { USUAL_PACE } from '@/captions/speaking/pace';
import { deployment } from '@/config/deployment';
import { memoryWorkspace } from '../../../../tests/support/memoryWorkspace';
import { controlStandIn } from '../../../../tools/google-stand-in/control';
import { startGoogleStandIn } from '../../../../tools/google-stand-in/server';
import { cachePlan } from '../../plan/testing/cachePlan';
import { aiKeyOf } from '../../settings/aiKey';
import { fitOf, spokenText } from '../draft';
import { libraryOf } from '../library';
import { FIRST_BRIEF } from '../model';
import { scriptSessionsOf } from '../session';
import { studioOf } from '../studio';

// Importing this gives each test a fresh account whose key is for the stand-in.
let server;
beforeAll(async () => {
  server = await startGoogleStandIn();
  deployment.geminiUrl = server.url;
});
afterAll(() => server.close());

export let workspace, google, studio, library;
beforeEach(async () => {
  workspace = memoryWorkspace();
  google = controlStandIn(server.url);
  await cachePlan(workspace, {});
  await aiKeyOf(workspace).ready;
  await aiKeyOf(workspace).save(google.key, { remember: true });
  studio = studioOf(workspace);
  library = libraryOf(workspace);
});
afterEach(() => workspace.close());

const briefWith = (fields) => ({ ...FIRST_BRIEF, topic: 'Filming at home', ...fields });
export const requests = async () => (await google.generations()).length;
export const reasons = async (id) => (await library.readVersions(id)).map(({ reason }) => reason);

export async function write(fields = {}, options = {}) {
  const { id, repairError } = await studio.write(briefWith(fields), options);
  const session = await scriptSessionsOf(workspace).open(id);
  const { draft } = session.get();
  return { id, repairError, session, draft, text: spokenText(draft), fit: fitOf(draft, USUAL_PACE) };
}

