import type { GenerateRequest, ReplyPart } from '@/api/google/wire';
import type { ClipLibrary } from './hearing/library';

export interface HttpReply {
  status: number;
  body: unknown;
}

/** One `generateContent` call, as a responder sees it. */
export interface Call {
  model: string;
  body: GenerateRequest;
  /** The system instruction and every text part, joined. */
  prompt: string;
  /** A fault that the server does not know, and so leaves to the responder. */
  fault?: string;
  clips: ClipLibrary;
  /** The call's entry in the request log. */
  entry: LoggedRequest;
  /** The key's calls before this one. */
  earlier: LoggedRequest[];
}

export type Answer = { parts: ReplyPart[]; finishReason?: string } | HttpReply;

/** Each file in `answers/` exports one, named `responder`. */
export interface Responder {
  matches(call: Call): boolean;
  answer(call: Call): Answer | Promise<Answer>;
}

/** Makes a key's `generateContent` calls go wrong. The first rule that applies to a call is used. */
export interface FaultRule {
  /** A name from `failures.ts`; `hold`, `drop`, `say` or `replay`; or one that a responder knows. */
  fault: string;
  /** How many calls it spoils: all of them by default. */
  times?: number;
  /** How many calls it lets through first. */
  after?: number;
  model?: string;
  /** What `say` answers. */
  text?: string;
  finishReason?: string;
  /** What `replay` answers. */
  status?: number;
  body?: unknown;
}

export interface LoggedRequest {
  call: 'listModels' | 'generateContent';
  model?: string;
  prompt?: string;
  config?: GenerateRequest['generationConfig'];
  fault?: string;
  /** Absent until the call is answered. */
  status?: number;
  /** The caller hung up before the answer. */
  abandoned?: boolean;
  audio?: {
    mimeType: string;
    bytes: number;
    durationMs: number;
    channels: number;
    sampleRate: number;
    /** The words of known clips that the audio really held. */
    words: string[];
  };
}
