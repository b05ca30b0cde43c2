import { AppError } from '@/utils/errors';
import { type Brief, SCRIPT_LIMITS, type Voice } from './model';

const BRIEF_LIMITS = {
  topic: SCRIPT_LIMITS.topic,
  audience: SCRIPT_LIMITS.short,
  facts: SCRIPT_LIMITS.facts,
  callToAction: SCRIPT_LIMITS.short,
};
export type BriefField = keyof typeof BRIEF_LIMITS;

const VOICE_LIMITS = {
  channel: SCRIPT_LIMITS.short,
  audience: SCRIPT_LIMITS.short,
  catchphrases: SCRIPT_LIMITS.list,
  glossary: SCRIPT_LIMITS.list,
};

/** Fields take text past their limit and complain, since cutting a paste short would lose it unseen. */
export const lengthProblem = (text: string, limit: number): AppError | undefined =>
  text.length > limit ? new AppError('scripts.errors.tooLong', { n: text.length, limit }) : undefined;

function lengthProblems<Field extends string>(
  values: Record<NoInfer<Field>, string>,
  limits: Record<Field, number>,
) {
  const problems: Partial<Record<Field, AppError>> = {};
  for (const field of Object.keys(limits) as Field[]) {
    const problem = lengthProblem(values[field], limits[field]);
    if (problem) problems[field] = problem;
  }
  return problems;
}

export const voiceProblems = (voice: Voice) => lengthProblems(voice, VOICE_LIMITS);

export function briefProblems(brief: Brief) {
  const problems = lengthProblems(brief, BRIEF_LIMITS);
  if (!brief.source && !/[^\s\u200B-\u200D]/.test(brief.topic)) {
    problems.topic = new AppError('scripts.errors.noTopic');
  }
  return problems;
}

/** The next brief keeps the user's choices and drops what was about the last video. */
export const nextBrief = (brief: Brief): Brief => ({ ...brief, topic: '', facts: '', source: null });
