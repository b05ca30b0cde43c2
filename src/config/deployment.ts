import { type Deployment, GOOGLE_GEMINI_URL } from './deployment.types';

/** A phone build takes its addresses from `EXPO_PUBLIC_` variables when it is bundled. */
export const deployment: Deployment = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8787',
  geminiUrl: (__DEV__ && process.env.EXPO_PUBLIC_GEMINI_URL) || GOOGLE_GEMINI_URL,
  localIssuer: __DEV__ ? process.env.EXPO_PUBLIC_LOCAL_ISSUER : undefined,
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};
