import './development';
import { deployment } from '@/config/deployment';
import { cachePlan } from '@/services/plan/testing/cachePlan';
import { aiKeyOf } from '@/services/settings/aiKey';
import { memoryWorkspace } from './memoryWorkspace';
import { withStandIn } from './standIn';

// Importing this, before any service, gives each test a fresh Free account whose key is for the stand-in.
const newKey = withStandIn();

export let workspace, google;
beforeEach(async () => {
  workspace = memoryWorkspace();
  google = newKey();
  deployment.geminiUrl = google.url;
  await cachePlan(workspace, {});
  await aiKeyOf(workspace).ready;
  await aiKeyOf(workspace).save(google.key, { remember: true });
});
afterEach(() => workspace.close());
