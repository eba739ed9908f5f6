import { errors } from 'undici';
import { z } from 'zod';

import { CursorRefused, SourceUnavailable } from '../source';
import { FailedStatus } from './transport';

/** The source is working, and turned this request down. */
export class RequestRefused extends SourceUnavailable {
  constructor(readonly status: number) {
    super(`The source refused the request with HTTP ${status}.`);
  }
}

/** For `catch`, on a call whose 404 means that there is no such thing. */
export function nullIfNotFound(error: unknown): null {
  if (error instanceof RequestRefused && error.status === 404) return null;
  throw error;
}

/** For `catch`, on a call that may carry a reader's cursor. */
export const blameCursor = (cursor: string | undefined) => (error: unknown) => {
  const cursorAtFault = cursor !== undefined && error instanceof RequestRefused && error.status !== 404;
  throw cursorAtFault ? new CursorRefused('The source does not know this cursor.') : error;
};

/** Says what went wrong in words fit for a log: they quote neither the request nor the answer. */
export function describeFailure(error: unknown): string {
  if (error instanceof FailedStatus) return `The source answered with ${error.message}.`;
  if (error instanceof SyntaxError) return 'The answer was not JSON.';
  if (error instanceof z.ZodError) return `The answer has an unexpected ${error.issues[0]?.path.join('.') || 'shape'}.`;
  if (error instanceof errors.ResponseExceededMaxSizeError) return 'The answer was too large.';
  if (error instanceof Error && error.name === 'TimeoutError') return 'The source did not answer in time.';
  return `The connection failed${error instanceof Error && 'code' in error ? ` (${String(error.code)})` : ''}.`;
}
