import type { Revision } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';

import { comparablePrice, takePriceSnapshot } from '@foreword/domain/dossier';
import { strings } from '../../../strings';
import { staleAge, whyNotCompared } from '../wording';

const labels = strings.editor.market;

export interface MarketComparison {
  title: string;
  /** The price that is stored with the reading. */
  price: number | null;
  /** One short line under `price`: the other price, where there are two. */
  detail: string | undefined;
  /** The market's price now. Null if there is none, or it is too old to compare with. */
  currentPrice: number | null;
  /** Why the reading is not compared with `price`. */
  caveat: string | undefined;
}

/** The price that `reading` is measured against: the saved one until the reading changes, then the latest. */
export function getMarketComparison(
  reading: number,
  savedRevision: Revision | undefined,
  question: Question | undefined,
  now: number,
): MarketComparison {
  const latest = { market: takePriceSnapshot(question, now) };
  const currentPrice = comparablePrice(latest);
  const savedPrice = savedRevision?.market?.price ?? null;

  if (savedRevision?.reading === reading) {
    const detail = currentPrice === null ? undefined : labels.nowPrice(currentPrice);
    return { title: labels.atSave, price: savedPrice, detail, currentPrice, caveat: whyNotCompared(savedRevision) };
  }

  const detail = savedPrice === null ? undefined : labels.wasPrice(savedPrice);
  if (!latest.market) return { title: labels.now, price: null, detail, currentPrice, caveat: labels.noneNow };

  const age = staleAge(latest);
  const title = age ? labels.lastSeen : labels.now;
  return { title, price: latest.market.price, detail, currentPrice, caveat: age && labels.staleNow(age) };
}
