import { deployment } from '@/config/deployment';
import { AppError, Cancelled } from '@/utils/errors';
import { idTokenByCode, localIssuer, requireClientId, signInFailed } from './openId';

/** Google allows no redirect to an app's scheme on Android, so this asks the system's Credential Manager. */
export async function requestIdToken(): Promise<string> {
  if (deployment.localIssuer) return idTokenByCode(localIssuer());
  const webClientId = requireClientId(deployment.googleWebClientId);
  // Importing the library starts its native half, which a launch does not need.
  const { GoogleOneTapSignIn: google } = await import('react-native-nitro-google-signin');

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
