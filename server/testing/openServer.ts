import { sql } from 'drizzle-orm';
import { createApp } from '../app';
import { readConfig } from '../config';
import { openDatabase } from '../database/open';
import { runCommand } from '../errors';

runCommand(async () => {
  const config = readConfig(process.env);
  const { db } = await openDatabase(config);
  process.on('message', async (text) => process.send((await db.execute(sql.raw(text))).rows));
  process.on('disconnect', () => process.exit());
  await (await createApp(config, db)).listen({ host: config.host, port: config.port });
});
