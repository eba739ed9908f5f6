import { plural } from '../format/numbers';

export const tape = {
  title: 'Tape',
  columns: { time: 'Time', side: 'Side', price: 'Price', count: 'Count' },
  trade: ({ time, side, price, count }: { time: string; side: string; price: number; count: string }) =>
    `${time}, ${side} at ${price}, count ${count}`,

  empty: {
    today: 'Nothing has crossed today.',
    earlierDay: 'Nothing had crossed by the last update.',
    unfiltered: 'Trades since midnight appear here, newest first.',
    filtered: (side: string) => `That is on the ${side} side only. Choose All to see both.`,
  },
  end: (tradeCount: number) => `${plural(tradeCount, 'trade')} since midnight`,
  noRecentMatches: 'The latest trades are all on the other side. There may be some on this side earlier in the day.',
  noFurtherMatches: 'A long run of trades on the other side comes next. There may be more earlier in the day.',
  keepLooking: 'Keep looking',
};
