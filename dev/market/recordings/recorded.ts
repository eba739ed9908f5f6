import type { Stock } from '../floor/floor';

import { BadRecordings, readRecordings } from './files';
import { kalshiEvents } from './kalshi';
import { polymarketEvents } from './polymarket';

/**
 * The responses saved under a folder, each known by its shape. They are served with their own fields and text,
 * their times moved up to now and their missing parents supplied. A book, tape or history that none holds is made up.
 */
export function recorded(folder: string): Stock {
  return (now) => {
    const recordings = readRecordings(folder);
    const events = [...kalshiEvents(recordings, now), ...polymarketEvents(recordings, now)];
    if (events.some(({ markets }) => markets.length > 0)) return events;
    throw new BadRecordings(
      `No questions were found in ${folder}. Name a folder of Kalshi or Polymarket responses saved as .json.`,
    );
  };
}
