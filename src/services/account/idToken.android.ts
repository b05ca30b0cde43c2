import type * as GoogleSignIn from 'react-native-nitro-google-signin';
import { deployment } from '@/config/deployment';
import { AppError, Cancelled } from '@/utils/errors';
import { idTokenByCode, localIssuer, requireClientId, signInFailed } from './openId';

/** Google allows no redirect to an app's scheme on Android, so this asks the system's Credential Manager. */
export async function requestIdToken(): Promise<string> {
  if (deployment.localIssuer) return idTokenByCode(localIssuer());
  const webClientId = requireClientId(deployment.googleWebClientId);
  // Importing the library starts its native half, which a launch does not need.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { GoogleOneTapSignIn: google } = require('react-native-nitro-google-signin') as typeof GoogleSignIn;

  google.configure({ webClientId });
  await google.checkPlayServices().catch((cause: unknown) => {
    throw new AppError('account.errors.playServices', {}, { cause });
  });
  const { type, data } = await google.presentExplicitSignIn().catch((cause: unknown) => {
    throw signInFailed(cause);
  });
  if (type === 'cancelled') throw new Cancelled();
  if (!data?.idToken) throw signInFailed();
  return data.idToken;
}
