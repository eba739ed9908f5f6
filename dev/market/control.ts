import type { Question } from '@foreword/domain/market';
import type { Command, ControlState, DataOrigin, Fault } from './commands';

import Fastify from 'fastify';

import { questionSchema } from '@foreword/domain/market';
import { CommandRefused } from './commands';

interface ControlOptions {
  origin: DataOrigin;
  /** The server itself and not its front, so that the panel sees past an injected fault. */
  serverUrl: string;
  run: (command: Command) => Promise<void> | void;
}

/**
 * The panel's way in. A GET gives the state of things, and of the question named by `?id=`.
 * A POST takes a command as JSON, and answers 204 once it has taken effect or 400 with a `message`.
 */
export async function startControl({ origin, serverUrl, run }: ControlOptions) {
  const app = Fastify({ forceCloseConnections: true });
  let fault: Fault | null = null;

  async function findQuestion(id: string): Promise<Question | null> {
    const response = await fetch(`${serverUrl}/questions/${encodeURIComponent(id)}`);
    return questionSchema.safeParse(await response.json()).data ?? null;
  }

  app.get<{ Querystring: { id?: string } }>('/', async ({ query: { id } }): Promise<ControlState> => {
    return { origin, fault, question: id ? await findQuestion(id) : null };
  });

  app.post<{ Body: Command }>('/', async ({ body: command }, reply) => {
    try {
      await run(command);
    } catch (error) {
      return reply.code(error instanceof CommandRefused ? 400 : 500).send(error);
    }
    if (!('id' in command)) fault = command.type === 'fault' ? command : null;
    return reply.code(204).send();
  });

  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
