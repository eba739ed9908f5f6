/** A native module's rejection is not always an `Error`. */
export const hasCode = (failure: unknown, code: string) =>
  typeof failure === 'object' && failure !== null && 'code' in failure && failure.code === code;
