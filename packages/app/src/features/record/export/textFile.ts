import type { Dossier } from '@foreword/domain/dossier';
import type { FileRef, Files, OnProgress } from '../../../ports/files';

import { chunk } from 'es-toolkit';

const DOSSIERS_PER_WRITE = 100;

export interface TextLayout {
  header: string;
  formatDossier: (dossier: Dossier) => string;
  separator: string;
  footer: string;
}

/** Appends one batch at a time, so the whole text is never in memory and the screen can draw between writes. */
export async function writeTextFile(
  files: Files,
  outputFile: FileRef,
  dossiers: Dossier[],
  { header, formatDossier, separator, footer }: TextLayout,
  onProgress: OnProgress,
) {
  // A file left by an earlier, failed cleanup would otherwise be appended to.
  await files.remove(outputFile);
  await files.appendText(outputFile, header);
  const batches = chunk(dossiers, DOSSIERS_PER_WRITE);
  for (const [index, batch] of batches.entries()) {
    await files.appendText(outputFile, (index > 0 ? separator : '') + batch.map(formatDossier).join(separator));
    onProgress((index + 1) / batches.length);
  }
  await files.appendText(outputFile, footer);
}
