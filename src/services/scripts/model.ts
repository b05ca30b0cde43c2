import { z } from 'zod';
import type { LanguageMode } from '@/captions/model';
import { INPUT_LIMITS } from '@/config/limits';

export const TONES = ['friendly', 'funny', 'energetic', 'professional', 'calm', 'inspiring'] as const;
export const SCRIPT_LANGUAGES = ['spoken', 'mixed', 'formal', 'english'] as const;
export const PLATFORMS = ['tiktok', 'reels', 'shorts', 'youtube', 'facebook'] as const;
export const FORMATS = ['explainer', 'review', 'tutorial', 'story', 'promotion', 'list'] as const;
export const SCRIPT_SECONDS = { least: 15, most: 600 } as const;

/** The most characters that each input takes. */
export const SCRIPT_LIMITS = {
  topic: 2000,
  facts: 4000,
  short: 300,
  list: 2000,
  instruction: 1000,
  spoken: INPUT_LIMITS.textCharacters,
} as const;

export const briefSchema = z.object({
  topic: z.string(),
  tone: z.enum(TONES),
  seconds: z.int().min(SCRIPT_SECONDS.least).max(SCRIPT_SECONDS.most),
  language: z.enum(SCRIPT_LANGUAGES),
  platform: z.enum(PLATFORMS),
  format: z.enum(FORMATS),
  audience: z.string(),
  facts: z.string(),
  callToAction: z.string(),
  /** The brand kit whose voice the script is written in, in place of the user's own. */
  kitId: z.string().optional(),
  /** One of the user's own transcripts, which they agreed to send. */
  source: z.object({ name: z.string(), text: z.string() }).nullable(),
});
export type Brief = z.infer<typeof briefSchema>;
export type ScriptLanguage = Brief['language'];

export const FIRST_BRIEF: Brief = {
  topic: '',
  tone: 'friendly',
  seconds: 60,
  language: 'mixed',
  platform: 'tiktok',
  format: 'explainer',
  audience: '',
  facts: '',
  callToAction: '',
  source: null,
};

export const LANGUAGE_MODES: Record<ScriptLanguage, LanguageMode> = {
  spoken: 'si',
  formal: 'si',
  mixed: 'mixed',
  english: 'en',
};

/** What makes every script sound like this creator. The lists hold one item a line. */
export const voiceSchema = z.object({
  channel: z.string(),
  audience: z.string(),
  catchphrases: z.string(),
  glossary: z.string(),
});
export type Voice = z.infer<typeof voiceSchema>;
export const NO_VOICE: Voice = { channel: '', audience: '', catchphrases: '', glossary: '' };

/** A hook, a beat or the ending. In `spoken`, square brackets mark a blank for the user to fill. */
const partSchema = z.object({ id: z.string(), spoken: z.string(), shot: z.string() });
export type Part = z.infer<typeof partSchema>;

export const draftSchema = z.object({
  /** What the text is meant to be. A rewrite can change these, so undo restores them with it. */
  language: briefSchema.shape.language,
  seconds: briefSchema.shape.seconds,
  hooks: z.array(partSchema).min(1),
  chosenHook: z.int().nonnegative(),
  beats: z.array(partSchema),
  ending: partSchema,
  title: z.string(),
  description: z.string(),
  hashtags: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

export const versionSchema = z.object({
  id: z.string(),
  at: z.iso.datetime(),
  reason: z.enum(['first', 'beforeRewrite', 'beforeRestore', 'lateReply', 'otherDraft', 'otherTab']),
  draft: draftSchema,
});
export type Version = z.infer<typeof versionSchema>;

/** What the library shows of a script. The text itself is in files. */
export const summarySchema = z.object({
  id: z.string(),
  title: z.string(),
  opening: z.string(),
  language: briefSchema.shape.language,
  syllables: z.object({ sinhala: z.number(), latin: z.number() }),
  revision: z.int(),
  updatedAt: z.iso.datetime(),
});
export type ScriptSummary = z.infer<typeof summarySchema>;
