import type { PhotoFiles } from '../../../dossiers/storage/clippingFiles';
import type { ReserveFile } from '../../../dossiers/storage/scratch';
import type { FileRef, OnProgress } from '../../../ports/files';
import type { RecordServices } from '../task/stages';

import { noop, sumBy } from 'es-toolkit';

import { filesOfClipping } from '../../../dossiers/storage/clippingFiles';
import { DiskFull } from '../../../ports/storage';
import { RecordFileError } from '../errors';
import { BACKUP_JSON_NAME } from '../exportFormat';
import { checkFreeSpace, checkJsonSize } from '../limits';

/** Some Windows tools separate directories with backslashes. */
const splitPath = (path: string) => path.split(/[/\\]/);

/** Returns the path prefix of the backup's files, which is not empty if it was zipped again inside a directory. */
function findRootPrefix(entryPaths: string[]): string {
  const [jsonPath, ...otherPaths] = entryPaths.filter((path) => splitPath(path).at(-1) === BACKUP_JSON_NAME);
  if (jsonPath === undefined || splitPath(jsonPath).includes('..')) throw new RecordFileError({ reason: 'foreignZip' });
  if (otherPaths.length > 0) throw new RecordFileError({ reason: 'multipleBackups' });
  return jsonPath.slice(0, -BACKUP_JSON_NAME.length);
}

/**
 * Resolves with undefined if `zipFile` is not a complete zip. Only the export and the photos that it refers to are
 * ever extracted, each to a random name in the scratch directory.
 */
export async function openBackupArchive(
  { archive, files }: RecordServices,
  zipFile: FileRef,
  reserveFile: ReserveFile,
) {
  const entries = await archive.list(zipFile).catch(noop);
  // Android lists a file of zero bytes as an empty zip.
  if (!entries?.length) return undefined;
  const rootPrefix = findRootPrefix(entries.map(({ path }) => path));
  const sizesByPath = new Map(entries.map(({ path, size }) => [path, size]));
  const getSize = (name: string) => sizesByPath.get(rootPrefix + name) ?? 0;

  async function extractFiles(targets: { name: string; to: FileRef }[], onProgress: OnProgress) {
    const totalBytes = sumBy(targets, ({ name }) => getSize(name));
    await checkFreeSpace(files, totalBytes);
    const targetEntries = targets.map(({ name, to }) => ({ path: rootPrefix + name, to }));
    try {
      await archive.unpack(zipFile, targetEntries, onProgress);
    } catch (error) {
      throw error instanceof DiskFull ? error : new RecordFileError({ reason: 'damagedZip' });
    }
  }

  return {
    hasPhoto: (clippingId: string) => Object.values(filesOfClipping(clippingId)).every(({ name }) => getSize(name) > 0),

    async extractJson(): Promise<FileRef> {
      checkJsonSize(getSize(BACKUP_JSON_NAME));
      const jsonFile = reserveFile();
      await extractFiles([{ name: BACKUP_JSON_NAME, to: jsonFile }], noop);
      return jsonFile;
    },

    async extractPhotos(clippingIds: string[], onProgress: OnProgress): Promise<Map<string, PhotoFiles>> {
      const photos = new Map(clippingIds.map((id) => [id, { image: reserveFile(), thumbnail: reserveFile() }]));
      const targets = [...photos].flatMap(([id, { image, thumbnail }]) => [
        { name: filesOfClipping(id).image.name, to: image },
        { name: filesOfClipping(id).thumbnail.name, to: thumbnail },
      ]);
      await extractFiles(targets, onProgress);
      return photos;
    },
  };
}

export type BackupArchive = NonNullable<Awaited<ReturnType<typeof openBackupArchive>>>;
