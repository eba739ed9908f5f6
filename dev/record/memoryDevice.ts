import type { ExportType } from '../../packages/app/src/features/record/export/shareExport';
import type { ReviewPreview } from '../../packages/app/src/features/record/restore/restoreFromFile';
import type { RecordServices, StartStage } from '../../packages/app/src/features/record/task/stages';
import type { FileRef } from '../../packages/app/src/ports/files';

import { noop } from 'es-toolkit';

import { createDossierStore } from '../../packages/app/src/dossiers/store';
import { deleteAllDossiers } from '../../packages/app/src/features/record/deleteAllDossiers';
import { saveBackup } from '../../packages/app/src/features/record/export/saveBackup';
import { shareExport } from '../../packages/app/src/features/record/export/shareExport';
import { restoreFromFile } from '../../packages/app/src/features/record/restore/restoreFromFile';
import { createPreferenceStore } from '../../packages/app/src/preferences/store';
import { NOW } from './builders';
import { memoryFiles, memoryStorage, pathOf } from './memoryPorts';
import { createZipArchive } from './zipArchive';

/** A file outside the app: one that it shared or saved, or one that the reader picks. */
interface ExternalFile {
  name: string;
  bytes: Buffer;
}

function createMemoryFileSystem(disk: Map<string, Buffer>) {
  const byteStore = {
    readBytes: (file: FileRef) => Promise.resolve(new Uint8Array(disk.get(pathOf(file))!)),
    writeBytes: (file: FileRef, bytes: Uint8Array) => Promise.resolve(void disk.set(pathOf(file), Buffer.from(bytes))),
  };
  return { ...byteStore, files: memoryFiles(disk), archive: createZipArchive(byteStore) };
}

interface DeviceOptions {
  rows?: Map<string, string>;
  disk?: Map<string, Buffer>;
  /** Replaces `disk`, to run on other file and archive adapters. */
  fileSystem?: ReturnType<typeof createMemoryFileSystem>;
  /** Intercepts the storage, files and archive ports, to inject faults. */
  wrapPort?: <Port>(port: Port) => Port;
}

const ignoreStage: StartStage = () => noop;
const acceptDefaults: ReviewPreview = () => Promise.resolve(new Set());

/** The app's real store, export, backup and restore on in-memory ports. Reusing `rows` and `disk` is a relaunch. */
export async function launchMemoryDevice(options: DeviceOptions = {}) {
  const { rows = new Map<string, string>(), disk = new Map<string, Buffer>(), wrapPort = (port) => port } = options;
  const storage = wrapPort(memoryStorage(rows));
  const fileSystem = options.fileSystem ?? createMemoryFileSystem(disk);
  const files = wrapPort(fileSystem.files);
  const clock = { now: () => NOW };
  const sentFiles: ExternalFile[] = [];
  let fileToPick: ExternalFile | undefined;

  async function sendFile(file: FileRef) {
    sentFiles.push({ name: file.name, bytes: Buffer.from(await fileSystem.readBytes(file)) });
  }

  const services: RecordServices = {
    files,
    clock,
    archive: wrapPort(fileSystem.archive),
    dossiers: createDossierStore({ storage, files, clock }),
    preferences: createPreferenceStore(storage),
    shareSheet: { share: sendFile },
    filePicker: {
      save: (file) => sendFile(file).then(() => 'saved'),
      async pick() {
        if (!fileToPick) return 'cancelled';
        const file: FileRef = { folder: 'scratch', name: crypto.randomUUID() };
        await fileSystem.writeBytes(file, fileToPick.bytes);
        return { file, originalName: fileToPick.name, size: fileToPick.bytes.length };
      },
    },
  };
  await services.dossiers.load();
  await services.preferences.load();

  return {
    rows,
    disk,
    services,
    store: services.dossiers,
    exportAs: (type: ExportType, startStage = ignoreStage) =>
      shareExport(services, type, startStage).then(() => sentFiles.pop()),
    backUp: (startStage = ignoreStage) => saveBackup(services, startStage).then(() => sentFiles.pop()),
    deleteAll: () => deleteAllDossiers(services, ignoreStage),
    restore(file: ExternalFile | undefined, reviewPreview = acceptDefaults, startStage = ignoreStage) {
      fileToPick = file;
      return restoreFromFile(services, startStage, reviewPreview);
    },
  };
}
