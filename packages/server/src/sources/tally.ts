import type { SourceHealth } from './source';

import { z } from 'zod';

import { mapInSlices } from './slices';
import { SourceUnavailable } from './source';

/** One sort of source record: how to read it, and why a readable one may still not be for readers. */
export interface RecordKind<Item> {
  name: string;
  schema: z.ZodType<Item>;
  whyHidden?: (record: Item) => string | undefined;
}

export const recordKind = <Item>(
  name: string,
  schema: z.ZodType<Item>,
  whyHidden?: RecordKind<Item>['whyHidden'],
): RecordKind<Item> => ({ name, schema: z.compile(schema), whyHidden });

const fieldAtFault = ({ issues }: z.ZodError) => issues[0]?.path.find((step) => typeof step === 'string') ?? 'shape';

function count(causes: Record<string, number>, cause: string): void {
  causes[cause] = (causes[cause] ?? 0) + 1;
}

/** Reads records one by one, and keeps count of what became of them. */
export class Tally {
  private recordsRead = 0;
  private readonly recordsHidden: Record<string, number> = {};
  private readonly recordsSkipped: Record<string, number> = {};

  async read<Item>({ name, schema, whyHidden }: RecordKind<Item>, rows: unknown[]) {
    const records: Item[] = [];
    const hidden: Item[] = [];
    for (const reading of await mapInSlices(rows, (row) => schema.safeParse(row))) {
      if (!reading.success) {
        this.skip(`${name}: unreadable ${fieldAtFault(reading.error)}`);
        continue;
      }
      const reason = whyHidden?.(reading.data);
      if (reason) count(this.recordsHidden, `${name}: ${reason}`);
      (reason ? hidden : records).push(reading.data);
    }
    this.recordsRead += records.length;
    return { records, hidden, skipped: rows.length - records.length - hidden.length };
  }

  /** For a list that readers are shown, which must not pass for empty when none of it could be read. */
  async readSome<Item>(kind: RecordKind<Item>, rows: unknown[]): Promise<Item[]> {
    const { records, skipped } = await this.read(kind, rows);
    if (records.length === 0 && skipped > 0) throw new SourceUnavailable(`No ${kind.name} was readable.`);
    return records;
  }

  skip(cause: string): void {
    count(this.recordsSkipped, cause);
  }

  totals(): Pick<SourceHealth, 'recordsRead' | 'recordsHidden' | 'recordsSkipped'> {
    const { recordsRead, recordsHidden, recordsSkipped } = this;
    return structuredClone({ recordsRead, recordsHidden, recordsSkipped });
  }
}
