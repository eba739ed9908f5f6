export const charts = {
  range: 'Period in days',
  rangeOption: (days: string) => `${days}D`,
  readingPrefix: 'You',
  pricesUntil: (when: string) => `Prices to ${when}`,

  noPrices: 'No price history for this period',
  onePrice: 'Only one price in this period',
  unchanged: 'Unchanged in this period',
  unavailable: {
    offline: 'Connect to load the price history.',
    failed: 'The price history could not be loaded.',
    notFound: 'The source no longer has this price history.',
  },

  summary: {
    period: (from: string, to: string) => `Price chart, ${from} to ${to}.`,
    noPrices: 'There is no price history for this period.',
    constantPrice: (price: number) => `The Yes price stayed at ${price}.`,
    prices: ({ first, last, low, high }: Record<'first' | 'last' | 'low' | 'high', number>) =>
      `The Yes price went from ${first} to ${last}, with a low of ${low} and a high of ${high}.`,
    constantReading: (reading: number) => `Your reading was ${reading}.`,
    readings: (first: number, last: number) => `Your reading went from ${first} to ${last}.`,
  },
};
