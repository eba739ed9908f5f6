import type { Ports } from '../ports';

import { createNavigationContainerRef } from '@react-navigation/native';
import { noop, once } from 'es-toolkit';

import { startDossiers } from '../dossiers/start';
import { clearScratch } from '../dossiers/storage/scratch';
import { createDossierStore } from '../dossiers/store';
import { createDateFormats } from '../format/dates';
import { createMarketService } from '../market/service';
import { startMarket } from '../market/start';
import { createPreferenceStore } from '../preferences/store';

/** The ports, and the stores that stand on them. An entry point makes these once and hands them to `App`. */
export function createServices(ports: Ports) {
  const { storage, files, clock } = ports;
  const preferences = createPreferenceStore(storage.dossiers);
  const dossiers = createDossierStore({ storage: storage.dossiers, files, clock });
  const market = createMarketService(ports, preferences, (questionId) =>
    dossiers.$status.get() === 'ready' ? dossiers.get(questionId) !== undefined : undefined,
  );

  return {
    ...ports,
    preferences,
    dossiers,
    market,
    dates: createDateFormats(clock),
    navigation: createNavigationContainerRef(),

    /** What the first screen needs. Android mounts `App` again whenever it recreates the activity. */
    start: once(() => {
      startMarket(market);
      void preferences.load();
    }),

    /** What can wait until it is on the screen. */
    startAfterFirstPaint: once(() => {
      startDossiers(dossiers, market);
      clearScratch(files).catch(noop);
    }),
  };
}

export type Services = ReturnType<typeof createServices>;
