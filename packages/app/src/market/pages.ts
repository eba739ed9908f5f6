import type { InfiniteData } from '@tanstack/react-query';

import { isPlainObject } from 'es-toolkit';

/** A list is refreshed a page at a time from the top, so this bounds the requests that one refresh makes. */
export const REFRESHED_PAGES = 4;

export const isPaged = (data: unknown): data is InfiniteData<unknown> => isPlainObject(data) && 'pages' in data;

/** The reader has scrolled so far that the list refreshes only when they ask. */
export const isReadDeep = ({ state: { data } }: { state: { data: unknown } }) =>
  isPaged(data) && data.pages.length > REFRESHED_PAGES;

export const firstPages = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, REFRESHED_PAGES), pageParams: data.pageParams.slice(0, REFRESHED_PAGES) }
    : data;
