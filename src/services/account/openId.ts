import {
  AuthRequest,
  type AuthRequestConfig,
  exchangeCodeAsync,
  makeRedirectUri,
  Prompt,
} from 'expo-auth-session';
import { LOCAL_CLIENT_ID } from '@contract/api';
import { deployment } from '@/config/deployment';
import { AppError, Cancelled } from '@/utils/errors';

export interface Issuer {
  clientId: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
}

export function requireClientId(clientId: string | undefined): string {
  if (!clientId) throw new AppError('account.errors.signInNotSetUp');
  return clientId;
}

export const googleIssuer = (clientId: string | undefined): Issuer => ({
  clientId: requireClientId(clientId),
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
});

export const localIssuer = (): Issuer => ({
  clientId: LOCAL_CLIENT_ID,
  authorizationEndpoint: `${deployment.localIssuer}/authorize`,
  tokenEndpoint: `${deployment.localIssuer}/token`,
});

export const signInFailed = (cause?: unknown) => new AppError('account.errors.signInFailed', {}, { cause });

/** Shows the issuer's page and gives what it sent back, once the `state` has been checked. */
export async function authorize(issuer: Issuer, config: Omit<AuthRequestConfig, 'clientId'>) {
  const request = new AuthRequest({
    clientId: issuer.clientId,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    ...config,
  });
  const result = await request.promptAsync(issuer).catch((cause: { code?: string }) => {
    throw cause.code === 'ERR_WEB_BROWSER_BLOCKED'
      ? new AppError('account.errors.popupBlocked')
      : signInFailed(cause);
  });
  if (result.type === 'success') return { params: result.params, codeVerifier: request.codeVerifier };
  throw result.type === 'error' && result.params.error !== 'access_denied'
    ? signInFailed(result.error)
    : new Cancelled();
}

/** The flow for installed apps: a code, exchanged with its PKCE verifier. */
export async function idTokenByCode(
  issuer: Issuer,
  redirectUri = makeRedirectUri({ path: 'signed-in' }),
): Promise<string> {
  const { params, codeVerifier = '' } = await authorize(issuer, { redirectUri });
  const { idToken } = await exchangeCodeAsync(
    {
      clientId: issuer.clientId,
      redirectUri,
      code: params.code ?? '',
      extraParams: { code_verifier: codeVerifier },
    },
    issuer,
  ).catch((cause: unknown) => {
    throw signInFailed(cause);
  });
  if (!idToken) throw signInFailed();
  return idToken;
}
