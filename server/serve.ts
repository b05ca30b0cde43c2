import { createApp } from './app';
import type { Config } from './config';
import { type Database, openDatabase } from './database/open';
import type { ReceiptReader } from './entitlements';
import { runCommand } from './errors';

/** Runs the API until a signal ends it. Without a reader of receipts, it sells nothing. */
export async function serve(config: Config, readReceipt?: ReceiptReader): Promise<Database> {
  const database = await openDatabase(config);
  const app = await createApp({ config, db: database.db, readReceipt });
  app.addHook('preClose', async () => {
    // A connection that was busy at the signal would otherwise be kept alive for over a minute after its answer.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
  });
  // Fastify runs this once the requests under way have been answered.
  app.addHook('onClose', () => database.close());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => runCommand(() => app.close()));

  if (!config.clientIds.length) app.log.warn('GOOGLE_CLIENT_IDS is not set, so nobody can sign in.');
  await app.listen({ host: config.host, port: config.port });
  return database.db;
}
