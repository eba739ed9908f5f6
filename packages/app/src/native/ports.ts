import type { Ports } from '../ports';

import { Appearance, AppState, Image, Linking, Platform } from 'react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import fileSystem from 'react-native-fs';
import { trigger } from 'react-native-haptic-feedback';
import cropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { uses24HourClock } from 'react-native-localize';
import Share from 'react-native-share';
import { VisionCamera } from 'react-native-vision-camera';
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { buildSettings } from './buildSettings';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { createAndroidDatePrompt, createDatePicker } from './datePicker';
import { createArchive } from './disk/archive';
import { openDisk } from './disk/disk';
import { createFilePicker } from './disk/filePicker';
import { createFiles } from './disk/files';
import { createShareSheet } from './disk/shareSheet';
import { createStorage } from './disk/storage';
import { createMarketServer } from './marketServer';
import { createCameraAccess } from './photos/cameraAccess';
import { createCropper } from './photos/cropper';
import { createJpegEncoder } from './photos/jpeg';
import { createPhotoLibrary } from './photos/photoLibrary';
import { presentCalendarSheet } from './views/CalendarSheet';
import { keyboard } from './views/keyboard';
import { Viewfinder } from './views/Viewfinder';
import { WebPage } from './views/WebPage';

const os = Platform.OS === 'ios' ? 'ios' : 'android';
const disk = openDisk(fileSystem, os);

/** Android's three go through the view, and so follow the system's "touch feedback" switch. */
const HAPTICS = {
  ios: { tick: 'selection', success: 'notificationSuccess', warning: 'notificationWarning' },
  android: { tick: 'clockTick', success: 'confirm', warning: 'reject' },
} as const;

export const nativePorts: Ports = {
  marketServer: createMarketServer(buildSettings),
  storage: {
    dossiers: createStorage(createAsyncStorage('dossiers'), disk),
    marketCache: createStorage(createAsyncStorage('market-cache'), disk),
  },
  files: createFiles(disk),
  archive: createArchive({ zip, unzip, listContents, subscribe }, disk),
  shareSheet: createShareSheet(Share, disk),
  filePicker: createFilePicker({ pick, keepLocalCopy, saveDocuments }, disk),
  camera: { requestAccess: createCameraAccess(() => VisionCamera), Viewfinder },
  photoLibrary: createPhotoLibrary(launchImageLibrary, disk),
  cropper: createCropper(
    {
      cropPicker,
      measure: (uri) => Image.getSize(uri),
      encodeJpeg: createJpegEncoder({ Skia, FilterMode, MipmapMode, ImageFormat }),
    },
    disk,
  ),
  datePicker: createDatePicker(
    os === 'ios' ? presentCalendarSheet : createAndroidDatePrompt(DateTimePickerAndroid.open),
  ),
  inAppBrowser: { Page: WebPage },
  systemSettings: {
    open: () => void Linking.openSettings(),
    setColourScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
  },
  haptics: {
    tick: () => trigger(HAPTICS[os].tick),
    success: () => trigger(HAPTICS[os].success),
    warning: () => trigger(HAPTICS[os].warning),
  },
  keyboard,
  connectivity: createConnectivity(NetInfo),
  clock: createClock(uses24HourClock, AppState),
};
