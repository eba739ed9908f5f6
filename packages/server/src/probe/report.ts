import type { Finding } from './probe';

import { isSound } from './probe';

const causes = (fate: string, counts: Record<string, number>) =>
  Object.entries(counts).map(([cause, count]) => `${count} ${fate} (${cause})`);

/** One line for the call, then one for each thing worth knowing about it. */
export function describeFinding(finding: Finding): string {
  const { call, read, hidden, skipped, failure } = finding;
  const summary = `  ${isSound(finding) ? 'ok  ' : 'FAIL'}  ${call.padEnd(36)}${String(read).padStart(7)} read`;
  const details = [...causes('hidden', hidden), ...causes('skipped', skipped), ...(failure ? [failure] : [])];
  return [summary, ...details].join('\n          ');
}
