import { formatCompact, formatCount, plural } from '../format/numbers';

export const event = {
  title: 'Event',
  outcomes: (count: number) => plural(count, 'outcome'),
  priceColumns: '24h · Yes',
  resultColumn: 'Result',
  traded: (volume: number) => `${formatCompact(volume)} traded`,
  settledOn: (day: string) => `Settled ${day}`,
  alreadySettled: (count: number) => `${formatCount(count)} already settled`,
  wholeSeries: 'All events in this series',
  empty: { title: 'No outcomes yet', body: 'Its source has not listed any. Look again later.' },
};
