import type { Clock } from '@foreword/domain/time';
import type { Listing, Source, SourceHealth } from '../sources/source';

import { invariant, maxBy } from 'es-toolkit';

import { marketId } from '@foreword/domain/market';
import { DAY } from '@foreword/domain/time';

const PAGES = 3;
/** Well formed for either source, and far beyond any id that they have given out. */
const UNUSED_KEY = '2000000000';

/** What came of one call. */
export interface Finding {
  call: string;
  read: number;
  hidden: Record<string, number>;
  skipped: Record<string, number>;
  failure?: string;
}

export const isSound = ({ failure, skipped }: Finding): boolean => !failure && Object.keys(skipped).length === 0;

/** Runs a call, and reports the records that the source counted meanwhile. */
export async function observe(source: Source, call: string, run: () => Promise<unknown>): Promise<Finding> {
  const before = source.health();
  const failure = await run().then(
    () => undefined,
    (error: unknown) => (error instanceof Error ? error.message : String(error)),
  );
  const after = source.health();
  const rise = (causes: (health: SourceHealth) => Record<string, number>) =>
    Object.entries(causes(after))
      .map(([cause, count]) => [cause, count - (causes(before)[cause] ?? 0)] as const)
      .filter(([, count]) => count > 0);
  return {
    call,
    read: after.recordsRead - before.recordsRead,
    hidden: Object.fromEntries(rise((health) => health.recordsHidden)),
    skipped: Object.fromEntries(rise((health) => health.recordsSkipped)),
    failure,
  };
}

async function readFirstPages(crawl: AsyncIterable<Listing[]>, into: Listing[]): Promise<void> {
  let pages = 0;
  for await (const listings of crawl) {
    into.push(...listings);
    if (++pages === PAGES) return;
  }
}

function busiestOf(listings: Listing[]) {
  const questions = listings.flatMap((event) => event.outcomes.map((question) => ({ event, question })));
  return maxBy(questions, ({ question }) => question.volume24h);
}

/** Tries every call of a source, on the busiest questions that its first pages hold. */
export async function* probe(source: Source, clock: Clock): AsyncGenerator<Finding> {
  const now = clock.now();
  const check = (call: string, run: () => Promise<unknown>) => observe(source, call, run);
  const open: Listing[] = [];
  const settled: Listing[] = [];

  yield check('series', source.series);
  yield check('open events', async () => {
    await readFirstPages(source.crawlOpen(), open);
    invariant(open.length > 0, 'No open question was listed.');
  });
  const busiest = busiestOf(open);
  if (!busiest) return;
  const { event, question } = busiest;

  yield check('settled questions', () => readFirstPages(source.crawlSettled(now - 30 * DAY), settled));
  yield check("a series' settled events", () => source.settledEvents(event.seriesId));
  yield check('an event by id', async () => invariant(await source.event(event.id), 'A listed event was not found.'));
  yield check('a question by id', async () => {
    const { found } = await source.questions([question.id], 'reader');
    invariant(found.length > 0, 'A listed question was not found.');
  });
  yield check('an unknown id', async () => {
    const { missing } = await source.questions([marketId(source.name, UNUSED_KEY)], 'reader');
    invariant(missing.length > 0, 'The source did not say that it has no such question.');
  });
  yield check('depth', () => source.depth(question));
  yield check('trades', async () => {
    const { nextCursor } = await source.trades(question, { since: now - DAY });
    if (nextCursor) await source.trades(question, { since: now - DAY, cursor: nextCursor });
  });
  yield check('history', async () => {
    for (const days of [1, 7, 30]) await source.history(question, { from: now - days * DAY, to: now });
  });

  const past = busiestOf(settled)?.question;
  if (!past?.tradingEndedAt) return;
  const to = Date.parse(past.tradingEndedAt);
  yield check("a settled question's history", () => source.history(past, { from: to - 30 * DAY, to }));
}
