/** Ids of fixture questions, named for what each one shows. All are open unless their name says otherwise. */
export const QUESTIONS = {
  /** "Fed decision in March?", Cut 25 bps: price 62, change −3, volume 18,400; best bids 61 and 37. */
  fedCut: 'kalshi:FED-MAR-CUT25BPS',
  /** The same event, No change: price 31. */
  fedHold: 'kalshi:FED-MAR-NOCHANGE',
  /** The only outcome of its event. Closes tomorrow; price 58. */
  payrolls: 'kalshi:PAYROLLS-NEXT',
  shutdown: 'kalshi:SHUTDOWN-NEXT',
  /** "Snow in Central Park this weekend?", Over 2 inches: price 71, change +28. */
  biggestMove: 'kalshi:SNOWNY-WEEKEND-OVER2INCHES',
  /** A Yes-or-No question on Polymarket: price 41. */
  tradeDeal: 'polymarket:702001',
  /** "Boston vs. Denver", where Yes is Boston. */
  teams: 'polymarket:708001',
  overUnder: 'polymarket:708002',
  unpriced: 'kalshi:FED-JUN-RAISEMORETHAN25BPS',
  noCloseTime: 'polymarket:706401',
  longTitle: 'polymarket:701301',
  /** 48 million traded today. */
  hugeVolume: 'polymarket:704101',
  /** Levels in the tens of millions on both sides. */
  hugeBook: 'kalshi:FOOTBALL-CHAMPION-DETROIT',
  /** Priced, with an empty book and no trades today. */
  emptyBook: 'kalshi:HOUSING-NEXT',
  /** "The Glass Orchard passes $100 million by…?", First week. Its event is still open. */
  closed: 'kalshi:GROSS-ORCHARD-FIRSTWEEK',
  settledYes: 'kalshi:SERVICES-P1',
  /** "Speaker chosen on the first ballot?" */
  settledNo: 'kalshi:SPEAKER-BALLOT',
  /** "Brisbane quarter-final completed?" */
  settledVoid: 'kalshi:TENNIS-BRISBANE',
  /** Settled No ten months ago, so only the source's archive has it. */
  archived: 'kalshi:PAYROLLS-P5',
} as const;

export const EVENTS = {
  /** "Fed decision in March?": five outcomes at 62, 31, 5, 2 and 1, which the source lists out of order. */
  fedMarch: 'kalshi:FED-MAR',
  /** "Fed decision in June?", whose last outcome has no price. */
  fedJune: 'kalshi:FED-JUN',
  /** "Winner of the Coastal Open?": 52 priced outcomes, 124 unpriced and 24 settled. */
  twoHundredOutcomes: 'kalshi:GOLF-COASTAL',
  /** "Boston vs. Denver": three outcomes with named sides. */
  game: 'polymarket:7080',
} as const;

export const SERIES = {
  /** "Fed meetings": three open events, and settled ones. */
  fed: 'kalshi:FED',
} as const;
