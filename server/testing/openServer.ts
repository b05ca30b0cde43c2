import { sql } from 'drizzle-orm';
import { LOCAL_CLIENT_ID } from '../../contract/api';
import { readConfig } from '../config';
import { readUnsignedReceipt } from '../development/receipts';
import { runCommand } from '../errors';
import { serve } from '../serve';

runCommand(async () => {
  const config = { ...readConfig(process.env), clientIds: [LOCAL_CLIENT_ID], requestsPerMinute: 6000 };
  const opened = serve(config, readUnsignedReceipt);
  process.on('message', async (text) => process.send((await (await opened).execute(sql.raw(text))).rows));
  process.on('disconnect', () => process.exit());
  process.channel.unref();
  await opened;
});
