import type { Category } from '@foreword/domain/market';

/** A kind of series. `{subject}` is drawn once for a series, and `{day}` is each event's own. */
export interface Topic {
  category: Category;
  subject: string;
  series: string;
  event: string;
  /** With `{level}` the outcomes are thresholds, of which many can be met. Without it, only one outcome can win. */
  outcome: string;
}

const topic = (
  category: Category,
  share: number,
  [subject, series, event, outcome]: [string, string, string, string],
) => Array<Topic>(share).fill({ category, subject, series, event, outcome });

/** Each topic appears once for every share that it has of the catalogue. */
export const TOPICS = [
  topic('Politics', 4, [
    '{office} of {name}',
    'Election of the {subject}',
    'Who leads for {subject} on {day}?',
    '{person}',
  ]),
  topic('Politics', 2, ['{name} {policy} bill', '{subject}', 'Votes for the {subject} by {day}?', 'At least {level}']),
  topic('World', 2, [
    '{name} {policy} treaty',
    '{subject}',
    'Who hosts talks on the {subject} before {day}?',
    '{name}',
  ]),
  topic('Economics', 3, ['{name} {statistic}', '{subject}', 'Index of {subject} on {day}?', 'Above {level}']),
  topic('Finance', 3, ['{name} {trade}', '{subject} shares', '{subject} closing price on {day}?', '${level} or above']),
  topic('Finance', 1, ['{name} {trade}', '{subject} leadership', 'Who runs {subject} on {day}?', '{person}']),
  topic('Crypto', 2, ['{name}coin', '{subject} price', 'How high will {subject} go by {day}?', 'Above ${level}']),
  topic('Climate', 2, ['{weather} in {name}', '{subject}', '{subject} on {day}?', '{level} or more']),
  topic('Science and tech', 1, [
    '{invention} in {name}',
    'First {subject}',
    'Who shows a {subject} by {day}?',
    '{name} {trade}',
  ]),
  topic('Health', 1, [
    '{illness} in {name}',
    'Cases of {subject}',
    'Cases of {subject} in the week to {day}?',
    'Over {level}',
  ]),
  topic('Culture', 3, [
    '{name} Awards',
    '{subject}',
    'Best {prize} at the {subject} on {day}?',
    'The {adjective} {noun} of {name}',
  ]),
  topic('Sport', 5, ['{name} {sport}', '{subject} league', 'Top of the {subject} league on {day}?', '{name} {mascot}']),
  topic('Sport', 3, [
    '{name} {mascot}',
    '{subject} games',
    '{subject} vs {name} {mascot} on {day}: total points',
    'Over {level}',
  ]),
  topic('Sport', 2, ['{name} {sport} open', '{subject}', 'Winner of the {subject} ending {day}?', '{person}']),
  topic('Other', 1, [
    '{name} {transport}',
    '{subject} traffic',
    '{subject} passengers on {day}?',
    'More than {level},000',
  ]),
].flat();

export const QUARTER_HOURLY: Topic = {
  category: 'Crypto',
  subject: '{name}coin',
  series: '{subject} every 15 minutes',
  event: '{subject} price at {time} on {day}?',
  outcome: 'Above ${level}',
};
