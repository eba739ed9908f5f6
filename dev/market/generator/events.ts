import type { SourceName } from '@foreword/domain/market';
import type { Dice } from '../dice';
import type { FloorEvent, Market, Series } from '../floor/model';
import type { Topic } from './topics';

import { clamp, range, sum } from 'es-toolkit';

import { dateWords } from '../fixtures/dates';
import { addMarket } from '../floor/model';
import { fillWords, RULE_CLAUSES } from './vocabulary';

/** A series, with what it takes to make more of its events. */
export interface Strand {
  source: SourceName;
  series: Series;
  topic: Topic;
  subject: string;
  smallPrint: string;
  usualVolume: number;
}

interface EventPlan {
  serial: number;
  outcomes: number;
  closes: number;
}

/** Polymarket's ids are numbers, and these start clear of the fixtures'. */
const FIRST_NUMBER = 1_000_000;

export function createStrand(topic: Topic, source: SourceName, serial: number, dice: Dice): Strand {
  const subject = fillWords(topic.subject, dice);
  const key = source === 'kalshi' ? `KXGEN${serial}` : String(FIRST_NUMBER + serial);
  const wordiness = dice.between(0.1, 0.9);
  return {
    source,
    topic,
    subject,
    series: { key, title: topic.series.replace('{subject}', subject), category: topic.category },
    smallPrint: fillWords(RULE_CLAUSES.filter(() => dice.chance(wordiness)).join(' '), dice),
    usualVolume: dice.skewed(60, 2.2),
  };
}

/** Each threshold is less likely than the one before, and all below the true level are met. */
function thresholds({ outcome }: Topic, count: number, dice: Dice) {
  const [first, step, middle, luck] = [
    dice.whole(5, 400),
    dice.pick([1, 2, 5]),
    dice.between(0, count),
    dice.between(0, 1),
  ];
  return range(count).map((nth) => {
    const chance = 1 / (1 + Math.exp(((nth + 0.5 - middle) * 6) / count));
    return { label: outcome.replace('{level}', String(first + nth * step)), chance, wins: luck < chance };
  });
}

/** A few favourites and a long tail, of which one wins. */
function rivals({ outcome }: Topic, count: number, dice: Dice) {
  const strengths = range(count).map(() => dice.skewed(1, 1.3));
  const total = sum(strengths) + (count === 1 ? 1 : 0);
  let luck = dice.between(0, total);
  return strengths.map((strength) => {
    const wins = luck >= 0 && luck < strength;
    luck -= strength;
    return { label: fillWords(outcome, dice), chance: strength / total, wins };
  });
}

/** As on the real sources, about a third have never traded and a fifth of the rest had no price yesterday. */
function trading(chance: number, usualVolume: number, dice: Dice): Partial<Market> {
  if (dice.chance(0.33)) return {};
  const price = clamp(Math.round(chance * 100), 1, 99);
  const volume = Math.floor(dice.skewed(usualVolume, 1.2));
  const move = Math.round(dice.normal() * dice.skewed(3, 0.7) * Math.sqrt(chance * (1 - chance)) * 2);
  return {
    price,
    dayAgoPrice: dice.chance(0.2) ? null : clamp(price - (volume > 0 ? move : 0), 1, 99),
    volume,
    lifetimeVolume: 1 + Math.round(volume * dice.between(1, 20)),
  };
}

/** An open event, or a settled one if its close has passed. */
export function createEvent(strand: Strand, { serial, outcomes, closes }: EventPlan, now: number, dice: Dice) {
  const { source, series, topic } = strand;
  const { day, date } = dateWords(closes);
  const exclusive = !topic.outcome.includes('{level}');
  const key = source === 'kalshi' ? `${series.key}-E${serial}` : String(FIRST_NUMBER + serial);
  const title = fillWords(topic.event, dice)
    .replace('{subject}', strand.subject)
    .replace('{day}', day)
    .replace('{time}', new Date(closes).toISOString().slice(11, 16));

  const event: FloorEvent = {
    source,
    key,
    title,
    series,
    category: topic.category,
    exclusive,
    version: 'v1',
    markets: [],
  };
  const question = `${title} {outcome}`;
  const rule = `If the answer to “${title}” is “{outcome}” according to the official record for ${date}, then the question resolves to Yes.\n\n${strand.smallPrint}`;
  const isVoid = dice.chance(0.01);

  for (const [nth, { label, chance, wins }] of (exclusive ? rivals : thresholds)(topic, outcomes, dice).entries()) {
    const market = addMarket(event, {
      key: source === 'kalshi' ? `${key}-O${nth}` : key + String(nth).padStart(3, '0'),
      label,
      question,
      rule,
      scheduledClose: closes,
      pricedAt: Math.min(now, closes),
      ...trading(chance, strand.usualVolume, dice),
    });
    const result = isVoid ? 'void' : wins ? 'yes' : 'no';
    if (closes <= now) Object.assign(market, { stage: 'settled', result, closedAt: closes, settledAt: closes });
  }
  return event;
}
