import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { type Config, GOOGLE_ISSUER } from './config';
import { Refusal } from './errors';

export interface Identity {
  subject: string;
  email: string;
  emailVerified: boolean;
}

const discoverySchema = z.object({ issuer: z.string(), jwks_uri: z.url() });

const printable = z.string().regex(/^\P{Cc}{1,320}$/u);
const claimsSchema = z.object({ sub: printable, email: printable, email_verified: z.unknown().optional() });

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const address = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(address, { signal: AbortSignal.timeout(3000) });
  const discovery = discoverySchema.parse(await response.json());
  if (discovery.issuer !== issuer) throw new Error('The issuer calls itself by another address.');
  return createRemoteJWKSet(new URL(discovery.jwks_uri));
}

/** Checks an ID token's signature, issuer, audience and expiry against the issuer's published keys. */
export function createIdTokenVerifier({ issuer, clientIds }: Config): (idToken: string) => Promise<Identity> {
  let keys: JWTVerifyGetKey | undefined;

  /** An issuer that can't be reached is our failure, and says nothing about the token. */
  const findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      keys ??= await discoverKeys(issuer);
      return await keys(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys)
        throw cause;
      throw new Refusal('sign_in_unavailable', "The issuer's keys could not be read.", { cause });
    }
  };

  return async (idToken) => {
    if (!clientIds.length) throw new Refusal('sign_in_unavailable', 'GOOGLE_CLIENT_IDS is not set.');
    try {
      const { payload } = await jwtVerify(idToken, findKey, {
        // Google writes its name both with and without the scheme.
        issuer: issuer === GOOGLE_ISSUER ? [issuer, new URL(issuer).host] : issuer,
        audience: clientIds,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
        clockTolerance: 5,
      });
      const claims = claimsSchema.parse(payload);
      return { subject: claims.sub, email: claims.email, emailVerified: claims.email_verified === true };
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal('invalid_id_token', 'The ID token is not valid.');
    }
  };
}
