import type { Evidence } from '@foreword/domain/reckoning';

import { WORST_BRIER } from '@foreword/domain/reckoning';
import { strings } from '../../../strings';
import { formatSignedBrier } from '../wording';

const { verdicts, conditions: words } = strings.reckoning.market;

/** One sentence. Without a finding it names the first unmet condition, and never the side that is in front. */
export function describeVerdict({ finding, events, conditions }: Evidence): string {
  if (events === 0) return verdicts.unpriced;
  if (!conditions.enoughEvents) return verdicts.fewEvents(events);
  if (!conditions.enoughEachWay) return verdicts.oneSided;
  if (!conditions.clearOfZero) return verdicts.withinLuck;
  return finding === 'above' ? verdicts.ahead : verdicts.behind;
}

/** A t-interval on very few events can exceed the range that a difference of Brier scores can take. */
function describeInterval({ interval }: Evidence): string {
  if (!interval || interval.low < -WORST_BRIER || interval.high > WORST_BRIER) return words.noInterval;
  return words.interval(formatSignedBrier(interval.low / WORST_BRIER), formatSignedBrier(interval.high / WORST_BRIER));
}

export function listConditions(lead: Evidence) {
  const { conditions, events, eventsAbove, eventsBelow } = lead;
  return [
    { isMet: conditions.enoughEvents, title: words.events, detail: words.eventCount(events) },
    { isMet: conditions.enoughEachWay, title: words.eachWay, detail: words.eachWayCount(eventsAbove, eventsBelow) },
    { isMet: conditions.clearOfZero, title: words.beyondLuck, detail: describeInterval(lead) },
  ];
}
