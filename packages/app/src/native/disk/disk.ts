import type fileSystem from 'react-native-fs';
import type { FileRef, Folder } from '../../ports/files';

import { v4 as uuid } from 'uuid';

import { DiskFull } from '../../ports/storage';

export type PhoneOs = 'ios' | 'android';

/** In the words of the kernel and of SQLite. */
const NO_ROOM = /ENOSPC|no space left|disk is full/i;
/** iOS's libraries report a full disk as any other failure, so the room that is left has to tell. */
const NEARLY_FULL = 16_000_000;

export const newScratchFile = (extension = ''): FileRef => ({ folder: 'scratch', name: uuid() + extension });

export const toUri = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
export const fromUri = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** Where the app's files are, and what every adapter that writes has to do. */
export function openDisk(fs: typeof fileSystem, os: PhoneOs) {
  const folders: Record<Folder, string> = {
    clippings: `${fs.DocumentDirectoryPath}/clippings`,
    // Android shares files with other apps only from the cache.
    scratch: `${fs.CachesDirectoryPath}/scratch`,
  };
  const pathOf = ({ folder, name }: FileRef) => `${folders[folder]}/${name}`;
  const freeBytes = async () => (await fs.getFSInfo()).freeSpace;

  /** Android ignores the option: its manifest keeps everything out of cloud backup. */
  const makePrivateFolder = (path: string) => fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true });

  async function reportingDiskFull<Result>(write: () => Promise<Result>): Promise<Result> {
    try {
      return await write();
    } catch (cause) {
      const isFull = NO_ROOM.test(String(cause)) || (await freeBytes()) < NEARLY_FULL;
      throw isFull ? new DiskFull('The disk is full.', { cause }) : cause;
    }
  }

  return {
    fs,
    os,
    folders,
    pathOf,
    freeBytes,
    makePrivateFolder,
    reportingDiskFull,

    /** Makes the folder first every time, since the system may empty the cache while the app runs. */
    writeTo: <Result>(file: FileRef, write: (path: string) => Promise<Result>) =>
      reportingDiskFull(async () => {
        await makePrivateFolder(folders[file.folder]);
        return write(pathOf(file));
      }),

    /** A file, or a folder with all that it holds. */
    async remove(path: string) {
      try {
        await fs.unlink(path);
      } catch (error) {
        if (await fs.exists(path)) throw error;
      }
    },
  };
}

export type Disk = ReturnType<typeof openDisk>;
