import type { Conviction } from '@foreword/domain/dossier';

import { EVENTS_NEEDED, EVENTS_NEEDED_EACH_WAY, SCORES_FOR_TEN_BINS } from '@foreword/domain/reckoning';
import { formatCount, plural } from '../format/numbers';

const formatDossiers = (count: number) => plural(count, 'dossier');
const formatEvents = (count: number) => plural(count, 'event');

const BRIER = 'A Brier score squares each error before averaging, so a confident miss costs most. 0 is perfect.';

export const reckoning = {
  subtitle: {
    final: 'Weighted: minor ×½, standard ×1, major ×2',
    first: 'Scored on first readings, before any update',
  },
  about: (section: string) => `About: ${section}`,

  filters: {
    period: 'Period',
    allTime: 'All time',
    lastMonths: (count: number) => plural(count, 'month'),
    anyCategory: 'Any category',
    readings: 'Readings to score',
    readingOptions: { final: 'Final readings', first: 'First readings' },
    shortReadings: { final: 'Final', first: 'First' },
    clear: 'Clear filters',
  },

  empty: {
    unsettled: {
      title: "Nothing settled yet. Reckoning appears once a dossier's question resolves.",
      body: 'It will show how often you were right, how far off you were, and whether you beat the market.',
    },
    unscored: {
      title: 'Nothing to score yet',
      body: 'A dossier is scored when it was written before the close and its question resolves Yes or No.',
    },
    filtered: { title: 'No scored dossier matches', body: 'Try a longer period, or another tag or category.' },
  },

  scored: {
    title: 'Scored dossiers',
    explanation: {
      final: 'Their questions resolved Yes or No. Each is scored on the last reading you saved before the close.',
      first: 'Their questions resolved Yes or No. Each is scored on the first reading you saved.',
    },
  },
  callsRight: {
    title: 'Calls right',
    explanation: (right: number, calls: number, share: string) =>
      `A reading above 50 calls Yes, and one below 50 calls No. You were right on ${formatCount(right)} of ${plural(calls, 'call')}, which is ${share} once each is weighted. A reading of exactly 50 is no call.`,
    noCalls: 'A reading above 50 calls Yes, and one below 50 calls No. These are all exactly 50, which is no call.',
  },
  averageError: {
    title: 'Average error',
    explanation:
      'How far your readings were from what happened, weighted. A reading of 70 errs by 0.30 if the answer is Yes and by 0.70 if it is No. Always saying 50 would score 0.50. The largest errors come first.',
  },

  leftOut: {
    title: 'Left out',
    nothing: 'Nothing is left out.',
    open: {
      count: (count: number) => `${formatCount(count)} open`,
      title: 'Still open',
      explanation: 'These questions have no result yet. Each is scored when it resolves, even past its horizon.',
    },
    void: {
      count: (count: number) => `${formatCount(count)} void`,
      title: 'Void',
      explanation: 'These questions ended without a Yes or a No, or you marked them void. They are never scored.',
    },
    afterClose: {
      count: (count: number) => `${formatCount(count)} written after the close`,
      title: 'Written after the close',
      explanation: 'These were first saved once the question had closed, when the answer may already have been known.',
    },
  },

  conviction: {
    title: 'By conviction',
    about: [
      'If your conviction means something, the hit rate falls and the error grows from the top of the table to the bottom.',
      'Hit rate is the share of calls that were right, and error is the distance from reading to result. Both are weighted. A row with only a few dossiers says little.',
    ],
    columns: ['Conviction', 'Count', 'Hit rate', 'Avg error'],
    explanation: (conviction: Conviction, count: number, figures: string) =>
      `You gave ${formatDossiers(count)} a conviction of ${conviction} out of 5. ${figures}`,
  },

  figures: {
    withCalls: (error: string, share: string) =>
      `Weighted, the average error was ${error} and ${share} of calls were right.`,
    withoutCalls: (error: string) => `The average error was ${error}. A reading of 50 is no call.`,
  },

  months: {
    title: 'Error by month',
    about: [
      'Each bar is your weighted average error on the questions that settled in that month, so shorter is better. The number of dossiers is in brackets. The change beside the heading sets your latest month against the bar before it.',
      'A month of hard questions raises the error whatever your skill, so read this beside your standing against the market.',
    ],
    none: 'none',
    count: (count: string) => `(${count})`,
    lower: (amount: string) => `${amount} lower`,
    higher: (amount: string) => `${amount} higher`,
    than: (month: string) => `than ${month}`,
    level: 'Level',
    levelWith: (month: string) => `with ${month}`,
    spokenBar: (month: string, error: string, count: number) =>
      `${month}, average error ${error}, ${formatDossiers(count)}`,
    spokenGap: (month: string) => `${month}, nothing settled`,
    spokenOverview: (count: number) => `Overview of ${plural(count, 'month')}`,
    explanation: (count: number, figures: string) => `${formatDossiers(count)} settled in this month. ${figures}`,
    change: (amount: string, baseline: string) => `That error is ${amount.toLowerCase()} ${baseline}.`,
  },

  market: {
    title: 'Against the market',
    about: [
      `Each reading is set against the market’s price when you made it. ${BRIER}`,
      'Dossiers on one event stand or fall together, so they count as one. There is a verdict once all three of these hold:',
    ],
    caveat: 'Look through enough filters, or often enough, and one view will pass by luck. Trust a verdict that lasts.',
    verdicts: {
      unpriced: 'None of these readings had a fresh market price beside it, so there is nothing to compare.',
      fewEvents: (count: number) =>
        `It is too early to tell whether you beat the market: that takes ${EVENTS_NEEDED} events, and you have ${count}.`,
      oneSided: `It is too early to tell: you and the market must each have been closer on ${EVENTS_NEEDED_EACH_WAY} events.`,
      withinLuck: 'It is too early to tell: the gap between you and the market could still be luck.',
      ahead: 'You are ahead of the prices you saw, by more than luck would explain.',
      behind: 'You are behind the prices you saw, by more than luck would explain.',
    },
    conditions: {
      met: 'Met',
      unmet: 'Not yet',
      events: `${EVENTS_NEEDED} separate events`,
      eventCount: (count: number) => `You have ${formatCount(count)}.`,
      eachWay: `Each side closer on ${EVENTS_NEEDED_EACH_WAY} of them`,
      eachWayCount: (reader: number, market: number) =>
        `You were closer on ${formatEvents(reader)}, and the market on ${formatCount(market)}.`,
      beyondLuck: 'A gap too large to be luck',
      interval: (low: string, high: string) =>
        `With 95% confidence, the market’s score minus yours lies between ${low} and ${high}. Both ends must be on one side of zero.`,
      noInterval: 'There are too few separate events to measure it.',
    },
    caption: (count: number) => `Brier score on ${formatDossiers(count)}. Lower is better.`,
    briers: {
      reader: {
        label: 'You',
        title: 'Your Brier score',
        explanation: (score: string) => `Your readings score ${score}, weighted. ${BRIER}`,
      },
      market: {
        label: 'Market',
        title: 'The market’s Brier score',
        explanation: (score: string) =>
          `The market’s price at each of your readings scores ${score}, on the same dossiers and weights. ${BRIER}`,
      },
      always50: {
        label: 'Always 50',
        title: 'Always saying 50',
        explanation: (score: string) =>
          `A reading of 50 on every question scores ${score}, whatever happens. A higher score is worse than knowing nothing.`,
      },
    },
    closer: {
      reader: {
        label: 'You closer',
        title: 'You were closer',
        explanation: 'Your reading was nearer the result than the market’s price was. The widest gaps come first.',
      },
      market: {
        label: 'Market closer',
        title: 'The market was closer',
        explanation: 'The market’s price was nearer the result than your reading was. The widest gaps come first.',
      },
      level: {
        label: 'Level',
        title: 'Level with the market',
        explanation: 'Your reading was the same as the market’s price.',
      },
    },
    unpriced: {
      count: (count: number) => `${formatCount(count)} not compared`,
      title: 'Not compared',
      explanation:
        'When you made these readings the market had no price, or the one on this device was over an hour old. They count in every other figure.',
    },
  },

  calibration: {
    title: 'Calibration',
    aside: 'How often it happened, by reading',
    about: [
      'Of the things you read at 70, about 70 in 100 should happen. Each dot is a band of readings, and the dashed line is perfect. Above it, things happened more often than you said; below it, less often.',
      'The bar through a dot is its 95% Wilson interval: where it crosses the line, the gap could be luck. The grey bars count the dossiers in each band, each once, whatever its weight.',
      `There are five bands until you have ${SCORES_FOR_TEN_BINS} scored dossiers, and then ten.`,
    ],
    countAxis: 'Count',
    showTable: 'Show the figures',
    hideTable: 'Hide the figures',
    columns: ['Reading', 'Count', 'Happened', '95% range'],
    range: (from: number | string, to: number | string) => `${from}–${to}`,
    bin: (from: number, to: number) => `Readings ${from} to ${to}`,
    spokenPoint: (bin: string, rate: string, count: number) => `${bin}, ${rate} happened, ${formatDossiers(count)}`,
    explanation: (bin: { meanReading: number; yes: number; count: number; rate: string; low: string; high: string }) =>
      `You read these at ${bin.meanReading} on average, and ${formatCount(bin.yes)} of ${formatCount(bin.count)} happened: ${bin.rate}. With 95% confidence, the true rate lies between ${bin.low} and ${bin.high}.`,
  },

  confidence: {
    title: 'How sure you were',
    summary: (expected: string, actual: string) =>
      `On average you were ${expected} sure of a call, and ${actual} came right.`,
    tooFew: 'It is too early to read much into that.',
    withinLuck: 'Any gap could be luck.',
    smallGap: { above: 'You have been slightly overconfident.', below: 'You have been slightly too cautious.' },
    largeGap: { above: 'You have been overconfident.', below: 'You have been too cautious.' },
    explanation:
      'Readings of 80 and 20 are both calls that you are 80% sure of. If your readings are true chances, the share of calls that come right matches how sure you were. Both figures are weighted. The surest calls come first.',
  },

  secondThoughts: {
    title: 'Second thoughts',
    aside: (count: number) => `${plural(count, 'reading')} changed`,
    about: [
      'Brier scores on the dossiers where you changed your reading, before and after. Lower is better.',
      'Anyone does better nearer the close, so compare your change with the market’s between the same two moments. Only dossiers with a fresh price at both count, each at its first weight.',
    ],
    columns: ['Brier score', 'First', 'Final', 'Change'],
    titles: { reader: 'Your second thoughts', market: 'The market meanwhile' },
    explanations: {
      reader: (first: string, final: string) =>
        `You changed these readings before the close. The first ones score ${first} and the final ones ${final}. Lower is better.`,
      market: (first: string, final: string) =>
        `The market’s prices score ${first} at your first readings and ${final} at your final ones. Lower is better.`,
    },
  },

  bestCalls: {
    title: 'Best calls',
    about: ['Right calls, ranked by how much closer you were than the market: agreeing with a sure thing is no feat.'],
  },
  worstMisses: {
    title: 'Worst misses',
    about: ['Wrong calls, ranked by their error, each with the case against it that you wrote beforehand.'],
    counterpoint: 'Your counterpoint',
  },
};
