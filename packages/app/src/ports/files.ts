/** `clippings` lasts and stays out of cloud backup. `scratch` is for files in transit, and is emptied at launch. */
export type Folder = 'clippings' | 'scratch';

/** Never a path: iOS moves the app's directory at every update. */
export interface FileRef {
  folder: Folder;
  name: string;
}

export interface Files {
  list: (folder: Folder) => Promise<{ name: string; size: number }[]>;
  /** Keeps any byte-order mark. Rejects with a TypeError if the file is not UTF-8. */
  readText: (file: FileRef) => Promise<string>;
  /** Creates the file if need be, so that a long text can be written a piece at a time. */
  appendText: (file: FileRef, text: string) => Promise<void>;
  /** `to` must not exist. */
  move: (from: FileRef, to: FileRef) => Promise<void>;
  /** Succeeds if the file is already gone. */
  remove: (file: FileRef) => Promise<void>;
  /** An address that `Image` can load. */
  imageUri: (file: FileRef) => Promise<string>;
  freeBytes: () => Promise<number>;
}

/** From 0 to 1. */
export type OnProgress = (done: number) => void;

export interface Archive {
  /** Zips the files side by side, under their own names, without holding them in memory. */
  pack: (files: FileRef[], archive: FileRef, onProgress: OnProgress) => Promise<void>;
  /** The files inside with their unpacked sizes. Rejects if this is not a whole zip. */
  list: (archive: FileRef) => Promise<{ path: string; size: number }[]>;
  /**
   * The caller names every destination, so an entry's own path never decides where it ends up.
   * No destination gets more than the entry's listed size. Rejects if an entry is missing or fails its checksum.
   */
  unpack: (archive: FileRef, entries: { path: string; to: FileRef }[], onProgress: OnProgress) => Promise<void>;
}

export interface ShareSheet {
  /** Android cannot say whether the file went anywhere. The caller may remove it once this resolves. */
  share: (file: FileRef, mimeType: string) => Promise<void>;
}

export interface FilePicker {
  /** Copies the chosen file into `scratch`. */
  pick: () => Promise<{ file: FileRef; originalName: string; size: number } | 'cancelled'>;
  /** Copies the file to a place that the reader chooses. */
  save: (file: FileRef, mimeType: string) => Promise<'saved' | 'cancelled'>;
}
