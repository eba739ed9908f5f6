import type { Question } from '@foreword/domain/market';
import type { Listing, Outcome } from '../sources/source';
import type { EventSummary, Heading } from './events';
import type { Packed } from './packed';

import { unionBy, uniq } from 'es-toolkit';

import { compareOutcomes } from '@foreword/domain/market';
import { summarise, toQuestion } from './events';
import { biggestMove } from './lobby';
import { pack, unpack, unpackOne } from './packed';
import { WordIndex, wordsOf } from './wordIndex';

export interface StoredEvent extends EventSummary {
  biggestMove: number;
  /** What a search can find it by, with spaces between. */
  words: string;
  /** In ranked order, like `packed`. */
  questionIds: string[];
  packed: Packed<Outcome>;
}

export const headingText = ({ seriesTitle, title }: Heading) => `${seriesTitle} ${title}`;
export const outcomeTexts = ({ title, outcomeLabel, sideNames }: Outcome) => [title, outcomeLabel, sideNames?.no ?? ''];

function toStored(listing: Listing): StoredEvent {
  const ranked = listing.outcomes.toSorted(compareOutcomes);
  return {
    ...summarise(listing),
    biggestMove: Math.abs(biggestMove(ranked)?.priceChange24h ?? 0),
    words: wordsOf([headingText(listing), ...uniq(listing.outcomes.flatMap(outcomeTexts))].join(' '))
      .sort()
      .join(' '),
    questionIds: ranked.map(({ id }) => id),
    packed: pack(ranked),
  };
}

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
    this.put(toStored({ ...listing, outcomes: unionBy(listing.outcomes, kept, ({ id }) => id) }));
  }

  put(event: StoredEvent) {
    const slot = this.slotOfEvent.get(event.id) ?? this.freeSlots.pop() ?? this.slots.length;
    const held = this.slots[slot];
    if (held?.words !== event.words) {
      if (held) this.words.remove(slot, held.words.split(' '));
      this.words.add(slot, event.words.split(' '));
    }
    this.slots[slot] = event;
    this.slotOfEvent.set(event.id, slot);
    for (const id of event.questionIds) this.slotOfQuestion.set(id, slot);
  }

  removeQuestion(id: string) {
    const event = this.eventOfQuestion(id);
    if (!event) return;
    this.slotOfQuestion.delete(id);
    const outcomes = unpack(event.packed).filter((outcome) => outcome.id !== id);
    if (outcomes.length > 0) this.put(toStored({ ...event, outcomes }));
    else this.removeEvent(event);
  }

  removeEvent({ id, words, questionIds }: StoredEvent) {
    const slot = this.slotOf(id);
    this.words.remove(slot, words.split(' '));
    for (const questionId of questionIds) this.slotOfQuestion.delete(questionId);
    this.slotOfEvent.delete(id);
    this.slots[slot] = undefined;
    this.freeSlots.push(slot);
  }
}
