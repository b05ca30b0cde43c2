import { controlStandIn } from '../../tools/google-stand-in/control';
import { startGoogleStandIn } from '../../tools/google-stand-in/server';

/** Runs Google's stand-in for a test file. Each call of the result steers it for a new key. */
export function withStandIn() {
  let server;
  beforeAll(async () => (server = await startGoogleStandIn()));
  afterAll(() => server.close());
  return (key?) => controlStandIn(server.url, key);
}
