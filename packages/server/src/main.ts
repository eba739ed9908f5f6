import { LIVE_PACE } from './pace';
import { startServer } from './server';
import { BadSettings, readSettings } from './settings';

/** Rethrows an `error` that no setting explains. */
function describeStartupError(error: unknown): string {
  if (error instanceof BadSettings) return error.message;
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') return 'PORT is in use. Stop the process that holds it, or set another PORT.';
  if (syscall === 'listen' || syscall === 'getaddrinfo') return `Cannot listen on HOST and PORT (${code}).`;
  throw error;
}

async function main() {
  const server = await startServer({ settings: readSettings(process.env), clock: Date, pace: LIVE_PACE });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.close());
}

main().catch((error: unknown) => {
  console.error(describeStartupError(error));
  process.exitCode = 1;
});
