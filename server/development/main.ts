import { LOCAL_CLIENT_ID } from '../../contract/api';
import { DATA_DIR, embeddedFolderIn, readConfig } from '../config';
import { runCommand } from '../errors';
import { serve } from '../serve';
import { readUnsignedReceipt } from './receipts';

// The backend of `npm start`. Anyone can give themselves Pro here, so no variable can move it off loopback,
// put it behind a proxy, or point it at a database that the real server opens.
runCommand(() => {
  const { PORT, WEB_ORIGINS, GOOGLE_ISSUER, GOOGLE_CLIENT_IDS } = process.env;
  const config = readConfig({ PORT, WEB_ORIGINS, GOOGLE_ISSUER, GOOGLE_CLIENT_IDS });
  return serve(
    {
      ...config,
      embeddedFolder: embeddedFolderIn(process.env.DATA_DIR || DATA_DIR, 'development'),
      clientIds: config.clientIds.length ? config.clientIds : [LOCAL_CLIENT_ID],
      // Every client has the same address.
      requestsPerMinute: 6000,
    },
    readUnsignedReceipt,
  );
});
