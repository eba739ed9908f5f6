import type { Ports } from '../../../packages/app/src/ports';

import { ScrollView, View } from 'react-native';
import { noop } from 'es-toolkit';

import { showToast } from '../../../packages/app/src/ui/Toast';
import { createZipArchive } from '../../record/zipArchive';
import { camera } from './camera';
import { cropper } from './cropper';
import { datePicker } from './datePicker';
import { files, readBytes, writeBytes } from './files';
import { connectivity, marketServer } from './network';
import { openDatabase } from './storage';
import { filePicker, photoLibrary, shareSheet } from './transfer';
import { WebPage } from './WebPage';

export const browserPorts: Ports = {
  marketServer,
  storage: { dossiers: openDatabase('dossiers'), marketCache: openDatabase('market-cache') },
  files,
  archive: createZipArchive({ readBytes, writeBytes }),
  shareSheet,
  filePicker,
  camera,
  photoLibrary,
  cropper,
  datePicker,
  inAppBrowser: { Page: WebPage },
  systemSettings: {
    open: () => showToast('On a phone this opens Settings. Here, allow it in the panel or in the address bar.'),
    setColourScheme: (scheme) => (document.documentElement.style.colorScheme = scheme === 'system' ? '' : scheme),
  },
  haptics: { tick: noop, success: noop, warning: noop },
  keyboard: {
    AwareScrollView: ({ bottomOffset, ...props }) => <ScrollView {...props} />,
    AvoidingView: View,
    StickyView: View,
  },
  connectivity,
  clock: { now: () => Date.now(), uses24Hours: true },
};
