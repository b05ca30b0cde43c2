import { AppError } from '@/utils/errors';
import { type Brief, SCRIPT_LIMITS } from './model';

const BRIEF_LIMITS = {
  topic: SCRIPT_LIMITS.topic,
  audience: SCRIPT_LIMITS.short,
  facts: SCRIPT_LIMITS.facts,
  callToAction: SCRIPT_LIMITS.short,
};
export type BriefField = keyof typeof BRIEF_LIMITS;

/** Fields take text past their limit and complain, since cutting a paste short would lose it unseen. */
export const lengthProblem = (text: string, limit: number): AppError | undefined =>
  text.length > limit ? new AppError('scripts.errors.tooLong', { n: text.length, limit }) : undefined;

export function briefProblems(brief: Brief): Partial<Record<BriefField, AppError>> {
  const problems: Partial<Record<BriefField, AppError>> = {};
  for (const field of Object.keys(BRIEF_LIMITS) as BriefField[]) {
    const problem = lengthProblem(brief[field], BRIEF_LIMITS[field]);
    if (problem) problems[field] = problem;
  }
  if (!brief.source && !/[^\s\u200B-\u200D]/.test(brief.topic)) {
    problems.topic = new AppError('scripts.errors.noTopic');
  }
  return problems;
}

/** The next brief keeps the user's choices and drops what was about the last video. */
export const nextBrief = (brief: Brief): Brief => ({ ...brief, topic: '', facts: '', source: null });
