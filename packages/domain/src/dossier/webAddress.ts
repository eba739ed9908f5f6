import { z } from 'zod';

// A colon followed by a port number is not a scheme: "example.org:8080/page".
const HAS_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+([/?#]|$))/i;
// Without a scheme only a dotted host will do, or any single word and any e-mail address would pass.
const STARTS_WITH_HOST = /^[^\s/@.]+(\.[^\s/@.]+)+([/?#]|$)/;

const httpUrl = z.url({ protocol: /^https?$/, hostname: /^[^%]+$/, normalize: true });

/** An address as people type it, made whole; undefined unless it is http or https. */
export function toWebAddress(typed: string): string | undefined {
  const text = typed.trim();
  if (HAS_SCHEME.test(text)) return httpUrl.safeParse(text).data;
  return STARTS_WITH_HOST.test(text) ? httpUrl.safeParse(`https://${text}`).data : undefined;
}
