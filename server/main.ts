import { createApp } from './app';
import { readConfig } from './config';
import { openDatabase } from './database/open';
import { runCommand } from './errors';

runCommand(async () => {
  const config = readConfig(process.env);
  const database = await openDatabase(config);
  const app = await createApp(config, database.db);
  app.addHook('preClose', async () => {
    // A connection that was busy at the signal would otherwise be kept alive for over a minute after its answer.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
  });
  // Fastify runs this once the requests under way have been answered.
  app.addHook('onClose', () => database.close());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => runCommand(() => app.close()));

  if (!config.clientIds.length) app.log.warn('GOOGLE_CLIENT_IDS is not set, so nobody can sign in.');
  await app.listen({ host: config.host, port: config.port });
});
