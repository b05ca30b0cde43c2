import { ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { decodeJwt } from 'jose/jwt/decode';
import { deployment } from '@/config/deployment';
import { authorize, googleIssuer, localIssuer, signInFailed } from './openId';

/** A page can keep no client secret, so it asks for the ID token itself, tied to this request by a nonce. */
export async function requestIdToken(): Promise<string> {
  const nonce = randomUUID();
  const { params } = await authorize(
    deployment.localIssuer ? localIssuer() : googleIssuer(deployment.googleWebClientId),
    {
      redirectUri: location.origin,
      responseType: ResponseType.IdToken,
      usePKCE: false,
      extraParams: { nonce },
    },
  );
  if (!params.id_token || decodeJwt(params.id_token).nonce !== nonce) throw signInFailed();
  return params.id_token;
}
