export type FileProblem =
  | { reason: 'empty' | 'foreign' | 'csv' | 'notUtf8' | 'damagedJson' | 'newerVersion' | 'dossierTooLarge' }
  | { reason: 'damagedZip' | 'foreignZip' | 'multipleBackups' }
  | { reason: 'invalidValue'; path: string; detail: string }
  | { reason: 'duplicateValue'; path: string }
  | { reason: 'tooLarge' | 'tooManyDossiers' | 'insufficientSpace'; actual: number; limit: number };

/** A file cannot be read or written. Thrown before anything in the store changes. */
export class RecordFileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(`Record file rejected: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

/** Storage failed during a restore, so only some of the file's dossiers may have been stored. */
export class RestoreInterruptedError extends Error {}
