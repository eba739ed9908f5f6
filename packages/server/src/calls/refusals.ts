/** A request that gets no answer, with a message that is safe to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const badCursor = () => new Refusal(400, 'cursor: Send a nextCursor from this list, unchanged.');
export const notFound = (thing: string) => new Refusal(404, `There is no such ${thing}.`);
export const tooManyRequests = (seconds: number) =>
  new Refusal(429, `Too many requests. Try again in ${seconds} s.`, seconds);

/** An empty list would replace the good one that a phone has kept. */
export function requireCatalogue({ isReady }: { isReady: boolean }) {
  if (!isReady) throw new Refusal(503, 'Market data is still loading.', 5);
}
