import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { GenerateRequest } from '@/api/google/wire';
import type { TimedWord } from '@/captions/model';
import { invalid } from './failures';
import { generateContent, listModels } from './gemini';
import { ClipLibrary } from './hearing/library';
import { KeyState } from './keys';
import type { FaultRule, HttpReply } from './types';

const GENERATE = /^POST \/v1beta\/models\/([\w.-]+):generateContent$/;

interface ControlBody {
  rules: FaultRule[];
  models: string[];
  /** A media file, in base64. */
  media: string;
  words: TimedWord[];
}

/** A server on loopback that speaks Gemini's wire format. `url` takes the place of Google's base URL. */
export async function startGoogleStandIn({ port = 0 }: { port?: number } = {}) {
  const clips = new ClipLibrary();
  const keys = new Map<string, KeyState>();

  async function control(action: string, state: KeyState, body: ControlBody): Promise<HttpReply> {
    if (action === 'faults') state.rules = body.rules;
    else if (action === 'models') state.models = body.models;
    else if (action === 'clips') await clips.add(Buffer.from(body.media, 'base64'), body.words);
    else if (action === 'release') state.release();
    else if (action !== 'requests') return { status: 404, body: 'No such control.' };
    return { status: 200, body: state.requests };
  }

  async function route(request: IncomingMessage, response: ServerResponse): Promise<HttpReply | null> {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const line = `${request.method} ${url.pathname}`;
    const key = String(request.headers['x-goog-api-key'] ?? '');
    const state = keys.get(key) ?? new KeyState();
    keys.set(key, state);
    if (line === 'GET /v1beta/models') return listModels(key, state, url.searchParams.get('pageToken'));

    const body: unknown = JSON.parse((await text(request)) || '{}');
    const action = /^POST \/control\/(\w+)$/.exec(line)?.[1];
    if (action) return control(action, state, body as ControlBody);

    const model = GENERATE.exec(line)?.[1];
    if (!model) return { status: 404, body: 'The stand-in has no such route.' };
    const hungUp = new Promise<void>((resolve) => {
      response.on('close', () => response.writableEnded || resolve());
    });
    return generateContent({ key, state, model, body: body as GenerateRequest, clips, hungUp });
  }

  async function serve(request: IncomingMessage, response: ServerResponse) {
    // As with Google, pages may call the API with these two headers alone. They may not call the controls.
    if (request.url?.startsWith('/v1beta/')) {
      response.setHeader('access-control-allow-origin', '*');
      response.setHeader('access-control-allow-headers', 'content-type,x-goog-api-key');
    }
    if (request.method === 'OPTIONS') return void response.writeHead(204).end();
    const reply = await route(request, response).catch((error: unknown) => invalid(String(error)));
    if (!reply) return void response.destroy();
    const { status, body } = reply;
    const isPage = typeof body === 'string';
    // A kept connection can time out just as a busy test reuses it.
    response.writeHead(status, {
      'content-type': isPage ? 'text/html' : 'application/json',
      connection: 'close',
    });
    response.end(isPage ? body : JSON.stringify(body));
  }

  const server = createServer((request, response) => void serve(request, response));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1beta`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
