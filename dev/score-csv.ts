import { readFileSync, statSync } from 'node:fs';

import { BadForecasts, dossiersFromCsv } from './scoring/forecasts';
import { reportOn } from './scoring/report';

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

const [file, ...extra] = process.argv.slice(2);
if (!file || file.startsWith('-') || extra.length > 0) {
  stop('Usage: npx tsx dev/score-csv.ts FILE\nFILE has the columns date, reading and result, and may have market.');
}
if (!statSync(file, { throwIfNoEntry: false })?.isFile()) stop(`There is no file at ${file}.`);

try {
  console.log(JSON.stringify(reportOn(dossiersFromCsv(readFileSync(file, 'utf8'))), null, 2));
} catch (error) {
  if (error instanceof BadForecasts) stop(`${file}: ${error.message}`);
  throw error;
}
