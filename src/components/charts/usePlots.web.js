import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { useEffect, useState } from 'react';

import { releaseCanvasesSoon, watchCanvases } from './webCanvases';

// On the web Skia is 8 MB of WebAssembly, which has to be running before victory-native is
// imported, and it needs WebGL.

let loading = null;
let loaded = { plots: null, unavailable: false };

async function loadPlots() {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  if (!new OffscreenCanvas(1, 1).getContext('webgl2')) throw new Error('No WebGL');
  watchCanvases();
  return import('./plots');
}

/** { plots, unavailable }. `plots` is null until they have loaded, and for good if they cannot. */
export function usePlots() {
  const [state, setState] = useState(loaded);
  useEffect(() => {
    loading ??= loadPlots().then(
      (plots) => (loaded = { plots, unavailable: false }),
      () => (loaded = { plots: null, unavailable: true }),
    );
    loading.then(setState);
    return releaseCanvasesSoon;
  }, []);
  return state;
}
