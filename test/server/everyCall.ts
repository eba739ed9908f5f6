import { EVENTS, QUESTIONS, SERIES } from '../../dev/market/samples';

/** One good input for each call of the API, on the stand-in's fixtures. */
export const EVERY_CALL = Object.entries({
  lobby: {},
  categories: {},
  series: { category: 'Economics' },
  events: { seriesId: SERIES.fed },
  outcomes: { eventId: EVENTS.game },
  lookup: { ids: [QUESTIONS.fedCut, QUESTIONS.tradeDeal, QUESTIONS.settledNo, QUESTIONS.archived].join() },
  question: { id: QUESTIONS.fedCut },
  depth: { id: QUESTIONS.fedCut },
  trades: { id: QUESTIONS.tradeDeal, since: '2027-01-13T00:00:00Z' },
  history: { id: QUESTIONS.fedCut, days: '7' },
  search: { q: 'win' },
  vault: {},
});
