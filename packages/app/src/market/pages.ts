import type { InfiniteData } from '@tanstack/react-query';

import { isPlainObject } from 'es-toolkit';

/** A list is refetched a page at a time from the top, so this bounds the requests that one refresh makes. */
export const MAX_REFRESHED_PAGES = 4;

export const isPaged = (data: unknown): data is InfiniteData<unknown> => isPlainObject(data) && 'pages' in data;

/** Such a list is not refreshed automatically until it has been truncated. */
export const exceedsPageLimit = ({ state: { data } }: { state: { data: unknown } }) =>
  isPaged(data) && data.pages.length > MAX_REFRESHED_PAGES;

export const takeFirstPages = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, MAX_REFRESHED_PAGES), pageParams: data.pageParams.slice(0, MAX_REFRESHED_PAGES) }
    : data;
