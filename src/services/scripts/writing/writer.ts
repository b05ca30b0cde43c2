import type { GenerateRequest } from '@/api/google/wire';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { clamp } from '@/utils/numbers';
import { briefProblems, lengthProblem } from '../brief';
import { fitOf, partMs, spokenText } from '../draft';
import { type Draft, type Part, SCRIPT_LIMITS, SCRIPT_SECONDS, type ScriptLanguage } from '../model';
import { asksForLanguage, languageFault } from './language';
import { readDraft, readPart } from './reply';
import {
  type Change,
  type Commission,
  givenText,
  newScriptRequest,
  rewritePartRequest,
  rewriteScriptRequest,
  type Target,
} from './requests';

export interface WritingContext extends Commission {
  ask(request: GenerateRequest, signal?: AbortSignal): Promise<{ text: string; truncated: boolean }>;
  newId: () => string;
}

export type Stage = 'writing' | 'fitting' | 'correcting';

export interface WriteOptions {
  signal?: AbortSignal;
  onStage?: (stage: Stage) => void;
}

export interface Written {
  draft: Draft;
  /** The draft that lost to it, where a repair was tried. */
  other?: Draft;
  /** Why the repair did not happen. The first draft stands. */
  repairError?: unknown;
}

const LENGTH_FACTORS: Partial<Record<Change['kind'], number>> = { shorter: 0.7, longer: 1.4 };
/** The length to ask for when the part to rewrite is empty. */
const NEW_PART_SECONDS = 8;

/** Asks a second time when the reply is unusable. Google's own failures are left to the caller. */
async function askFor<T>(
  context: WritingContext,
  request: GenerateRequest,
  read: (text: string) => T,
  { signal, tries }: { signal?: AbortSignal; tries: number },
): Promise<T> {
  const reply = await context.ask(request, signal);
  throwIfCancelled(signal);
  try {
    return read(reply.truncated ? wholeParts(reply.text) : reply.text);
  } catch (cause) {
    if (tries > 1) return askFor(context, request, read, { signal, tries: tries - 1 });
    throw reply.truncated ? new AppError('scripts.errors.truncated', {}, { cause }) : cause;
  }
}

/** Drops what follows the last closed part, which would otherwise pass as a sentence that stops halfway. */
const wholeParts = (text: string) => text.slice(0, text.lastIndexOf('}') + 1);

const reader = (context: WritingContext, target: Target, given: string) => (text: string) =>
  readDraft(text, target, { given, newId: context.newId });

const faultOf = (draft: Draft) => languageFault(spokenText(draft), draft.language);

/** Lower is better: the right language first, then the right register, then the nearer length. */
function badness(draft: Draft, context: WritingContext): number {
  const { offMs, targetMs } = fitOf(draft, context.pace);
  const fault = faultOf(draft);
  return (fault === 'language' ? 2000 : fault ? 1000 : 0) + Math.abs(offMs) / targetMs;
}

/** Spends at most one more request on a draft's language and length. No failure here loses the draft. */
async function repair(
  context: WritingContext,
  draft: Draft,
  options: WriteOptions & { length: boolean },
): Promise<Written> {
  const fault = faultOf(draft);
  if (!fault && (!options.length || fitOf(draft, context.pace).fits)) return { draft };
  options.onStage?.(fault ? 'correcting' : 'fitting');
  try {
    const request = rewriteScriptRequest(context, draft, { kind: 'fit' }, draft, fault);
    const read = reader(context, draft, givenText(context, draft));
    const second = await askFor(context, request, read, { signal: options.signal, tries: 1 });
    return badness(second, context) < badness(draft, context)
      ? { draft: second, other: draft }
      : { draft, other: second };
  } catch (repairError) {
    return { draft, repairError };
  }
}

function refuse(problem: AppError | undefined): void {
  if (problem) throw problem;
}

export async function writeScript(context: WritingContext, options: WriteOptions = {}): Promise<Written> {
  refuse(Object.values(briefProblems(context.brief))[0]);
  options.onStage?.('writing');
  const read = reader(context, context.brief, givenText(context));
  const draft = await askFor(context, newScriptRequest(context), read, { signal: options.signal, tries: 2 });
  return repair(context, draft, { ...options, length: true });
}

