import type { PhotoFiles } from '../../../packages/app/src/dossiers/storage/clippingFiles';
import type { Services } from '../../../packages/app/src/services/services';

import { connectOverHttp } from '../../../packages/app/src/market/httpClient';
import { THUMBNAIL_LONG_EDGE } from '../../../packages/app/src/ports/photos';
import { writeScratch } from '../../browser/ports/files';
import { buildTrackRecord, CUTTING_SIZE } from './build';
import { drawCutting } from './sketches';

/** Adds the sample dossiers, except on questions where the reader has a dossier or a draft. Returns how many. */
export async function loadTrackRecord({ dossiers: store, marketServer, clock }: Services): Promise<number> {
  // Asked directly, so that the record loads while the pretend phone is offline.
  const record = await buildTrackRecord(connectOverHttp(marketServer.defaultAddress), clock.now());
  await store.load();
  const unwritten = () => record.dossiers.filter(({ question: { id } }) => !store.get(id) && !store.getDraft(id));

  const wanted = new Set(unwritten().flatMap(({ clippings }) => clippings.map(({ id }) => id)));
  const photos = new Map<string, PhotoFiles>();
  for (const cutting of record.cuttings.filter(({ id }) => wanted.has(id))) {
    photos.set(cutting.id, {
      image: await writeScratch(await drawCutting(cutting, CUTTING_SIZE.width)),
      thumbnail: await writeScratch(await drawCutting(cutting, THUMBNAIL_LONG_EDGE)),
    });
  }

  // The reader may have begun one while the pictures were drawn.
  const dossiers = unwritten();
  const tags = record.tags.filter(({ id }) => dossiers.some(({ tagIds }) => tagIds.includes(id)));
  await store.importDossiers({ dossiers, tags, photos });
  return dossiers.length;
}
