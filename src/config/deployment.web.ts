import { type Deployment, GOOGLE_GEMINI_URL } from './deployment.types';

/** One web build serves any deployment: the page reads its addresses before the app starts. */
export const deployment: Deployment = { apiUrl: '', geminiUrl: GOOGLE_GEMINI_URL };

export async function loadDeployment(): Promise<void> {
  const response = await fetch('/settings.json');
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  Object.assign(deployment, await response.json());
}
