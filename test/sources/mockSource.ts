import { onTestFinished } from 'vitest';

import { startMockServer } from './mockServer';

/** A real adapter in front of a scripted source, for the length of one test. `routes` replace the usual ones. */
export async function openSourceOnMockServer(venue, routes = {}, options = {}) {
  const mockServer = await startMockServer({ ...venue.routes(), ...routes });
  const source = venue.open(mockServer.url, options);
  onTestFinished(async () => {
    await source.close();
    mockServer.close();
  });
  return { source, mockServer };
}
