import type { z } from 'zod';

/** A list repeats its key. */
export type Query = Record<string, string | number | boolean | readonly string[] | undefined>;

/** One GET and the shape of its answer. */
export interface Call<Body> {
  host: string;
  url: string;
  answer: z.ZodType<Body>;
}

export function callOn(host: string) {
  return <Body>(path: string, query: Query, answer: z.ZodType<Body>): Call<Body> => {
    const url = new URL(host.replace(/\/$/, '') + path);
    const pairs = Object.entries(query).flatMap(([name, values]) =>
      [values ?? []].flat().map((value): [string, string] => [name, String(value)]),
    );
    url.search = new URLSearchParams(pairs).toString();
    return { host, url: url.href, answer };
  };
}
