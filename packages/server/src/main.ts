import { LIVE_PACE } from './pace';
import { startServer } from './server';
import { BadSettings, readSettings } from './settings';

function explain(error: unknown): string {
  if (error instanceof BadSettings) return error.message;
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') return 'That port is in use. Stop what holds it, or set PORT to another.';
  if (syscall === 'listen' || syscall === 'getaddrinfo') return `Cannot listen there (${code}). Check HOST and PORT.`;
  throw error;
}

try {
  const server = await startServer({ settings: readSettings(process.env), clock: Date, pace: LIVE_PACE });
  process.on('SIGHUP', () => void server.refresh());
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.close());
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
