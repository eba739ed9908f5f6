import type { ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Command, ServerFault } from './commands';

import { once } from 'node:events';
import { createServer, request as forward, STATUS_CODES } from 'node:http';
import { pipeline } from 'node:stream';

import { noop } from 'es-toolkit';

export interface Address {
  host: string;
  port: number;
}

function refuse(response: ServerResponse, status: number): void {
  response.writeHead(status, { 'content-type': 'application/json', 'cache-control': 'no-store' });
  response.end(JSON.stringify({ error: STATUS_CODES[status], message: 'The stand-in injected this fault.' }));
}

const MISBEHAVIOURS: Record<ServerFault, (response: ServerResponse) => void> = {
  '429': (response) => refuse(response, 429),
  '5xx': (response) => refuse(response, 503),
  timeout: noop,
};

/** Stands between the app and the server, and passes everything through unchanged until it is given a fault. */
export async function startFront(serverUrl: string, address: Address) {
  let fault: ServerFault | null = null;
  const unanswered = new Set<ServerResponse>();

  const front = createServer((request, response) => {
    if (fault) {
      unanswered.add(response.setHeader('access-control-allow-origin', '*'));
      response.on('close', () => unanswered.delete(response));
      return MISBEHAVIOURS[fault](response);
    }
    const { url: path, method, headers } = request;
    const onward = forward(serverUrl, { path, method, headers }, (answer) =>
      pipeline(answer, response.writeHead(answer.statusCode ?? 502, answer.headers), noop),
    );
    request.pipe(onward).on('error', () => response.destroy());
  });
  // Responses carry the server's Keep-Alive timeout. Closing a socket sooner would race with a client's next request.
  front.keepAliveTimeout = 0;
  await once(front.listen(address), 'listening');

  const { port } = front.address() as AddressInfo;
  return {
    url: `http://${address.host === '0.0.0.0' ? '127.0.0.1' : address.host}:${port}`,
    command(given: Command) {
      if ('id' in given) return;
      fault = given.type === 'fault' && given.at === 'server' ? given.fault : null;
      // Ends the requests that a timeout fault left pending. Resetting them would make Vite's proxy log a stack trace.
      for (const response of unanswered) if (!response.headersSent) refuse(response, 504);
    },
    async close() {
      front.close().closeAllConnections();
      await once(front, 'close');
    },
  };
}
