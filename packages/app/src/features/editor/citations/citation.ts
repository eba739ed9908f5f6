import type { Entry } from '@foreword/domain/dossier';

import { isBlank } from '@foreword/domain/dossier';

export const isBlankCitation = ({ title, url, note }: Entry['citations'][number]): boolean =>
  [title, url ?? '', note].every(isBlank);

/** A citation that was added but never filled in is neither a change nor an error. */
export const removeBlankCitations = (entry: Entry): Entry => ({
  ...entry,
  citations: entry.citations.filter((citation) => !isBlankCitation(citation)),
});

/** The host that `url` really leads to: "https://bank.example@other.example" gives "other.example". */
export const getHostName = (url: string): string => new URL(url).host.replace(/^www\./, '');
