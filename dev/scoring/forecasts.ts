import type { Dossier } from '@foreword/domain/dossier';

import Papa from 'papaparse';
import { z } from 'zod';

import { CONVICTIONS, WEIGHTS } from '@foreword/domain/dossier';
import { pointsSchema } from '@foreword/domain/market';
import { calendarDateSchema } from '@foreword/domain/time';
import { buildSettledDossier } from './builders';

export class BadForecasts extends Error {}

const points = z
  .string()
  .regex(/^\d+([.,]0{1,2})?\s*%?$/)
  .transform((text) => parseInt(text))
  .pipe(pointsSchema);

const rowSchema = z.object({
  date: z
    .string()
    .overwrite((text) => text.replace(/[T ]00:00(:00(\.0+)?)?Z?$/, ''))
    .pipe(calendarDateSchema),
  title: z.string().default(''),
  reading: points,
  market: z.preprocess((text) => text || null, points.nullable()),
  result: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['yes', 'no', 'void'])),
});
type Row = z.infer<typeof rowSchema>;

const REQUIRED = ['date', 'reading', 'result'];
const EXPECTED: Record<string, string> = {
  date: 'a date written like 2024-07-27',
  reading: 'a whole number from 0 to 100',
  market: 'a whole number from 0 to 100, or nothing',
  result: 'yes, no or void',
};

const namesOf = (cells: string[]) => cells.map((cell) => cell.toLowerCase());
const isHeader = (cells: string[]) => REQUIRED.every((name) => namesOf(cells).includes(name));

function readRows(csv: string): Row[] {
  const { data, errors } = Papa.parse<string[]>(csv, { skipEmptyLines: 'greedy', transform: (cell) => cell.trim() });
  const badQuotes = errors.find(({ type }) => type === 'Quotes');
  if (badQuotes) throw new BadForecasts(`Row ${badQuotes.row}: ${badQuotes.message}.`);
  const header = data.find(isHeader);
  if (!header) throw new BadForecasts(`No row names the columns ${REQUIRED.join(', ')}. Is this a CSV file in UTF-8?`);

  return data.slice(data.indexOf(header) + 1).map((cells, index) => {
    const fields = Object.fromEntries(namesOf(header).map((name, column) => [name, cells[column] ?? '']));
    const row = rowSchema.safeParse(fields);
    if (row.success) return row.data;
    const name = String(row.error.issues[0]?.path[0]);
    throw new BadForecasts(`Row ${index + 1}: ${name} is "${fields[name]}", and must be ${EXPECTED[name]}.`);
  });
}

/** A settled dossier for each row, on an event of its own. Weight and conviction go round in turn. */
export const dossiersFromCsv = (csv: string): Dossier[] =>
  readRows(csv).map(({ date, title, reading, market, result }, index) =>
    buildSettledDossier(reading, result, {
      question: { title },
      price: market,
      settledAt: Date.parse(date),
      weight: WEIGHTS[index % WEIGHTS.length],
      conviction: CONVICTIONS[index % CONVICTIONS.length],
    }),
  );
