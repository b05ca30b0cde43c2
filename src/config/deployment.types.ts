/** Where this copy of the app finds its servers. */
export interface Deployment {
  /** Empty in a release that was given no HTTPS address. */
  apiUrl: string;
  /** Google's API, unless a development stand-in replaces it. */
  geminiUrl: string;
  /** Set only in development, where a local OpenID issuer replaces Google's sign-in. */
  localIssuer?: string;
  googleWebClientId?: string;
  googleIosClientId?: string;
}

export const GOOGLE_GEMINI_URL = 'https://generativelanguage.googleapis.com/v1beta';
