import { z } from 'zod';

const GAMMA_ID = /^[1-9]\d{0,17}$/;

export const idField = z.string().regex(GAMMA_ID);

/** Anything else names nothing, and would have Gamma refuse the whole request that carried it. */
export const isGammaId = (key: string): boolean => GAMMA_ID.test(key);

/** Most events have no series, and make one of their own. The two are numbered separately, hence the prefix. */
export const seriesOfOne = (eventKey: string): string => `event-${eventKey}`;

export const soleEventOf = (seriesKey: string): string | undefined => /^event-(.+)$/.exec(seriesKey)?.[1];
