import type { Revision } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';

import { comparablePrice } from '@foreword/domain/dossier';
import { dotted } from '../../../format/question';
import { strings } from '../../../strings';
import { staleAge, whyNotCompared } from '../wording';

const words = strings.editor.market;

interface MarketBeside {
  title: string;
  price: number | null;
  detail: string;
  /** What the market thinks now, if that is known. */
  livePrice: number | null;
  caveat: string | undefined;
}

/** The price that this reading is measured against: the saved one until the reading changes, then the latest. */
export function marketBeside(
  reading: number,
  saved: Revision | undefined,
  question: Question | undefined,
  now: number,
): MarketBeside {
  const price = question?.yesPrice ?? null;
  const latest = { market: question && price !== null ? { price, ageMs: now - Date.parse(question.fetchedAt) } : null };
  const livePrice = comparablePrice(latest);

  if (saved?.reading === reading) {
    const detail = dotted(staleAge(saved), livePrice !== null && words.nowPrice(livePrice));
    return {
      title: words.atSave,
      price: saved.market?.price ?? null,
      detail,
      livePrice,
      caveat: whyNotCompared(saved),
    };
  }

  const age = staleAge(latest);
  const detail = dotted(age, price === null && words.noPrice, saved?.market && words.atLastSave(saved.market.price));
  return { title: age ? words.lastSeen : words.now, price, detail, livePrice, caveat: age && words.staleNow };
}
