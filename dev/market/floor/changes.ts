import type { QuestionCommand } from '../commands';
import type { Market, Point } from './model';

import { range } from 'es-toolkit';

import { HOUR, SECOND } from '@foreword/domain/time';
import { CommandRefused } from '../commands';
import { historyOf } from './history';
import { extendTape } from './tape';

const AMENDMENT = 'Amended: only the first official announcement counts, and later corrections are ignored.';

const HOURS_AGO = { none: [], onePoint: [3], flat: range(30 * 24, 0, -1) };

/** Sources date a close in whole seconds. Rounding up keeps it after whatever was saved a moment before. */
export const roundUpToSecond = (time: number): number => Math.ceil(time / SECOND) * SECOND;

/** A trade at a new price, which the history and the book follow. */
export function tradeAt(market: Market, price: number, now: number): Partial<Market> {
  const side = price > (market.price ?? 0) ? 'yes' : 'no';
  return {
    price,
    book: null,
    trades: extendTape(market, now, { count: 1, price, side }),
    history: [...historyOf(market), { at: now, price }],
  };
}

function insist(condition: boolean, otherwise: string): void {
  if (!condition) throw new CommandRefused(otherwise);
}

/** What a command changes in a market. */
export function changeFor(command: QuestionCommand, market: Market, now: number): Partial<Market> {
  const { stage, result } = market;
  const price = market.price ?? 50;
  const dated = roundUpToSecond(now);

  switch (command.type) {
    case 'close':
      insist(stage === 'open', 'Only an open question can be closed.');
      return { stage: 'closed', closedAt: dated };
    case 'reopen':
      return { stage: 'open', closedAt: null, settledAt: null, result: null, shelf: 'listed' };
    case 'settle':
      return { stage: 'settled', result: command.result, closedAt: market.closedAt ?? dated, settledAt: dated };
    case 'reverse':
      insist(stage === 'settled' && result !== 'void', 'Only a question settled Yes or No can be reversed.');
      return { result: result === 'yes' ? 'no' : 'yes' };
    case 'withdraw':
      insist(stage === 'settled', 'Only a settled question has a result to withdraw.');
      return { stage: 'disputed', settledAt: null, shelf: 'listed' };
    case 'reword':
      return { rule: command.rule ?? `${market.rule} ${AMENDMENT}` };
    case 'remove':
      return { shelf: 'removed' };
    case 'relist':
      return { shelf: 'listed' };
    case 'archive':
      insist(stage === 'settled', 'Only a settled question can be archived.');
      return { shelf: 'archived' };
    case 'setPrice':
      return command.price === null
        ? { price: null, dayAgoPrice: null, volume: 0, book: null, trades: [], history: [] }
        : tradeAt(market, command.price, now);
    case 'setBook':
      return { book: { yes: command.yes, no: command.no } };
    case 'addTrades':
      return { trades: extendTape(market, now, { count: command.count, side: command.side, price }) };
    case 'clearTrades':
      return { trades: [] };
    case 'setHistory': {
      const end = market.closedAt ?? now;
      return { history: HOURS_AGO[command.shape].map((hours): Point => ({ at: end - hours * HOUR, price })) };
    }
  }
}
