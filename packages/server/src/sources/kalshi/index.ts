import type { Clock } from '@foreword/domain/time';
import type { SourcePace } from '../pace';
import type { Source } from '../source';

import { createClient } from '../http/client';
import { Tally } from '../tally';
import { callsTo } from './calls';
import { createCatalogue } from './catalogue';
import { createDepth } from './depth';
import { createHistory } from './history';
import { createPageReader } from './pageReader';
import { createSeriesDirectory } from './series';
import { createTrades } from './trades';

export function createKalshi({ url, clock, pace }: { url: string; clock: Clock; pace: SourcePace }): Source {
  const client = createClient(clock, pace);
  const tally = new Tally();
  const context = { calls: callsTo(url), client, clock, tally };
  const directory = createSeriesDirectory(context);
  const reader = createPageReader(context, directory);

  return {
    name: 'kalshi',
    batchesDepth: true,
    series: directory.list,
    ...createCatalogue(context, reader),
    depth: createDepth(context),
    trades: createTrades(context),
    history: createHistory(context),
    health: () => ({ ...client.health(), ...tally.totals() }),
    reset: () => {
      client.reset();
      reader.forget();
    },
    close: client.close,
  };
}
