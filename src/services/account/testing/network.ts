import { once } from 'node:events';
import { createServer, request } from 'node:http';

/**
 * The way to a server, in one of these modes: `up`; `down`; `loseReplies`, where the server acts but the
 * answer never arrives; `portal`, a Wi-Fi login page that answers 403 to everything; `silent`.
 */
export async function startNetwork(target) {
  const network = { mode: 'up', only: '', arrived: [] };
  const server = createServer((incoming, outgoing) => {
    const mode = incoming.url.startsWith(network.only) ? network.mode : 'up';
    if (mode === 'down') return outgoing.destroy();
    if (mode === 'portal') return outgoing.writeHead(403).end('<h1>Log in to the Wi-Fi</h1>');
    if (mode === 'silent') return;
    const { method, headers, url } = incoming;
    incoming.pipe(
      request(target + url, { method, headers }, (reply) => {
        network.arrived.push(`${method} ${url}`);
        if (mode !== 'loseReplies') return reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
        reply.resume();
        outgoing.destroy();
      }).on('error', () => outgoing.destroy()),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(network, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
