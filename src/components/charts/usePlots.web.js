import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { useEffect, useState } from 'react';

import { drawCanvasesInSoftware } from './webCanvases';

// On the web Skia is 8 MB of WebAssembly, which has to be running before victory-native is imported.

let loading = null;
let loaded = null;

async function loadPlots() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  drawCanvasesInSoftware();
  loaded = await import('./plots');
  return loaded;
}

/** The plots: null until they have loaded, and for good if they cannot. */
export function usePlots() {
  const [plots, setPlots] = useState(loaded);
  useEffect(() => {
    loading ??= loadPlots().catch(() => null);
    loading.then(setPlots);
  }, []);
  return plots;
}
