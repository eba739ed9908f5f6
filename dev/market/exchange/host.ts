import type { SourceName } from '@foreword/domain/market';
import type { Floor } from '../floor/floor';
import type { Body } from '../floor/model';

export type Route = (request: { query: unknown; params: { key: string } }) => Body;

/** One of the sources' web services. */
export interface Host {
  source: SourceName;
  /** The server's setting for this host's address. */
  setting: string;
  prefix: string;
  routes: (floor: Floor) => Record<string, Route>;
  /** The status for a query that it cannot read. */
  badQuery: number;
  error: (status: number, message: string) => Body;
}