function checkRewrite(draft: Draft, change: Change): void {
  refuse(lengthProblem(spokenText(draft), SCRIPT_LIMITS.spoken));
  if (change.kind === 'own') refuse(lengthProblem(change.instruction, SCRIPT_LIMITS.instruction));
}

const languageAfter = (change: Change, draft: Draft) =>
  change.kind === 'language' ? change.language : draft.language;

/** Text that the user keeps in another language than the script's may stay in it, and they may ask for any. */
function checksLanguage(change: Change, spoken: string, language: ScriptLanguage): boolean {
  if (change.kind === 'language') return true;
  if (change.kind === 'own' && asksForLanguage(change.instruction)) return false;
  return languageFault(spoken, language) !== 'language';
}

/** A rewrite is of the spoken words. The post's text stays, unless it is empty or as in `replaceable`. */
function withPostOf(draft: Draft, result: Draft, replaceable?: Draft): Draft {
  const pick = (name: 'title' | 'description' | 'hashtags') =>
    !draft[name].trim() || draft[name] === replaceable?.[name] ? result[name] || draft[name] : draft[name];
  return { ...result, title: pick('title'), description: pick('description'), hashtags: pick('hashtags') };
}

/** Shorter and Longer move the target with them, so that the result is not flagged for missing the old one. */
export async function rewriteScript(
  context: WritingContext,
  draft: Draft,
  change: Change,
  { first, ...options }: WriteOptions & { first?: Draft } = {},
): Promise<Draft> {
  checkRewrite(draft, change);
  if (!spokenText(draft)) throw new AppError('scripts.errors.emptyScript');
  const factor = LENGTH_FACTORS[change.kind];
  const scaled = factor && Math.round((fitOf(draft, context.pace).totalMs * factor) / 1000);
  const asked = { language: languageAfter(change, draft), seconds: scaled ?? draft.seconds };
  const target = { ...asked, seconds: clamp(asked.seconds, SCRIPT_SECONDS.least, SCRIPT_SECONDS.most) };

  const request = rewriteScriptRequest(context, draft, change, asked);
  const read = reader(context, target, givenText(context, draft, change));
  const result = await askFor(context, request, read, { signal: options.signal, tries: 2 });
  const checked = checksLanguage(change, spokenText(draft), draft.language);
  const fits = change.kind === 'fit' || change.kind === 'language';
  const mayStand = change.kind === 'own' && (!checked || faultOf(result) !== 'language');
  const written: Written = mayStand
    ? { draft: result }
    : await repair(context, result, { ...options, length: fits });
  if (checked && faultOf(written.draft) === 'language')
    throw written.repairError instanceof Error
      ? written.repairError
      : new AppError('scripts.errors.wrongLanguage');
  // What the user never changed of the first draft's post text follows the script into another language.
  return withPostOf(draft, written.draft, change.kind === 'language' ? first : undefined);
}

export async function rewritePart(
  context: WritingContext,
  draft: Draft,
  part: Part,
  change: Change,
  { signal }: WriteOptions = {},
): Promise<Omit<Part, 'id'>> {
  checkRewrite(draft, change);
  const seconds = partMs(part, draft.language, context.pace) / 1000 || NEW_PART_SECONDS;
  const target = {
    language: languageAfter(change, draft),
    seconds: seconds * (LENGTH_FACTORS[change.kind] ?? 1),
  };
  const given = givenText(context, draft, change);
  const attempt = (again: boolean) =>
    askFor(
      context,
      rewritePartRequest(context, draft, part, change, target, again),
      (text) => readPart(text, target.language, given),
      {
        signal,
        tries: again ? 1 : 2,
      },
    );
  const checked = checksLanguage(change, part.spoken, draft.language);
  const isWrong = ({ spoken }: Omit<Part, 'id'>) =>
    checked && languageFault(spoken, target.language) === 'language';

  const first = await attempt(false);
  const result = isWrong(first) ? await attempt(true) : first;
  if (isWrong(result)) throw new AppError('scripts.errors.wrongLanguage');
  return { spoken: result.spoken, shot: result.shot || part.shot };
}
