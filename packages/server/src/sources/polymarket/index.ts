import type { Clock } from '@foreword/domain/time';
import type { SourcePace } from '../pace';
import type { Source } from '../source';
import type { Hosts } from './calls';

import { createClient } from '../http/client';
import { Tally } from '../tally';
import { callsTo } from './calls';
import { createCatalogue } from './catalogue';
import { createDepth } from './depth';
import { createHistory } from './history';
import { createPageReader } from './pageReader';
import { createTokensFor } from './tokens';
import { createTrades } from './trades';

export function createPolymarket({ clock, pace, ...hosts }: Hosts & { clock: Clock; pace: SourcePace }): Source {
  const client = createClient(clock, pace);
  const tally = new Tally();
  const context = { calls: callsTo(hosts), client, clock, tally };
  const reader = createPageReader(context);
  const catalogue = createCatalogue(context, reader);
  const tokensFor = createTokensFor(reader, catalogue);

  return {
    name: 'polymarket',
    batchesDepth: false,
    // Its series come only with their events.
    series: () => Promise.resolve([]),
    ...catalogue,
    depth: createDepth(context, tokensFor),
    trades: createTrades(context, tokensFor),
    history: createHistory(context, tokensFor),
    health: () => ({ ...client.health(), ...tally.totals() }),
    reset: () => {
      client.reset();
      reader.forget();
    },
    close: client.close,
  };
}
