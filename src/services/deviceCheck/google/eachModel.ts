import type { GoogleClient } from '@/api/google/client';
import { GoogleError } from '@/api/google/errors';
import { MODELS, type ModelUse } from '@/config/models';
import { isCancelled } from '@/utils/errors';
import { causeOf } from '../runChecks';

/** Tries each model of a list alone, and gives a line for each. It throws where a required job has no model. */
export async function eachModel(
  client: GoogleClient,
  use: ModelUse,
  attempt: (pinned: Pick<GoogleClient, 'generate'>) => Promise<string>,
  { required = true } = {},
): Promise<string[]> {
  const listed = await client.listModels();
  const lines: string[] = [];
  let answered = false;
  for (const model of MODELS[use]) {
    try {
      if (!listed.includes(model)) throw new Error('not listed for this key');
      const generate: GoogleClient['generate'] = (_, request, options) =>
        client.generate(use, request, { ...options, model });
      lines.push(`${model}: ${await attempt({ generate })}`);
      answered = true;
    } catch (error) {
      if (isCancelled(error) || (error instanceof GoogleError && error.isAboutKey)) throw error;
      lines.push(`${model}: ${causeOf(error)}`);
    }
  }
  if (required && !answered) throw new Error(['No model answered.', ...lines].join('\n'));
  return lines;
}
