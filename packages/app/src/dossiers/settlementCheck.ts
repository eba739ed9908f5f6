import type { Question } from '@foreword/domain/market';
import type { MarketService } from '../market/service';
import type { DossierStore } from './store';

import { QueryObserver } from '@tanstack/react-query';
import { chunk, noop } from 'es-toolkit';

import { needsCheck, withQuestion, withQuestionMissing } from '@foreword/domain/dossier';
import { MAX_IDS_PER_LOOKUP } from '@foreword/domain/market';

const QUERY_KEY = ['settlement'];

/** Runs the check now, for dossiers that were imported since the last one. */
export const recheckSettlements = ({ queryClient }: Pick<MarketService, 'queryClient'>) =>
  queryClient.invalidateQueries({ queryKey: QUERY_KEY });

/**
 * Keeps dossiers in step with their questions. The check is a query that is always watched, so it runs now, on
 * return to the foreground and with every refresh, and backs off like any other. Start it once dossiers have loaded.
 */
export function watchSettlements(
  dossiers: DossierStore,
  market: Pick<MarketService, 'ask' | '$arrivals' | 'queryClient'>,
) {
  async function learnFrom(questions: readonly Question[]) {
    const byId = new Map(questions.filter(({ id }) => dossiers.get(id)).map((question) => [question.id, question]));
    await dossiers.update([...byId.keys()], (dossier, now) =>
      withQuestion(dossier, byId.get(dossier.question.id)!, now),
    );
  }

  async function check() {
    const due = dossiers.$all.get().filter(needsCheck);
    // Sorted, so that the request says nothing of the order in which they were written.
    for (const ids of chunk(due.map(({ question }) => question.id).sort(), MAX_IDS_PER_LOOKUP)) {
      // Those that were found come by way of `$arrivals`; those that could not be asked about wait for the next check.
      const { missing } = await market.ask('lookup', { ids: ids.join(',') });
      await dossiers.update(missing, withQuestionMissing).catch(noop);
    }
    return due.length;
  }

  // News that cannot be stored, on a full disk, is still news at the next check.
  market.$arrivals.listen((questions) => void learnFrom(questions).catch(noop));
  new QueryObserver(market.queryClient, {
    queryKey: QUERY_KEY,
    queryFn: check,
    staleTime: 0,
    refetchOnWindowFocus: 'always',
  }).subscribe(noop);
}
