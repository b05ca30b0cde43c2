import { GoogleError, type GoogleErrorKind } from './errors';
import { generateReplySchema, type ReplyPart } from './wire';

export interface Content {
  /** The text parts joined, without the model's thoughts. */
  text: string;
  parts: ReplyPart[];
  /** `MAX_TOKENS` means that the reply was cut short, and may hold nothing. */
  finishReason: 'STOP' | 'MAX_TOKENS';
}

const REFUSALS = /^(SAFETY|LANGUAGE|BLOCKLIST|PROHIBITED_CONTENT|SPII|IMAGE_.*|NO_IMAGE|ESCALATION)$/;

function kindOfEnding(reason: string): GoogleErrorKind {
  if (reason.endsWith('RECITATION')) return 'recitation';
  if (reason === 'PUP_LIMITED_DISABLED') return 'accountRestricted';
  return REFUSALS.test(reason) ? 'refused' : 'badReply';
}

const hasContent = ({ text, inlineData, audioTranscription }: ReplyPart) =>
  Boolean(text?.trim() || inlineData?.data || audioTranscription?.words?.length || audioTranscription?.text);

/** Reads the body of an HTTP 200, which can still be a refusal or hold nothing. */
export function readReply(body: unknown): Content {
  const reply = generateReplySchema.safeParse(body).data;
  if (!reply) throw new GoogleError('badReply');
  const candidate = reply.candidates?.[0];
  if (!candidate) throw new GoogleError(reply.promptFeedback?.blockReason ? 'refused' : 'emptyReply');

  const reason = candidate.finishReason ?? 'STOP';
  const cutShort = reason === 'MAX_TOKENS' || reason === 'CONTINUATION';
  if (!cutShort && reason !== 'STOP') throw new GoogleError(kindOfEnding(reason));

  const parts = (candidate.content?.parts ?? []).filter((part) => !part.thought);
  if (!cutShort && !parts.some(hasContent)) throw new GoogleError('emptyReply');
  return {
    text: parts.map((part) => part.text ?? '').join(''),
    parts,
    finishReason: cutShort ? 'MAX_TOKENS' : 'STOP',
  };
}
