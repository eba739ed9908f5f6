import type * as Documents from '@react-native-documents/picker';
import type { FilePicker } from '../../ports/files';
import type { Disk } from './disk';

import { hasCode } from '../failures';
import { fromUri, newScratchFile, toUri } from './disk';

type Library = Pick<typeof Documents, 'pick' | 'keepLocalCopy' | 'saveDocuments'>;

function ifCancelled(failure: unknown) {
  if (hasCode(failure, 'OPERATION_CANCELED')) return 'cancelled' as const;
  throw failure;
}

export function createFilePicker(library: Library, disk: Disk): FilePicker {
  async function copy(uri: string, to: string) {
    const [result] = await library.keepLocalCopy({
      files: [{ uri, fileName: 'copy' }],
      destination: 'cachesDirectory',
    });
    if (result.status === 'error') throw new Error(result.copyError);
    const path = fromUri(result.localUri);
    try {
      await disk.fs.moveFile(path, to);
    } finally {
      // The library makes a folder for each copy.
      await disk.remove(path.slice(0, path.lastIndexOf('/')));
    }
  }

  async function pick() {
    // No filter by type: Android's providers label the same JSON or zip in several ways.
    const [chosen] = await library.pick({ mode: 'import' });
    const file = newScratchFile();
    // Android's copy fails on an empty file, which the caller can explain better.
    await disk.writeTo(file, (path) => (chosen.size === 0 ? disk.fs.writeFile(path, '') : copy(chosen.uri, path)));
    const { size } = await disk.fs.stat(disk.pathOf(file));
    return { file, originalName: chosen.name ?? '', size };
  }

  const save: FilePicker['save'] = async (file, mimeType) => {
    const sourceUris = [toUri(disk.pathOf(file))];
    const [{ error }] = await library.saveDocuments({ sourceUris, mimeType, fileName: file.name, copy: true });
    if (error) throw new Error(error);
    return 'saved';
  };

  return {
    pick: () => pick().catch(ifCancelled),
    save: (file, mimeType) => disk.reportingDiskFull(() => save(file, mimeType).catch(ifCancelled)),
  };
}
