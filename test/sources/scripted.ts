import { onTestFinished } from 'vitest';

import { startWire } from './wire';

/** A real adapter in front of a scripted source, for the length of one test. `routes` replace the usual ones. */
export async function scripted(venue, routes = {}, options = {}) {
  const wire = await startWire({ ...venue.routes(), ...routes });
  const source = venue.open(wire.url, options);
  onTestFinished(async () => {
    await source.close();
    wire.close();
  });
  return { source, wire };
}
