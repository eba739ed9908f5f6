import type { Client, Ticket } from './client';
import type { Lane } from './limiter';

import DataLoader from 'dataloader';

/** Kalshi refuses an address beyond about 16 KiB. */
const MAX_QUERY_LENGTH = 12_000;
const SEPARATOR_LENGTH = '&tickers='.length;

function splitToFitAddress(keys: Iterable<string>): string[][] {
  const groups: string[][] = [];
  let room = 0;
  for (const key of keys) {
    const length = new URLSearchParams({ '': key }).toString().length + SEPARATOR_LENGTH;
    if (length > room) {
      groups.push([]);
      room = MAX_QUERY_LENGTH;
    }
    groups.at(-1)?.push(key);
    room -= length;
  }
  return groups;
}

/**
 * Turns a call for many keys into a call for one. A batch takes its place in the queue with its first key
 * and fills until its turn comes, so the busier the source, the more each request carries.
 */
export function batched<Value>(
  client: Pick<Client, 'waitForTurn'>,
  { lane, size }: { lane: Lane; size: number },
  load: (keys: string[], ticket: Ticket) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
  let turnGiven: Promise<void>;

  function dispatchInTurn(dispatch: () => void): void {
    const turn = client.waitForTurn(lane);
    // A refused turn is handed on too, and fails the batch's request.
    const handOn = () => {
      turnGiven = turn;
      dispatch();
    };
    turn.then(handOn, handOn);
  }

  async function loadAll(keys: readonly string[]) {
    const answers = await Promise.all(
      splitToFitAddress(new Set(keys)).map((group, i) => load(group, i === 0 ? { lane, turn: turnGiven } : { lane })),
    );
    return keys.map((key) => answers.find((answer) => answer.has(key))?.get(key));
  }

  const loader = new DataLoader(loadAll, { cache: false, maxBatchSize: size, batchScheduleFn: dispatchInTurn });
  return (key) => loader.load(key);
}
