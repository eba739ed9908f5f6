/** A record with the storage key that holds it. */
export interface Stored<Value> {
  key: string;
  value: Value;
}

export interface TableView<Value> {
  /** Rises with every change. */
  readonly edition: number;
  get(id: string): Value | undefined;
  all(): Value[];
}

/** One kind of stored record, in memory. */
export class Table<Row extends Stored<unknown>> implements TableView<Row['value']> {
  edition = 0;
  private readonly rows = new Map<string, Row>();

  row(id: string): Row | undefined {
    return this.rows.get(id);
  }

  get(id: string): Row['value'] | undefined {
    return this.rows.get(id)?.value;
  }

  all(): Row['value'][] {
    return Array.from(this.rows.values(), (row) => row.value);
  }

  set(id: string, row: Row) {
    this.rows.set(id, row);
    this.edition++;
  }

  delete(id: string) {
    if (this.rows.delete(id)) this.edition++;
  }
}
