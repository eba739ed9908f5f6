import type { Connectivity, DatePicker, DeviceClock, Haptics, InAppBrowser, Keyboard, SystemSettings } from './device';
import type { Archive, FilePicker, Files, ShareSheet } from './files';
import type { MarketServer } from './market';
import type { Camera, Cropper, PhotoLibrary } from './photos';
import type { KeyValueStore } from './storage';

/** Everything that the app needs from outside. Its entry point hands these in. */
export interface Ports {
  marketServer: MarketServer;
  /** Two databases, so that clearing the cache cannot touch a dossier. */
  storage: { dossiers: KeyValueStore; marketCache: KeyValueStore };
  files: Files;
  archive: Archive;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  cropper: Cropper;
  datePicker: DatePicker;
  inAppBrowser: InAppBrowser;
  systemSettings: SystemSettings;
  haptics: Haptics;
  keyboard: Keyboard;
  connectivity: Connectivity;
  clock: DeviceClock;
}
