import type { MarketEvent, Question } from '@foreword/domain/market';
import type { Listing, Outcome } from '../sources/source';
import type { EventSummary } from './events';
import type { EventWords } from './eventWords';
import type { Packed } from './packed';

import { difference, range, unionBy } from 'es-toolkit';

import { rankOutcomes, summarise, toEvent, TOP_OUTCOMES, toQuestion } from './events';
import { buildEventWords, listWords } from './eventWords';
import { biggestMove } from './lobby';
import { pack, unpack, unpackOne } from './packed';
import { WordIndex } from './wordIndex';

export interface StoredEvent extends EventSummary {
  biggestMove: number;
  words: EventWords;
  /** In ranked order, like `packed`. */
  questionIds: string[];
  packed: Packed<Outcome>;
}

function toStored(listing: Listing, previous: StoredEvent | undefined): StoredEvent {
  const ranked = rankOutcomes(listing);
  // `slotOfQuestion` retains the id strings of `previous`, so reusing them avoids a second copy of each on the heap.
  const previousIds = new Map(previous?.questionIds.map((id) => [id, id]));
  return {
    biggestMove: Math.abs(biggestMove(ranked)?.priceChange24h ?? 0),
    words: buildEventWords(listing, ranked),
    questionIds: ranked.map(({ id }) => previousIds.get(id) ?? id),
    packed: pack(ranked),
    // Last, because a spread that comes first makes V8 give every record a hidden class of its own.
    ...summarise(listing),
  };
}

/** The event as the API serves it, with the first few of `outcomeIndexes` as its top outcomes. */
export const unpackEvent = (event: StoredEvent, outcomeIndexes = range(event.outcomeCount)): MarketEvent =>
  toEvent(event, unpack(event.packed, outcomeIndexes.slice(0, TOP_OUTCOMES)));

/** Every event that is open or awaits a result. Each keeps one numbered slot, by which indexes and rankings know it. */
export class Catalogue {
  readonly words = new WordIndex();
  private readonly slots: (StoredEvent | undefined)[] = [];
  private readonly freeSlots: number[] = [];
  private readonly slotOfEvent = new Map<string, number>();
  private readonly slotOfQuestion = new Map<string, number>();

  get questionCount() {
    return this.slotOfQuestion.size;
  }

  events(): StoredEvent[] {
    return this.slots.filter((event) => event !== undefined);
  }

  slotOf(eventId: string): number {
    return this.slotOfEvent.get(eventId) ?? -1;
  }

  at(slot: number): StoredEvent | undefined {
    return this.slots[slot];
  }

  event(id: string): StoredEvent | undefined {
    return this.at(this.slotOf(id));
  }

  eventOfQuestion(id: string): StoredEvent | undefined {
    return this.at(this.slotOfQuestion.get(id) ?? -1);
  }

  question(id: string): Question | undefined {
    const event = this.eventOfQuestion(id);
    return event && toQuestion(event, unpackOne(event.packed, event.questionIds.indexOf(id)));
  }

  /** Adds or replaces the listing's questions. Those that it leaves out stay as they were. */
  merge(listing: Listing) {
    const ids = new Set(listing.outcomes.map(({ id }) => id));
    if (ids.size === 0) return;
    for (const id of ids) if (this.eventOfQuestion(id)?.id !== listing.id) this.removeQuestion(id);

    const held = this.event(listing.id);
    const kept = held?.questionIds.some((id) => !ids.has(id)) ? unpack(held.packed) : [];
    this.put(toStored({ ...listing, outcomes: unionBy(listing.outcomes, kept, ({ id }) => id) }, held));
  }

  put(event: StoredEvent) {
    const slot = this.slotOfEvent.get(event.id) ?? this.freeSlots.pop() ?? this.slots.length;
    const [oldWords, newWords] = [listWords(this.slots[slot]?.words ?? ''), listWords(event.words)];
    this.words.remove(slot, difference(oldWords, newWords));
    this.words.add(slot, difference(newWords, oldWords));
    this.slots[slot] = event;
    this.slotOfEvent.set(event.id, slot);
    for (const id of event.questionIds) this.slotOfQuestion.set(id, slot);
  }

  removeQuestion(id: string) {
    const event = this.eventOfQuestion(id);
    if (!event) return;
    this.slotOfQuestion.delete(id);
    const outcomes = unpack(event.packed).filter((outcome) => outcome.id !== id);
    if (outcomes.length > 0) this.put(toStored({ ...event, outcomes }, event));
    else this.removeEvent(event);
  }

  removeEvent({ id, words, questionIds }: StoredEvent) {
    const slot = this.slotOf(id);
    this.words.remove(slot, listWords(words));
    for (const questionId of questionIds) this.slotOfQuestion.delete(questionId);
    this.slotOfEvent.delete(id);
    this.slots[slot] = undefined;
    this.freeSlots.push(slot);
  }
}
