import type { QuestionCommand } from '../commands';
import type { Floor } from './floor';

import { appendFileSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';

import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { questionCommandSchema } from '../commands';
import { changeFor } from './changes';

const entrySchema = z.object({ time: z.number(), command: questionCommandSchema });

function applyLine(floor: Floor, line: string): void {
  const { time, command } = entrySchema.parse(JSON.parse(line));
  const market = floor.find(command.id);
  if (market) floor.change(market, changeFor(command, market, time));
}

/**
 * The commands on questions, as JSON Lines. Dossiers outlive the process in the browser's storage, so a restart that
 * reopened their settled questions would withdraw their results.
 */
export function openCommandLog(path: string) {
  return {
    append(command: QuestionCommand, time: number): void {
      mkdirSync(dirname(path), { recursive: true });
      appendFileSync(path, `${JSON.stringify({ time, command })}\n`);
    },

    /** Applies each command at its original time. Skips a line that is malformed or that edited fixtures invalidate. */
    replay(floor: Floor): void {
      if (!existsSync(path)) return;
      for (const line of readFileSync(path, 'utf8').trim().split('\n')) attempt(() => applyLine(floor, line));
    },

    clear: (): void => rmSync(path, { force: true }),
  };
}
