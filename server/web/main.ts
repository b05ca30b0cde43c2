import { join } from 'node:path';
import { z } from 'zod';
import { runCommand } from '../errors';
import { parseVariables } from '../variables';
import { createWebServer } from './webServer';

const envSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8081),
  API_URL: z.url({ protocol: /^https?$/, error: "must be the backend's address, as browsers reach it" }),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
});

/** Serves the built page, which lies in `web/` beside this file's bundle. */
runCommand(async () => {
  const env = parseVariables(envSchema, process.env);
  const server = await createWebServer(join(__dirname, 'web'), {
    apiUrl: env.API_URL,
    googleWebClientId: env.GOOGLE_WEB_CLIENT_ID,
  });
  console.log(`The web app is at ${await server.listen({ host: env.HOST, port: env.PORT })}`);
});
