import type { Dossier } from '@foreword/domain/dossier';

import { DAY } from '@foreword/domain/time';
import { aDossier, NOW, settled } from '../record/builders';

type Options = Omit<NonNullable<Parameters<typeof aDossier>[0]>, 'at' | 'reading'> & {
  price?: number | null;
  settledAt?: number;
};

/** Past the period in which a result is checked again, so the app never asks a server about the dossier. */
const FINAL_CHECK_DELAY = 30 * DAY;

/** Builds a dossier on a question and event of its own, read against `price` a day before `settledAt`. */
export function buildSettledDossier(reading: number, result: 'yes' | 'no' | 'void', options: Options = {}): Dossier {
  const { price = 62, settledAt = NOW, question, ...content } = options;
  const id = `kalshi:${crypto.randomUUID().toUpperCase()}`;
  const dossier = aDossier({
    ...content,
    reading,
    at: settledAt - DAY,
    question: { id, eventId: id, yesPrice: price, ...question },
  });
  return settled(dossier, result, { at: settledAt, checkedAt: settledAt + FINAL_CHECK_DELAY });
}
