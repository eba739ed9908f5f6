import type { Citation, Dossier, Revision } from '@foreword/domain/dossier';
import type { Instant } from '@foreword/domain/time';
import type { RecordSnapshot } from './snapshot';
import type { TextLayout } from './textFile';

import Papa from 'papaparse';

import { errorPoints, standingRevision, stateOf, verdictOf, WEIGHT_FACTORS } from '@foreword/domain/dossier';

/** Without it Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Excel spills a cell of more than 32,767 characters into the next row. */
const MAX_CELL_LENGTH = 32_000;
/** Papa Parse's default pattern misses multi-line text, leading whitespace and full-width signs. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

type Cell = string | number | undefined;

interface RowSource {
  dossier: Dossier;
  /** The revision that is scored, or the latest one if none is. */
  revision: Revision;
  tagNames: string[];
}

/** Spreadsheets parse `2027-01-07 12:00:00` as a date, but leave ISO 8601's `T` and `Z` form as text. */
const formatTimestamp = (instant?: Instant | null) => instant?.slice(0, 19).replace('T', ' ');

const formatCitation = ({ title, url, note }: Citation) => [title, url, note].filter(Boolean).join(' | ');

function computeError(dossier: Dossier) {
  const verdict = verdictOf(dossier);
  return verdict.kind === 'scored' ? errorPoints(verdict.revision.reading, verdict.result) / 100 : undefined;
}

const COLUMNS: Record<string, (source: RowSource) => Cell> = {
  questionTitleSnapshot: ({ dossier }) => dossier.question.title,
  outcomeLabel: ({ dossier }) => dossier.question.outcomeLabel,
  category: ({ dossier }) => dossier.question.category,
  reading: ({ revision }) => revision.reading,
  firstReading: ({ dossier }) => dossier.revisions[0].reading,
  marketPriceAtSave: ({ revision }) => revision.market?.price,
  conviction: ({ revision }) => revision.conviction,
  weight: ({ revision }) => revision.weight,
  weightFactor: ({ revision }) => WEIGHT_FACTORS[revision.weight],
  state: ({ dossier }) => stateOf(dossier),
  result: ({ dossier }) => dossier.settlement?.result,
  error: ({ dossier }) => computeError(dossier),
  horizon: ({ dossier }) => dossier.horizon,
  createdAtUtc: ({ dossier }) => formatTimestamp(dossier.createdAt),
  updatedAtUtc: ({ dossier }) => formatTimestamp(dossier.updatedAt),
  settledAtUtc: ({ dossier }) => formatTimestamp(dossier.settlement?.settledAt),
  tags: ({ tagNames }) => tagNames.join(', '),
  thesis: ({ dossier }) => dossier.thesis,
  counterpoint: ({ revision }) => revision.counterpoint,
  citations: ({ dossier }) => dossier.citations.map(formatCitation).join('\n'),
  clippingCount: ({ dossier }) => dossier.clippings.length,
  source: ({ dossier }) => dossier.question.source,
  questionId: ({ dossier }) => dossier.question.id,
  id: ({ dossier }) => dossier.id,
};

const truncateCell = (cell: Cell) =>
  typeof cell === 'string' && cell.length > MAX_CELL_LENGTH ? `${cell.slice(0, MAX_CELL_LENGTH)}…` : cell;

const formatRow = (cells: Cell[]) => Papa.unparse([cells.map(truncateCell)], { escapeFormulae: FORMULA_PATTERN });

export function createCsvLayout({ tags }: RecordSnapshot): TextLayout {
  const tagNamesById = new Map(tags.map(({ id, name }) => [id, name]));
  const cellGetters = Object.values(COLUMNS);
  return {
    header: BYTE_ORDER_MARK + formatRow(Object.keys(COLUMNS)) + LINE_END,
    formatDossier(dossier) {
      const tagNames = dossier.tagIds.flatMap((id) => tagNamesById.get(id) ?? []);
      const source = { dossier, revision: standingRevision(dossier), tagNames };
      return formatRow(cellGetters.map((getCell) => getCell(source)));
    },
    separator: LINE_END,
    footer: LINE_END,
  };
}
