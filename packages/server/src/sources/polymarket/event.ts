import type { Category } from '@foreword/domain/market';
import type { Heading } from '../listings';

import { z } from 'zod';

import { marketId } from '@foreword/domain/market';
import { optionalRowsField, sizeField, textField, timeField, titleField } from '../normalise/fields';
import { recordKind } from '../tally';
import { tagsField } from './categories';
import { idField, seriesOfOne } from './ids';
import { headline } from './titles';

export const eventSchema = z.object({
  id: idField,
  slug: textField,
  title: titleField,
  endDate: timeField,
  negRisk: z.boolean().nullish(),
  volume: sizeField.nullish(),
  series: z.array(z.object({ id: idField, title: textField })).nullish(),
  tags: tagsField,
  markets: optionalRowsField,
});
export type GammaEvent = z.infer<typeof eventSchema>;

/** Events have been listed a second time, under the same title, to try out v2. */
export const whyEventHidden = ({ slug, volume }: GammaEvent) =>
  slug.startsWith('polyv2-') && !Number(volume) ? 'untraded twin' : undefined;

export const EVENT = recordKind('event', eventSchema, whyEventHidden);

export function toHeading(event: GammaEvent, category: Category): Heading {
  const title = headline(event.title);
  const series = event.series?.[0];
  return {
    id: marketId('polymarket', event.id),
    title,
    seriesId: marketId('polymarket', series?.id ?? seriesOfOne(event.id)),
    seriesTitle: (series && headline(series.title)) || title,
    category,
    exclusive: event.negRisk ?? false,
  };
}
