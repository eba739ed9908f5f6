import type { InfiniteData } from '@tanstack/react-query';

import { isPlainObject, sum } from 'es-toolkit';

/** A list is refetched a page at a time from the top, so this bounds the requests that one refresh makes. */
export const MAX_REFRESHED_PAGES = 4;
/** More than fit on any screen. */
const MIN_RETAINED_ITEMS = 30;

export const isPaged = (data: unknown): data is InfiniteData<unknown> => isPlainObject(data) && 'pages' in data;

/** Such a list is not refreshed automatically until it has been truncated. */
export const exceedsPageLimit = ({ state: { data } }: { state: { data: unknown } }) =>
  isPaged(data) && data.pages.length > MAX_REFRESHED_PAGES;

/** A filtered tape's first pages can be empty, and truncating it would then drop the rows in view. */
export const canTruncate = (pageSizes: number[]) => sum(pageSizes.slice(0, MAX_REFRESHED_PAGES)) >= MIN_RETAINED_ITEMS;

export const takeFirstPages = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, MAX_REFRESHED_PAGES), pageParams: data.pageParams.slice(0, MAX_REFRESHED_PAGES) }
    : data;
