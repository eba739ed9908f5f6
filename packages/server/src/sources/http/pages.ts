import { SourceUnavailable } from '../source';

/** Several times the longest real list. Only a source that mints new cursors for ever gets here. */
const MAX_PAGES = 20_000;

const looping = () => new SourceUnavailable("The source's cursor leads round in a loop.");

/** Follows a list to the page without a cursor. A short or empty page is not the end. */
export async function* pagesOf<Page extends { cursor: string | null }>(
  fetchPage: (cursor: string | undefined) => Promise<Page>,
): AsyncGenerator<Page> {
  const followed = new Set<string>();
  let cursor: string | undefined;
  while (true) {
    const page = await fetchPage(cursor);
    yield page;
    if (page.cursor === null) return;
    if (followed.has(page.cursor) || followed.size >= MAX_PAGES) throw looping();
    cursor = page.cursor;
    followed.add(cursor);
  }
}

/** For a list that a reader follows a page at a time. */
export function onwardCursor(sent: string | undefined, received: string | null): string | null {
  if (received === sent) throw looping();
  return received;
}
