import type { Question } from '@foreword/domain/market';
import type { FunctionComponent } from 'react';
import type { Quote } from '../hooks';

import { memo } from 'react';
import { compact, isEqualWith } from 'es-toolkit';

import { standingRevision } from '@foreword/domain/dossier';
import { useDossier } from '../../dossiers/hooks';
import { strings } from '../../strings';
import { standingOf } from './badges';

/** Every refresh renews every record's `fetchedAt`, which no row shows. */
export const memoRow = <Props extends object>(Row: FunctionComponent<Props>, ...unshown: (keyof Question)[]) => {
  const ignored = new Set<unknown>(['fetchedAt', ...unshown]);
  return memo(Row, (before, after) => isEqualWith(before, after, (_a, _b, key) => ignored.has(key) || undefined));
};

/** What a screen reader says after a row's name, in place of its bare figures. */
export function useSpokenQuote(questionId: string, quote: Quote): string {
  const dossier = useDossier(questionId);
  const { spoken } = strings.market;
  return compact([
    quote.status === 'open' ? spoken.price(quote.yesPrice) : strings.common.status[standingOf(quote)],
    quote.status === 'open' && quote.priceChange24h !== 0 && spoken.change(quote.priceChange24h),
    dossier && spoken.reading(standingRevision(dossier).reading),
  ]).join(', ');
}
