import { deployment } from '@/config/deployment';
import { googleIssuer, idTokenByCode, localIssuer } from './openId';

/** iOS. Google sends an iOS client back to a scheme that is its id, reversed. */
export async function requestIdToken(): Promise<string> {
  if (deployment.localIssuer) return idTokenByCode(localIssuer());
  const google = googleIssuer(deployment.googleIosClientId);
  return idTokenByCode(google, `${google.clientId.split('.').reverse().join('.')}:/oauthredirect`);
}
