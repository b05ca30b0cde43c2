import { type Deployment, GOOGLE_GEMINI_URL } from './deployment.types';

const API_URL = process.env.EXPO_PUBLIC_API_URL;

/** A phone build takes its addresses from `EXPO_PUBLIC_` variables when it is bundled. */
export const deployment: Deployment = {
  apiUrl: __DEV__ ? (API_URL ?? 'http://127.0.0.1:8787') : API_URL?.startsWith('https://') ? API_URL : '',
  geminiUrl: (__DEV__ && process.env.EXPO_PUBLIC_GEMINI_URL) || GOOGLE_GEMINI_URL,
  localIssuer: __DEV__ ? process.env.EXPO_PUBLIC_LOCAL_ISSUER : undefined,
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};
