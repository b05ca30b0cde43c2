import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { BODY_LIMIT_BYTES, ERROR_STATUS, type ErrorCode } from '../contract/api';

/** A request that the API turns down, with the reason that the caller is told. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: { cause?: unknown },
  ) {
    super(message, options);
  }
}

/** The innermost cause. Drizzle's own message quotes the query's values, which must stay out of logs. */
export function rootCause(error: unknown): Error & { code?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootCause(error.cause) : error;
}

const FOREIGN_KEY_VIOLATION = '23503';
/** The answer is overdue, or PostgreSQL is down, starting or stopping. */
const UNAVAILABLE = /^(FST_ERR_HANDLER_TIMEOUT|ECONNREFUSED|ECONNRESET|57P0\d)$/;

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return new Refusal('too_large', `The body is over ${BODY_LIMIT_BYTES} bytes.`);
  }
  if (error.statusCode === 429) return new Refusal('rate_limited', error.message);
  if (error.statusCode && error.statusCode < 500) return new Refusal('bad_request', error.message);
  const { code = '' } = rootCause(error);
  if (code === FOREIGN_KEY_VIOLATION) return new Refusal('invalid_session', 'The account has been deleted.');
  if (UNAVAILABLE.test(code))
    return new Refusal('unavailable', 'The server is not answering. Try again.', { cause: error });
  return new Refusal('internal', 'The server failed. Try again.', { cause: error });
}

/** Answers every failure in one shape. The log gets the route and the kind, never what the caller sent. */
export function answerFailure(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, cause } = asRefusal(error);
  const status = ERROR_STATUS[code];
  const entry = { method: request.method, route: request.routeOptions.url, status };
  if (cause) {
    const root = rootCause(cause);
    const frames = root.stack?.split('\n').filter((line) => /^\s+at /.test(line));
    request.log.error({ ...entry, cause: root.code ?? root.name, frames }, code);
  } else if (code !== 'rate_limited') {
    request.log.info(entry, code);
  }
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.status(status).send({ error: code, message });
}

/** Runs a command, ending the process with a one-line cause where it fails. */
export function runCommand(command: () => Promise<unknown>): void {
  command().catch((error) => {
    const cause = rootCause(error);
    console.error(cause.message || cause.code);
    process.exit(1);
  });
}
