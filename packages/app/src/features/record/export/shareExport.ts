import type { RecordServices, StartStage } from '../task/stages';

import { toCalendarDate } from '@foreword/domain/time';
import { withScratchFiles } from '../../../dossiers/storage/scratch';
import { createCsvLayout } from './csvLayout';
import { createJsonLayout } from './jsonLayout';
import { takeSnapshot } from './snapshot';
import { writeTextFile } from './textFile';

const EXPORT_TYPES = {
  json: { mimeType: 'application/json', createLayout: createJsonLayout },
  csv: { mimeType: 'text/csv', createLayout: createCsvLayout },
};
export type ExportType = keyof typeof EXPORT_TYPES;

/** Writes every dossier to a temporary file and opens the share sheet on it. */
export async function shareExport(services: RecordServices, type: ExportType, startStage: StartStage) {
  const { files, shareSheet, clock } = services;
  const { mimeType, createLayout } = EXPORT_TYPES[type];
  const snapshot = await takeSnapshot(services);

  await withScratchFiles(files, async (reserveFile) => {
    const outputFile = reserveFile(`foreword-dossiers-${toCalendarDate(clock.now())}.${type}`);
    await writeTextFile(files, outputFile, snapshot.dossiers, createLayout(snapshot), startStage('writing'));
    startStage('saving');
    await shareSheet.share(outputFile, mimeType);
  });
}
