import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

globalThis.gallery = LoadSkiaWeb({ locateFile: () => canvasKit }).then(() => import('./render'));
