import { noop } from 'es-toolkit';

import { NOW } from '../../dev/record/builders';
import { memoryFiles, memoryStorage, pathOf } from '../../dev/record/memoryPorts';
import { createDossierStore } from '../../packages/app/src/dossiers/store';

/** A disk that outlives the stores which are launched on it. */
export function aPhone({ rows = new Map(), disk = new Map() } = {}) {
  const ports = { storage: memoryStorage(rows), files: memoryFiles(disk) };
  let time = NOW;

  function scratchFile() {
    const file = { folder: 'scratch', name: crypto.randomUUID() };
    disk.set(pathOf(file), Buffer.from(file.name));
    return file;
  }

  return {
    ...ports,
    rows,
    disk,
    takePhoto: () => ({ image: scratchFile(), thumbnail: scratchFile(), width: 4, height: 3 }),
    clippingFiles: () => [...disk.keys()].filter((path) => path.startsWith('clippings/')),

    /** Resolves with the store whether or not it opened. `wrap` stands between the store and each port. */
    async launch(wrap = (port) => port) {
      const store = createDossierStore({
        storage: wrap(ports.storage),
        files: wrap(ports.files),
        clock: { now: () => ++time },
      });
      await store.load().catch(noop);
      return store;
    },
  };
}
