const LITE = 'gemini-3.5-flash-lite';
const LITE_ALIAS = 'gemini-flash-lite-latest';
const LITE_SPEECH = 'gemini-3.8-flash-lite-tts';
const GENERAL = ['gemini-4-hydrogen', 'gemini-3.8-flash', 'gemini-3.6-flash'];

/** Google's models for each job, best first. Those that ListModels does not offer are passed over. */
export const MODELS = {
  text: [...GENERAL, LITE],
  /** General models, which are prompted to transcribe. */
  audio: [...GENERAL, LITE],
  /** Dedicated transcription models. They cover English but not Sinhala. */
  transcribe: ['gemini-3.5-transcribe', 'gemini-transcribe-1'],
  speech: ['gemini-3.8-flash-tts', LITE_SPEECH],
  image: ['gemini-nano-banana-2.1', 'gemini-nano-banana-3'],
  /** The light model comes first because it has the most free requests to spare. */
  keyTest: [LITE, ...GENERAL],
} as const satisfies Record<string, readonly string[]>;

export type ModelUse = keyof typeof MODELS;

/** Names that Google points at its current models, for the day when all of a list has been retired. */
export const MODEL_ALIASES: Partial<Record<ModelUse, readonly string[]>> = {
  text: ['gemini-flash-latest', LITE_ALIAS],
  audio: ['gemini-flash-latest', LITE_ALIAS],
  keyTest: [LITE_ALIAS, 'gemini-flash-latest'],
};

/** The user is told when one of these did the work. */
export const LIGHTER_MODELS: readonly string[] = [LITE, LITE_ALIAS, LITE_SPEECH];
