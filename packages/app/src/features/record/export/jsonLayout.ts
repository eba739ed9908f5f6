import type { RecordSnapshot } from './snapshot';
import type { TextLayout } from './textFile';

import { encodeDossier, EXPORT_FORMAT, EXPORT_VERSION } from '../exportFormat';

/** One JSON document, with a line for each dossier. */
export function createJsonLayout({ exportedAt, tags }: RecordSnapshot): TextLayout {
  const tagIds = new Set(tags.map(({ id }) => id));
  const envelope = JSON.stringify({ format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt, tags, dossiers: [] });
  const closingBrackets = ']}';
  return {
    header: `${envelope.slice(0, -closingBrackets.length)}\n`,
    formatDossier: (dossier) =>
      JSON.stringify(encodeDossier({ ...dossier, tagIds: dossier.tagIds.filter((id) => tagIds.has(id)) })),
    separator: ',\n',
    footer: `\n${closingBrackets}\n`,
  };
}
