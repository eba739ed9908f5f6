import type { FileProblem } from '../errors';

import { DiskFull } from '../../../ports/storage';
import { strings } from '../../../strings';
import { RecordFileError, RestoreInterruptedError } from '../errors';

const { problems, restore } = strings.record;

function describeProblem(problem: FileProblem): string {
  if ('detail' in problem) return problems[problem.reason](problem.path, problem.detail);
  if ('path' in problem) return problems[problem.reason](problem.path);
  if ('limit' in problem) return problems[problem.reason](problem.actual, problem.limit);
  return problems[problem.reason];
}

/** Explains `error` to the reader, under `failureTitle` unless that would wrongly say that nothing changed. */
export function describeTaskFailure(error: unknown, failureTitle: string): { title: string; body: string } {
  if (error instanceof RestoreInterruptedError) {
    const { title, diskFull, other } = restore.interrupted;
    return { title, body: error.cause instanceof DiskFull ? diskFull : other };
  }
  if (error instanceof RecordFileError) return { title: failureTitle, body: describeProblem(error.problem) };
  return { title: failureTitle, body: error instanceof DiskFull ? problems.diskFull : problems.other };
}
