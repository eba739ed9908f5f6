import type { Address } from '../market/front';

import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

const USAGE = 'npm run dev [-- --live | --recorded DIR | --generated QUESTIONS]';
const MOST_GENERATED = 2_000_000;

/** Its message says what to do, in one line. */
export class CannotStart extends Error {}

export const portInUse = (setting: string, port: number) =>
  new CannotStart(`Port ${port} is in use. Stop what holds it, or choose another: ${setting}=${port + 1} npm run dev`);

export type Data =
  | { origin: 'sample' }
  | { origin: 'generated'; questions: number }
  | { origin: 'recorded'; folder: string }
  | { origin: 'live' };

export interface Options {
  data: Data;
  appPort: number;
  /** Where phones find the server. */
  server: Address;
}

function wholeNumber(name: string, text: string, min: number, max: number): number {
  const digits = z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(min).max(max));
  const { success, data } = digits.safeParse(text.trim().replace(/[,_]/g, ''));
  if (!success) throw new CannotStart(`Set ${name} to a whole number from ${min} to ${max}, not "${text}".`);
  return data;
}

function readFlags(args: string[]) {
  try {
    const options = { live: { type: 'boolean' }, recorded: { type: 'string' }, generated: { type: 'string' } } as const;
    return parseArgs({ args, options }).values;
  } catch (cause) {
    throw new CannotStart(`"${args.join(' ')}" is not understood. Use: ${USAGE}`, { cause });
  }
}

function readData(args: string[], env: NodeJS.ProcessEnv): Data {
  // Without the two dashes npm keeps a flag for itself, and only leaves word of it in the environment.
  const swallowed = ['live', 'recorded', 'generated'].find((flag) => env[`npm_config_${flag}`]);
  if (swallowed) throw new CannotStart(`Put two dashes before --${swallowed}. Use: ${USAGE}`);

  const flags = readFlags(args);
  if (Object.keys(flags).length > 1) throw new CannotStart(`Choose one kind of data. Use: ${USAGE}`);

  const { live, recorded, generated } = flags;
  // npm runs a script at the project's root, and INIT_CWD is where it was typed.
  if (recorded !== undefined) return { origin: 'recorded', folder: resolve(env.INIT_CWD ?? '', recorded) };
  if (generated !== undefined)
    return { origin: 'generated', questions: wholeNumber('--generated', generated, 1, MOST_GENERATED) };
  return { origin: live ? 'live' : 'sample' };
}

export function readOptions(args: string[], env: NodeJS.ProcessEnv): Options {
  const port = (name: string, usual: string) => wholeNumber(name, env[name]?.trim() || usual, 0, 65_535);
  return {
    data: readData(args, env),
    appPort: port('PORT', '5173'),
    server: { host: env.HOST?.trim() || '127.0.0.1', port: port('SERVER_PORT', '8787') },
  };
}
