import type { Command, DataOrigin } from './commands';

import Fastify from 'fastify';

import { CommandRefused } from './commands';

/**
 * A GET says where the data comes from. A POST takes a command as JSON,
 * and answers 204 once it has taken effect or 400 with a `message`.
 */
export async function startControl(origin: DataOrigin, run: (command: Command) => Promise<void> | void) {
  const app = Fastify({ forceCloseConnections: true });

  app.get('/', () => ({ origin }));

  app.post<{ Body: Command }>('/', async (request, reply) => {
    try {
      await run(request.body);
      return await reply.code(204).send();
    } catch (error) {
      if (!(error instanceof CommandRefused)) throw error;
      return reply.code(400).send({ message: error.message });
    }
  });

  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
