import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, it, onTestFinished, vi } from 'vitest';

import { createMarketServer } from './marketServer';

const DEBUG = { isDebug: true, serverUrl: undefined, bundleUrl: 'http://10.0.2.2:8081/index.bundle?platform=android' };
const RELEASE = {
  isDebug: false,
  serverUrl: 'https://foreword.example/v1/',
  bundleUrl: 'assets://index.android.bundle',
};

async function startBusyServer() {
  const onRequest = vi.fn((_request, response) => response.writeHead(503, { connection: 'close' }).end());
  const server = createServer(onRequest).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return { onRequest, address: `http://127.0.0.1:${server.address().port}` };
}

it('defaults to the address that it was built with, without a trailing slash', () => {
  expect(createMarketServer(RELEASE).defaultAddress).toBe('https://foreword.example/v1');
});

it('defaults to the proxy in Metro when a debug build has no address', () => {
  expect(createMarketServer(DEBUG).defaultAddress).toBe('http://10.0.2.2:8081/api');
});

it('sends requests over http in a debug build', async () => {
  const { address } = await startBusyServer();
  await expect(createMarketServer(DEBUG).connect(address)('lobby', {})).rejects.toMatchObject({ kind: 'busy' });
});

it('sends no request over http in a release build', async () => {
  const { address, onRequest } = await startBusyServer();
  await expect(createMarketServer(RELEASE).connect(address)('lobby', {})).rejects.toMatchObject({ kind: 'insecure' });
  expect(onRequest).not.toHaveBeenCalled();
});
