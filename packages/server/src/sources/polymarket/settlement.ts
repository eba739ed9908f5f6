import type { Instant } from '@foreword/domain/time';
import type { Context } from '../context';
import type { Lane } from '../http/limiter';
import type { Outcome } from '../source';
import type { Calls } from './calls';
import type { Market } from './market';

import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { timeField } from '../normalise/fields';
import { recordKind } from '../tally';
import { resolutionStatusOf } from './market';

const CONDITIONS_PER_REQUEST = 20;
const TOLERANCE = 0.0001;
const PAYOUTS_TO_YES = [
  ['yes', 1],
  ['no', 0],
  ['void', 0.5],
] as const;

export interface Settlement {
  result: Outcome['result'];
  resolvedAt?: Instant | null;
}

const UNSETTLED: Settlement = { result: 'none' };

const resolutionSchema = z.object({
  condition_id: z.string(),
  status: z.string(),
  payouts: z.array(z.number().min(0)).nullish(),
  resolved_at: timeField,
});
const RESOLUTION = recordKind('resolution', resolutionSchema);

/** Undefined where the market's own record leaves the result, or its time, in doubt. */
function settlementByPrices(market: Market): Settlement | undefined {
  const status = resolutionStatusOf(market);
  if (!market.closed || (status !== 'resolved' && status !== 'settled')) return UNSETTLED;

  const pays = (side: 0 | 1, payout: number) => Math.abs(Number(market.outcomePrices?.[side]) - payout) <= TOLERANCE;
  const [result] = PAYOUTS_TO_YES.find(([, payout]) => pays(0, payout) && pays(1, 1 - payout)) ?? [];
  // Even prices on a v2 market may be only an empty book's.
  const doubtful = status === 'settled' || !market.closedTime || (result === 'void' && market.version === 'v2');
  return result && !doubtful ? { result } : undefined;
}

function settlementByPayouts({ status, payouts, resolved_at }: z.infer<typeof resolutionSchema>): Settlement {
  const [toYes, toNo] = payouts ?? [];
  if (status !== 'resolved' || !(toYes || toNo)) return UNSETTLED;
  return { result: toYes && toNo ? 'void' : toYes ? 'yes' : 'no', resolvedAt: resolved_at };
}

/**
 * Pairs markets with their settlements, asking for the payouts of those in doubt. One whose payouts can't be had
 * is skipped: passing it off as unsettled would withdraw a result that readers may already have been scored on.
 */
export async function settle<Item extends Market>(
  { calls, client, tally }: Context<Calls>,
  markets: Item[],
  lane: Lane,
) {
  const settlements = new Map(markets.map((market) => [market, settlementByPrices(market)]));
  const inDoubt = markets.filter((market) => !settlements.get(market));

  for (const group of chunk(inDoubt, CONDITIONS_PER_REQUEST)) {
    const call = calls.resolutions(group.map(({ conditionId }) => conditionId));
    const answer = await client.get(call, { lane }).catch(() => undefined);
    if (!answer) break;
    const { records, skipped } = await tally.read(RESOLUTION, answer.rows);
    for (const market of group) {
      const resolution = records.find(({ condition_id }) => condition_id === market.conditionId);
      if (resolution) settlements.set(market, settlementByPayouts(resolution));
      else if (skipped === 0) settlements.set(market, UNSETTLED);
    }
  }

  return [...settlements].flatMap(([market, settlement]) => {
    if (!settlement) tally.skip('market: payouts could not be had');
    return settlement ? { market, settlement } : [];
  });
}
