import type { Logger } from 'pino';
import type { Settings } from './settings';

import { pino } from 'pino';

import { SourceUnavailable } from './sources/source';

export type Log = Logger;

/** An unforeseen error's message may quote an id or a search, so only its kind and origin are logged. */
function describeError(error: NodeJS.ErrnoException) {
  if (error instanceof SourceUnavailable) return { message: error.message };
  return { type: error.name, code: error.code, stack: error.stack?.match(/(?<=^ {4}at ).*/gm) };
}

export const createLog = (level: Settings['logLevel']): Log =>
  pino({ level, base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } });
