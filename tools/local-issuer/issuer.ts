import { hash, randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import { z } from 'zod';
import { LOCAL_CLIENT_ID } from '../../contract/api';
import { signInPage } from './page';

export interface LocalIssuer {
  url: string;
  /** The ID token that signing in gives. Tests change its claims to see them refused. */
  idToken(email: string, claims?: JWTPayload): Promise<string>;
  close(): Promise<void>;
}

/** Tokens go back to a page on this computer or to an app's own scheme, never to a web site. */
const redirectSchema = z.url().refine((address) => {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  return !protocol.startsWith('http') || ['127.0.0.1', 'localhost', '[::1]'].includes(hostname);
}, 'Must be a loopback address or an app scheme');

const client = { client_id: z.literal(LOCAL_CLIENT_ID), redirect_uri: redirectSchema };

/** The two flows that Google offers the app: an ID token with a nonce on the web, a code with PKCE on phones. */
const authorizeSchema = z.discriminatedUnion('response_type', [
  z.object({ ...client, state: z.string(), response_type: z.literal('id_token'), nonce: z.string() }),
  z.object({ ...client, state: z.string(), response_type: z.literal('code'), code_challenge: z.string() }),
]);

const tokenSchema = z.object({ ...client, code: z.string(), code_verifier: z.string() });
const formSchema = z.object({ email: z.string().trim().toLowerCase().regex(z.regexes.html5Email).max(254) });

/** An OpenID issuer for development, on loopback. It signs in whoever types an e-mail address. */
export async function startLocalIssuer({ port = 0 }: { port?: number } = {}): Promise<LocalIssuer> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: randomUUID() };
  const codes = new Map<string, { email: string; challenge: string; redirectUri: string }>();
  const app = Fastify({ forceCloseConnections: true });

  function idToken(email: string, claims: JWTPayload = {}) {
    const iat = Math.floor(Date.now() / 1000);
    const identity = { sub: hash('sha256', email), email, email_verified: true };
    return new SignJWT({
      iss: app.listeningOrigin,
      aud: LOCAL_CLIENT_ID,
      iat,
      exp: iat + 3600,
      ...identity,
      ...claims,
    })
      .setProtectedHeader(header)
      .sign(privateKey);
  }

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body as string))),
  );
  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof z.ZodError)) throw error;
    return reply.status(400).send({ error: 'invalid_request', error_description: z.prettifyError(error) });
  });

  app.get('/.well-known/openid-configuration', () => ({
    issuer: app.listeningOrigin,
    authorization_endpoint: `${app.listeningOrigin}/authorize`,
    token_endpoint: `${app.listeningOrigin}/token`,
    jwks_uri: `${app.listeningOrigin}/jwks`,
    response_types_supported: ['code', 'id_token'],
    subject_types_supported: ['public'],
    id_token_signing_alg_values_supported: [header.alg],
    code_challenge_methods_supported: ['S256'],
  }));

  app.get('/jwks', async () => ({ keys: [{ ...(await exportJWK(publicKey)), ...header, use: 'sig' }] }));

  app.get('/authorize', (request, reply) => {
    authorizeSchema.parse(request.query);
    return reply.type('text/html').send(signInPage({ refused: false }));
  });

  app.post('/authorize', async (request, reply) => {
    const query = authorizeSchema.parse(request.query);
    const email = formSchema.safeParse(request.body).data?.email;
    if (!email)
      return reply
        .status(400)
        .type('text/html')
        .send(signInPage({ refused: true }));

    const { state, redirect_uri: redirectUri } = query;
    const back = new URL(redirectUri);
    if (query.response_type === 'id_token') {
      back.hash = new URLSearchParams({
        state,
        id_token: await idToken(email, { nonce: query.nonce }),
      }).toString();
    } else {
      const code = randomUUID();
      codes.set(code, { email, challenge: query.code_challenge, redirectUri });
      back.search = new URLSearchParams({ state, code }).toString();
    }
    return reply.redirect(back.href, 303);
  });

  app.post('/token', async (request, reply) => {
    const body = tokenSchema.parse(request.body);
    const grant = codes.get(body.code);
    codes.delete(body.code);
    if (
      grant?.challenge !== hash('sha256', body.code_verifier, 'base64url') ||
      grant.redirectUri !== body.redirect_uri
    ) {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    return { token_type: 'Bearer', access_token: randomUUID(), id_token: await idToken(grant.email) };
  });

  await app.listen({ host: '127.0.0.1', port });
  return { url: app.listeningOrigin, idToken, close: () => app.close() };
}
