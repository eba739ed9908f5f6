import type { z } from 'zod';

import { badCursor } from './refusals';

/** Cursors carry their whole position, so they outlive a refresh or a restart. */
export const cursorCodec = <Position>(schema: z.ZodType<Position>) => ({
  write: (position: Position) => Buffer.from(JSON.stringify(position)).toString('base64url'),
  read(cursor: string | undefined): Position | undefined {
    try {
      return cursor === undefined ? undefined : schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      throw badCursor();
    }
  },
});
