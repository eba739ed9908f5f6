import type { Entry } from '@foreword/domain/dossier';

import { isBlank } from '@foreword/domain/dossier';

export const isBlankCitation = ({ title, url, note }: Entry['citations'][number]): boolean =>
  isBlank(title + (url ?? '') + note);

/** Where an address really leads: "bank.example@other.example" is other.example. */
export const hostOf = (url: string): string => new URL(url).host.replace(/^www\./, '');
