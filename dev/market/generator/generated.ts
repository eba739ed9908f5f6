import type { Stock } from '../floor/floor';
import type { FloorEvent } from '../floor/model';
import type { Strand } from './events';

import { clamp, range } from 'es-toolkit';

import { DAY, HOUR, MINUTE } from '@foreword/domain/time';
import { createDice } from '../dice';
import { createEvent, createStrand } from './events';
import { QUARTER_HOURLY, TOPICS } from './topics';

// The real catalogue's proportions: to 200,000 open questions, 15,000 series and 30,000 settlements a day.
const SERIES_SHARE = 0.075;
const SETTLING_DAILY = { ordinary: 0.1, quarterHourly: 0.05 };
const POLYMARKET_SHARE = 0.2;

const SETTLED_DAYS = 3;
const QUARTER_HOUR = 15 * MINUTE;
const MOST_OUTCOMES = 200;
const MOST_STRIKES = 12;

/** A made-up catalogue with exactly `questions` open questions, and three days of settled ones in proportion. */
export function generated({ questions, seed }: { questions: number; seed: number }): Stock {
  return (now) => {
    const dice = createDice('catalogue', seed);
    const events: FloorEvent[] = [];
    const strands = range(Math.ceil(questions * SERIES_SHARE)).map((serial) =>
      createStrand(dice.pick(TOPICS), dice.chance(POLYMARKET_SHARE) ? 'polymarket' : 'kalshi', serial, dice),
    );

    function addEvent(strand: Strand, outcomes: number, time: number) {
      events.push(createEvent(strand, { serial: events.length, outcomes, closes: time - (time % MINUTE) }, now, dice));
    }

    // Most events are dealt to the series in turn, so that every series has one and some have several.
    let dealt = 0;
    const nextStrand = () => (dice.chance(0.8) && strands[dealt++]) || dice.pick(strands);

    function addQuestions(count: number, drawClose: () => number) {
      for (let left = count; left > 0;) {
        const outcomes = clamp(Math.round(dice.skewed(8, 1.05)), 1, Math.min(left, MOST_OUTCOMES));
        addEvent(nextStrand(), outcomes, Math.round(drawClose()));
        left -= outcomes;
      }
    }

    function addQuarterHourly() {
      const eachQuarter = Math.ceil((questions * SETTLING_DAILY.quarterHourly * QUARTER_HOUR) / DAY);
      const latest = now - (now % QUARTER_HOUR);
      for (const first of range(0, eachQuarter, MOST_STRIKES)) {
        const strand = { ...createStrand(QUARTER_HOURLY, 'kalshi', strands.length + first, dice), usualVolume: 2000 };
        const strikes = Math.min(MOST_STRIKES, eachQuarter - first);
        for (const age of range(0, SETTLED_DAYS * DAY, QUARTER_HOUR)) addEvent(strand, strikes, latest - age);
      }
    }

    addQuestions(questions, () => now + HOUR + Math.min(dice.skewed(14 * DAY, 1.5), 4 * 365 * DAY));
    addQuestions(
      Math.ceil(questions * SETTLING_DAILY.ordinary * SETTLED_DAYS),
      () => now - dice.between(0, SETTLED_DAYS * DAY),
    );
    addQuarterHourly();
    return events;
  };
}
