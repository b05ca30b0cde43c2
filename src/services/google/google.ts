import { deployment } from '@/config/deployment';
import { perWorkspace } from '../workspace/workspace';
import { createGoogle } from './createGoogle';

export const googleOf = perWorkspace((workspace) =>
  createGoogle(workspace, { baseUrl: deployment.geminiUrl }),
);
