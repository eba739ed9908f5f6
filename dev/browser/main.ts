import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia's modules look for CanvasKit as they load, so the app is imported only afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKit });
await import('./mount');
