import { readFileSync } from 'node:fs';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';

let skiaPromise;

/** Resolves to react-native-skia's API running on CanvasKit, for tests and benchmarks in Node. */
export function loadSkia() {
  skiaPromise ??= CanvasKitInit({
    wasmBinary: readFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')),
  }).then(JsiSkApi);
  return skiaPromise;
}
