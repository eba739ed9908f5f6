import { BadSettings } from '@foreword/server/settings';
import { startBrowserHost } from './cli/browserHost';
import { describe, startMarket } from './cli/market';
import { CannotStart, readOptions } from './cli/options';
import { BadRecordings } from './market/recordings/files';

// Everything runs in this one process and has nothing to flush, so exiting stops it all.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

try {
  const options = readOptions(process.argv.slice(2), process.env);
  if (options.data.origin === 'generated')
    console.log('Generating and reading the catalogue. A large one takes a minute.');
  const market = await startMarket(options, process.env);
  const appUrl = await startBrowserHost(market, options.appPort);

  console.log(`
  Foreword is running at ${appUrl}
  on ${describe(options.data)}.

  Phones and simulators find its server on port ${new URL(market.serverUrl).port} of ${options.server.host}.
  Press Ctrl-C to stop.
`);
} catch (error) {
  if (!(error instanceof CannotStart || error instanceof BadRecordings || error instanceof BadSettings)) throw error;
  console.error(error.message);
  process.exit(1);
}
