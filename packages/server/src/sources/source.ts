import type { Category, Depth, Page, PricePoint, Question, Series, SourceName, Trade } from '@foreword/domain/market';
import type { Instant } from '@foreword/domain/time';

/** A question without the fields that it shares with its event. */
export type Outcome = Omit<Question, 'eventId' | 'seriesId' | 'source' | 'category' | 'seriesTitle' | 'eventTitle'> & {
  /** Contracts traded in its whole life. */
  totalVolume: number;
};

/** A question that is known to exist. Asked for the book or trades of any other, sources answer with none. */
export type ConfirmedQuestion = Pick<Question, 'id' | 'status' | 'yesPrice' | 'settledAt' | 'fetchedAt'>;

export type SeriesListing = Pick<Series, 'id' | 'title' | 'category' | 'fetchedAt'>;

/** An event as a source lists it, with its series and the outcomes that came with it. */
export interface Listing {
  id: string;
  title: string;
  seriesId: string;
  seriesTitle: string;
  category: Category;
  /** At most one outcome can resolve Yes. */
  exclusive: boolean;
  outcomes: Outcome[];
}

/**
 * Readers go ahead of background work. A reader's id that the catalogue doesn't hold is `unconfirmed`:
 * it may be made up, so it gets a share of its own and cannot crowd out either.
 */
export type Urgency = 'reader' | 'unconfirmed' | 'background';

export interface Span {
  from: number;
  to: number;
}

export interface SourceHealth {
  state: 'unasked' | 'up' | 'down';
  lastAnswerAt: Instant | null;
  recordsRead: number;
  /** Readable records that are not for readers, such as placeholders, counted by cause. */
  recordsHidden: Record<string, number>;
  /** Unreadable records, counted by cause. A cause never holds an id. */
  recordsSkipped: Record<string, number>;
}

/** The source could not be asked, or its answer could not be read. Never means "there is no such thing". */
export class SourceUnavailable extends Error {
  constructor(
    message: string,
    readonly retryAfterSeconds = 60,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The source refused a cursor that a reader sent. */
export class CursorRefused extends Error {}

/**
 * One exchange, in our own records. Ids in and out are ours (`kalshi:<ticker>`).
 * Every call goes through the source's paced client and rejects with SourceUnavailable when it fails.
 */
export interface Source {
  readonly name: SourceName;
  /** Whether concurrent `depth` calls share one request. */
  readonly batchesDepth: boolean;

  /** The series that the source lists in their own right, with or without open events. */
  series: () => Promise<SeriesListing[]>;
  /** Every open event, whole, a page at a time. Ends without throwing only when the list was complete. */
  crawlOpen: () => AsyncIterable<Listing[]>;
  /** Questions settled from `since` on, under their events. The listings hold only those questions. */
  crawlSettled: (since: number) => AsyncIterable<Listing[]>;

  /** A series' latest settled events, newest first: one page at most. */
  settledEvents: (seriesId: string) => Promise<Listing[]>;
  /** An event with all its outcomes, archived ones too. Null only on the source's own word. */
  event: (eventId: string) => Promise<Listing | null>;
  /** Questions by id, archive included. Never rejects: an id in neither list could not be asked about or read. */
  questions: (ids: string[], urgency: Urgency) => Promise<{ found: Listing[]; missing: string[] }>;

  depth: (question: ConfirmedQuestion) => Promise<Depth>;
  /** One source page of both sides, newest first, none older than `since`. */
  trades: (question: ConfirmedQuestion, page: { since: number; cursor?: string }) => Promise<Page<Trade>>;
  /** Oldest first, at a step that suits the span, led by the price that stood at `from` where there was one. */
  history: (question: ConfirmedQuestion, span: Span) => Promise<Page<PricePoint>>;

  health: () => SourceHealth;
  /** Forgets what the adapter remembers and ends any back-off, so that the next call asks the source. */
  reset: () => void;
  /** Abandons queued and running requests. */
  close: () => Promise<void>;
}

export type SourceCatalogue = Pick<Source, 'crawlOpen' | 'crawlSettled' | 'settledEvents' | 'event' | 'questions'>;
