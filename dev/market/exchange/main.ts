// Runs the exchange in a process of its own, so that a benchmark measures the server alone:
//   tsx dev/market/exchange/main.ts [--generated QUESTIONS] [--seed SEED]
// Once listening, it prints one line of JSON: the settings that point a server at it.
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { generated } from '../generator/generated';
import { startExchange } from './exchange';

const whole = z.coerce.number().int();
const { values } = parseArgs({ options: { generated: { type: 'string' }, seed: { type: 'string' } } });
const { generated: questions, seed } = z
  .object({ generated: whole.min(1).optional(), seed: whole.default(1) })
  .parse(values);

const { env } = await startExchange({ stock: questions ? generated({ questions, seed }) : undefined });
console.log(JSON.stringify(env));
