/**
 * The headers on every response. Shared caches may keep it for `sharedSeconds`, while a phone always revalidates.
 * All data is public and read by simple GETs, so any origin is allowed and there is no preflight to answer.
 */
export const getCommonHeaders = (sharedSeconds: number) => ({
  'cache-control': sharedSeconds > 0 ? `public, max-age=0, s-maxage=${sharedSeconds}` : 'no-store',
  'access-control-allow-origin': '*',
});

export const UNCACHEABLE_HEADERS = getCommonHeaders(0);
