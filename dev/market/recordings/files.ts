import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { latestTime } from './times';

/** Its message says what to do, in one line. */
export class BadRecordings extends Error {}

export interface Recording {
  body: unknown;
  /** Roughly when it was made. Null where nothing in it says. */
  madeAt: number | null;
}

/** `legacy` holds formats that the sources no longer send. */
const SKIPPED = /^(legacy|node_modules|\..*)$/;

const jsonFilesIn = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !SKIPPED.test(name))
    .flatMap((entry) => (entry.isDirectory() ? jsonFilesIn(join(folder, entry.name)) : join(folder, entry.name)))
    .filter((path) => path.endsWith('.json'));

function readRecording(path: string): Recording {
  try {
    const body: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)));
    return { body, madeAt: latestTime(body) };
  } catch (cause) {
    throw new BadRecordings(`${path} cannot be read as JSON. Mend it, or move it out of the folder.`, { cause });
  }
}

/** Every response under a folder, newest first. */
export function readRecordings(folder: string): Recording[] {
  let paths: string[];
  try {
    paths = jsonFilesIn(folder);
  } catch (cause) {
    throw new BadRecordings(`There is no folder to read at ${folder}. Name one that holds recorded responses.`, {
      cause,
    });
  }
  return paths.map(readRecording).sort((a, b) => (b.madeAt ?? 0) - (a.madeAt ?? 0));
}
